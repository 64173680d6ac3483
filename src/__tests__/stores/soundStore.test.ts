import { END_CHIME } from '../../rules/sound/sounds';
import { createBuiltinRequest, getPeak, sliceTrack } from '../support/audioSamples';
import { startSoundStores } from '../support/soundStores';

const ACTIVE_EXHALE_MS = 36_000;

function advanceTimers(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs);
}

describe('starting', () => {
  it('plays the first haptic before any audio work', () => {
    const { audio, services, session } = startSoundStores();
    const playPulse = jest.spyOn(services.haptics, 'playPulse');

    session.open(createBuiltinRequest('sigh'));

    expect(playPulse).toHaveBeenCalledTimes(1);
    expect([audio.activationCount, audio.files.size]).toEqual([0, 0]);
  });

  it('joins at the session’s position when the track takes time to load', async () => {
    const { audio, playExercise } = startSoundStores();
    audio.loadDelayMs = 700;

    await playExercise('sigh', 1000);

    expect([audio.isPlaying, audio.getPositionMs()]).toEqual([true, 1000]);
  });

  it('leaves the audio session alone until a ready session begins', async () => {
    const { audio, session } = startSoundStores();

    session.open({ ...createBuiltinRequest('box'), origin: 'list' });
    await advanceTimers(1000);

    expect(audio.activationCount).toBe(0);
  });

  it('starts with no timer when the screen is locked straight after Begin', async () => {
    const { audio, services, session } = startSoundStores();
    const flushPromises = () => new Promise((resolve) => setImmediate(resolve));
    session.open(createBuiltinRequest('sigh'));
    await flushPromises();

    services.appState.setStatus('background');
    await flushPromises();

    expect(audio.isPlaying).toBe(true);
  });

  it('shows the title of a session that replaces another', async () => {
    const { audio, playExercise } = startSoundStores();
    await playExercise('sigh', 5000);

    await playExercise('elements', 1000);

    expect([audio.playerOptions?.title, audio.getPositionMs()]).toEqual(['Four elements', 1000]);
  });
});

describe('following the session', () => {
  it('stops at once on pause', async () => {
    const { audio, playExercise, session } = startSoundStores();
    await playExercise('sigh', 1200);

    session.pause();
    await advanceTimers();

    expect(audio.isPlaying).toBe(false);
  });

  it('resumes the same track where the session paused', async () => {
    const { audio, playExercise, session } = startSoundStores();
    await playExercise('sigh', 1200);
    const { loadedUri } = audio;
    session.pause();
    await advanceTimers(60_000);

    session.resume();
    await advanceTimers(300);

    expect([audio.loadedUri, audio.getPositionMs()]).toEqual([loadedUri, 1500]);
  });

  it('does not start a track that loads after a pause', async () => {
    const { audio, playExercise, session } = startSoundStores();
    audio.loadDelayMs = 700;
    await playExercise('sigh', 300);

    session.pause();
    await advanceTimers(1000);

    expect(audio.playCount).toBe(0);
  });

  it('plays to the new end after a change of duration', async () => {
    const { decodeLoadedTrack, playExercise, session } = startSoundStores();
    await playExercise('sigh', 10_000);
    session.pause();

    session.setOptions({ durationMinutes: 1 });
    session.resume();
    await advanceTimers();

    expect(decodeLoadedTrack().durationMs).toBe(53_000 + END_CHIME.durationMs);
  });

  it('plays the last of several quick rate changes, from the next tap', async () => {
    const { audio, decodeLoadedTrack, playExercise, session } = startSoundStores();
    await playExercise('bilateral', 2500);
    audio.loadDelayMs = 150;

    session.setOptions({ tapsPerSecond: 0.5 });
    await advanceTimers(100);
    session.setOptions({ tapsPerSecond: 2 });
    await advanceTimers(400);

    const track = decodeLoadedTrack();
    const isAudible = [-100, 0, 400, 500, 900, 1000].map(
      (offsetMs) => getPeak(sliceTrack(track, audio.getPositionMs() + offsetMs, 100)) > 0,
    );
    expect(isAudible).toEqual([false, true, false, true, false, true]);
    expect([audio.playCount, audio.files.size]).toEqual([2, 1]);
  });

  it('chimes when a step is skipped', async () => {
    const { audio, decodeLoadedTrack, playExercise, session } = startSoundStores();
    await playExercise('senses', 10_000);

    session.skipSteps(1);
    await advanceTimers();

    expect(getPeak(sliceTrack(decodeLoadedTrack(), audio.getPositionMs(), 50))).toBeGreaterThan(
      0.1,
    );
  });

  it('pauses for a held step, and renders nothing for it', async () => {
    const { audio, getStatus, playExercise, session } = startSoundStores();
    await playExercise('senses', 10_000);
    const { loadedUri } = audio;

    session.holdStep(true);
    await advanceTimers(60_000);

    expect([audio.isPlaying, audio.loadedUri, getStatus()]).toEqual([false, loadedUri, 'running']);
  });

  it('chimes for the step that follows a held one', async () => {
    const { audio, decodeLoadedTrack, playExercise, session } = startSoundStores();
    await playExercise('senses');
    session.holdStep(true);
    await advanceTimers(60_000);

    session.holdStep(false);
    await advanceTimers(3000);

    expect(audio.isPlaying).toBe(true);
    expect(getPeak(sliceTrack(decodeLoadedTrack(), audio.getPositionMs(), 50))).toBeGreaterThan(
      0.1,
    );
  });
});

describe('ending', () => {
  it('lets the end chime ring out, even after the summary closes', async () => {
    const { audio, playExercise, session } = startSoundStores();
    await playExercise('active-exhale', ACTIVE_EXHALE_MS + 500);

    session.setPostState('ventral');
    session.close();
    await advanceTimers(3000);

    expect([audio.isPlaying, audio.getPositionMs()]).toEqual([true, ACTIVE_EXHALE_MS + 3500]);
  });

  it('releases the player and deletes the track after the end chime', async () => {
    const { audio, playExercise } = startSoundStores();

    await playExercise('active-exhale', ACTIVE_EXHALE_MS + END_CHIME.durationMs);

    expect([audio.playerOptions, audio.files.size]).toEqual([null, 0]);
  });

  it('plays the end chime after a skip past the last step', async () => {
    const { audio, decodeLoadedTrack, playExercise, session } = startSoundStores();
    await playExercise('senses', 10_000);

    session.skipSteps(5);
    await advanceTimers();

    expect([audio.isPlaying, decodeLoadedTrack().durationMs]).toEqual([true, END_CHIME.durationMs]);
  });

  it('stops at once, with no chime, when the user ends the session', async () => {
    const { audio, playExercise, session } = startSoundStores();
    await playExercise('sigh', 5000);

    session.end();
    await advanceTimers();

    expect([audio.playerOptions, audio.files.size]).toEqual([null, 0]);
  });

  it('releases the player when the stores stop', async () => {
    const { audio, playExercise, stopSound } = startSoundStores();
    await playExercise('sigh', 5000);

    stopSound();
    await advanceTimers();

    expect([audio.playerOptions, audio.files.size]).toEqual([null, 0]);
  });
});

describe('settings', () => {
  it('releases the player when sound is turned off', async () => {
    const { audio, getStatus, playExercise, updateSettings } = startSoundStores();
    await playExercise('sigh', 5000);

    await updateSettings({ sound: false });
    await advanceTimers();

    expect([audio.playerOptions, audio.files.size, getStatus()]).toEqual([null, 0, 'running']);
  });

  it('joins the session when sound is turned on', async () => {
    const { audio, decodeLoadedTrack, playExercise, updateSettings } = startSoundStores();
    await updateSettings({ sound: false });
    await playExercise('active-exhale', 5000);

    await updateSettings({ sound: true });
    await advanceTimers();

    const remainingMs = decodeLoadedTrack().durationMs - audio.getPositionMs();
    expect([audio.isPlaying, remainingMs]).toEqual([
      true,
      ACTIVE_EXHALE_MS - 5000 + END_CHIME.durationMs,
    ]);
  });

  it('reopens the player to mix with music', async () => {
    const { audio, playExercise, updateSettings } = startSoundStores();
    await playExercise('sigh', 5000);

    await updateSettings({ mixesWithMusic: true });
    await advanceTimers();

    expect([audio.isPlaying, audio.playerOptions?.mixesWithMusic]).toEqual([true, true]);
  });
});
