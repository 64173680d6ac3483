import { act, screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../dev/fakeServices';
import { openDatabase } from '../../../dev/seeding';
import { buildTimeline } from '../../rules/session/timeline';
import { END_CHIME } from '../../rules/sound/sounds';
import { readMonth } from '../../storage/historyRepository';
import {
  advanceClock,
  createOnboardedServices,
  pressButton,
  pressElement,
  renderApp,
  setAppStatus,
} from '../support/app';
import {
  createBuiltinRequest,
  type DecodedTrack,
  decodeWav,
  getLoudnessDb,
  getMaxCurvature,
  getPeak,
  renderChunks,
  sliceTrack,
} from '../support/audioSamples';

async function startSos({ sound }: { sound: boolean }): Promise<FakeServices> {
  const services = await createOnboardedServices({ sound });
  await renderApp({ services });
  await pressElement(screen.getByTestId('sos-button'));
  return services;
}

it('never touches the audio session with sound off', async () => {
  const services = await startSos({ sound: false });

  await advanceClock(5000);
  await pressButton('Pause');
  await pressButton('Resume');
  await setAppStatus(services, 'background');
  await advanceClock(5000);
  await setAppStatus(services, 'active');
  await pressButton('End');

  expect(screen.getByTestId('summary-breaths')).toHaveTextContent(/^1/);
  expect(services.audio.activationCount).toBe(0);
});

describe('a call that interrupts a session with sound', () => {
  async function interruptSos(): Promise<FakeServices> {
    const services = await startSos({ sound: true });
    await advanceClock(10_000);
    act(() => services.audio.emitPlayerEvent('stopped'));
    await advanceClock(120_000);
    return services;
  }

  it('shows Resume, which continues the track', async () => {
    const { audio } = await interruptSos();

    await pressButton('Resume');

    expect([audio.isPlaying, audio.getPositionMs()]).toEqual([true, 10_000]);
  });

  it('is not counted as calm time', async () => {
    const services = await interruptSos();

    await pressButton('Resume');
    await advanceClock(9000);
    await pressButton('End');

    const { sessions } = await readMonth(openDatabase(services), '2027-03');
    expect(sessions).toEqual([expect.objectContaining({ calmSeconds: 19, breaths: 2 })]);
  });
});

it('keeps a session on screen, with a notice, when audio fails', async () => {
  const { audio } = await startSos({ sound: true });

  act(() => audio.emitPlayerEvent('failed'));
  await advanceClock(3500);

  expect(screen.getByText(/Sound isn’t available just now/)).toBeOnTheScreen();
  expect(screen.getByTestId('phase-label')).toHaveTextContent('Exhale');
});

describe.each(['sigh', 'box', 'bilateral', 'elements'])(
  'the rendered track of %s',
  (exerciseId) => {
    // 1.5 taps a second do not divide a second evenly.
    const timeline = buildTimeline(createBuiltinRequest(exerciseId), {
      durationMinutes: 1,
      tapsPerSecond: 1.5,
    });
    const cues = [
      ...timeline.segments,
      { startMs: timeline.durationMs, durationMs: END_CHIME.durationMs },
    ];
    let track: DecodedTrack;

    beforeAll(() => {
      track = decodeWav(renderChunks(timeline));
    });

    it('starts each cue on its boundary, out of silence', () => {
      for (const { startMs } of cues) {
        expect(
          getPeak(sliceTrack(track, Math.max(0, startMs - 5), Math.min(5, startMs))),
        ).toBeLessThan(0.001);
        expect(getPeak(sliceTrack(track, startMs, 17))).toBeGreaterThan(0.005);
      }
    });

    it('has cues within 0.5 dB of each other', () => {
      const levelsDb = cues.map(({ startMs, durationMs }) =>
        getLoudnessDb(sliceTrack(track, startMs, durationMs)),
      );

      expect(Math.max(...levelsDb) - Math.min(...levelsDb)).toBeLessThan(0.5);
    });

    it('does not clip', () => {
      expect(getPeak(track)).toBeLessThan(0.9);
    });

    it('does not click', () => {
      expect(getMaxCurvature(track)).toBeLessThan(0.06);
    });
  },
);
