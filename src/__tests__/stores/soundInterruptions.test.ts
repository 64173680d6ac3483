import { createFakeServices } from '../../../dev/fakeServices';
import { startSoundStores } from '../support/soundStores';

const FAILURE_MESSAGE = 'Sound isn’t available just now. Your practice carries on.';

describe('lock-screen controls and interruptions', () => {
  it('pause the session', async () => {
    const { audio, getStatus, playExercise } = startSoundStores();
    await playExercise('sigh', 5000);

    audio.emitPlayerEvent('stopped');

    expect(getStatus()).toBe('paused');
  });

  it('resume the session where it paused', async () => {
    const { audio, getStatus, playExercise } = startSoundStores();
    await playExercise('sigh', 5000);
    audio.emitPlayerEvent('stopped');
    await jest.advanceTimersByTimeAsync(60_000);

    audio.emitPlayerEvent('started');
    await jest.advanceTimersByTimeAsync(1000);

    expect([getStatus(), audio.getPositionMs()]).toEqual(['running', 6000]);
  });

  it('cannot start the track during a held step', async () => {
    const { audio, playExercise, session } = startSoundStores();
    await playExercise('senses', 5000);
    session.holdStep(true);
    await jest.advanceTimersByTimeAsync(0);

    audio.emitPlayerEvent('started');
    await jest.advanceTimersByTimeAsync(0);

    expect(audio.isPlaying).toBe(false);
  });

  it('finish a session whose track ran out while timers were stopped', async () => {
    const { audio, getStatus, playExercise } = startSoundStores();
    await playExercise('active-exhale', 1000);
    jest.setSystemTime(Date.now() + 39_000);

    audio.emitPlayerEvent('stopped');
    await jest.advanceTimersByTimeAsync(0);

    expect([getStatus(), audio.playerOptions]).toEqual(['finished', null]);
  });

  it('do not make an interrupted end chime play again', async () => {
    const { audio, playExercise, session } = startSoundStores();
    await playExercise('active-exhale', 37_000);
    audio.emitPlayerEvent('stopped');

    session.setPostState('ventral');
    await jest.advanceTimersByTimeAsync(0);

    expect(audio.isPlaying).toBe(false);
  });
});

describe('a failure', () => {
  it.each(['openPlayer', 'append', 'load', 'seek', 'play'] as const)(
    'of %s leaves the session running, with a notice and nothing to clean up',
    async (operation) => {
      const { audio, getNoticeMessages, getStatus, playExercise } = startSoundStores();
      audio.failingOperation = operation;

      await playExercise('active-exhale', 5000);

      expect([getStatus(), getNoticeMessages()]).toEqual(['running', [FAILURE_MESSAGE]]);
      expect([audio.playerOptions, audio.files.size]).toEqual([null, 0]);
    },
  );

  it('during playback leaves the session running, with a notice', async () => {
    const { audio, getNoticeMessages, getStatus, playExercise } = startSoundStores();
    await playExercise('active-exhale', 5000);

    audio.emitPlayerEvent('failed');
    await jest.advanceTimersByTimeAsync(5000);

    expect([getStatus(), getNoticeMessages()]).toEqual(['running', [FAILURE_MESSAGE]]);
    expect([audio.activationCount, audio.playerOptions]).toEqual([1, null]);
  });

  it('is retried when sound is turned off and on', async () => {
    const { audio, playExercise, updateSettings } = startSoundStores();
    await playExercise('active-exhale', 5000);
    audio.emitPlayerEvent('failed');

    await updateSettings({ sound: false });
    await updateSettings({ sound: true });
    await jest.advanceTimersByTimeAsync(0);

    expect(audio.isPlaying).toBe(true);
  });

  it('does not silence the next session', async () => {
    const { audio, playExercise } = startSoundStores();
    await playExercise('active-exhale', 5000);
    audio.emitPlayerEvent('failed');

    await playExercise('active-exhale');

    expect(audio.isPlaying).toBe(true);
  });

  it('to release the player shows no notice, and still deletes the track', async () => {
    const { audio, getNoticeMessages, playExercise, session } = startSoundStores();
    await playExercise('active-exhale', 5000);
    audio.failingOperation = 'release';

    session.end();
    await jest.advanceTimersByTimeAsync(0);

    expect([getNoticeMessages(), audio.files.size]).toEqual([[], 0]);
  });
});

it('deletes at launch the tracks that a killed app left', () => {
  const services = createFakeServices();
  services.audio.createTrackFile();

  startSoundStores(services);

  expect(services.audio.files.size).toBe(0);
});
