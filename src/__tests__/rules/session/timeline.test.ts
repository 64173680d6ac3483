import { BUILTIN_EXERCISES, DURATION_CHOICES_MINUTES, EXERCISES } from '../../../data/exercises';
import { getNextEventMs, getTimelinePosition, isExhale } from '../../../rules/session/position';
import { applyOptions, buildTimeline } from '../../../rules/session/timeline';
import type { Phase } from '../../../types/records';
import { createOptions, createRequest } from '../../support/timelines';

const HALF_SECOND_PHASES: Phase[] = [
  { type: 'inhale', seconds: 5.5 },
  { type: 'hold', seconds: 0.5 },
  { type: 'exhale', seconds: 5.5 },
];

describe('buildTimeline', () => {
  it.each([
    { exercise: EXERCISES.sigh, durationMs: 63_000, breathCount: 7 },
    { exercise: EXERCISES.box, durationMs: 60_000, breathCount: 4 },
    { exercise: EXERCISES.calming, durationMs: 60_000, breathCount: 5 },
  ])(
    'gives $exercise.title its length and breaths at one minute',
    ({ exercise, durationMs, breathCount }) => {
      expect(buildTimeline(createRequest(exercise), createOptions(1))).toMatchObject({
        durationMs,
        breathCount,
      });
    },
  );

  const timedExercises = BUILTIN_EXERCISES.filter(
    ({ patternId, cycleCount }) => patternId && !cycleCount,
  );

  it.each(timedExercises)(
    'ends $title on the first exhale at or after every duration',
    (exercise) => {
      for (const minutes of DURATION_CHOICES_MINUTES) {
        const { segments } = buildTimeline(createRequest(exercise), createOptions(minutes));

        const lateExhales = segments.filter(
          (segment) =>
            isExhale(segment) && segment.startMs + segment.durationMs >= minutes * 60_000,
        );
        expect(lateExhales).toEqual(segments.slice(-1));
      }
    },
  );

  it('gives active exhale six cycles whatever the duration', () => {
    const timeline = buildTimeline(createRequest(EXERCISES.activeExhale), createOptions(10));

    expect(timeline).toMatchObject({ durationMs: 36_000, breathCount: 6 });
  });

  it('keeps half-second phases exact over ten minutes', () => {
    const timeline = buildTimeline(
      createRequest(EXERCISES.box, HALF_SECOND_PHASES),
      createOptions(10),
    );

    expect(timeline).toMatchObject({ durationMs: 53 * 11_500, breathCount: 53 });
  });

  it('follows 24 alternating taps with one 4-2-6 breath', () => {
    const { segments } = buildTimeline(createRequest(EXERCISES.bilateral), createOptions(1));

    const names = segments.map((segment) =>
      segment.kind === 'tap' ? segment.side : segment.durationMs,
    );
    expect(names.slice(0, 28)).toEqual([
      ...Array(12).fill(['left', 'right']).flat(),
      4000,
      2000,
      6000,
      'left',
    ]);
  });

  it('rejects phases without an exhale', () => {
    const request = createRequest(EXERCISES.box, [{ type: 'inhale', seconds: 4 }]);

    expect(() => buildTimeline(request, createOptions(1))).toThrow('must contain an exhale');
  });
});

describe('applyOptions', () => {
  const request = createRequest(EXERCISES.sigh);

  it('extends to a longer duration as if it had been chosen first', () => {
    const timeline = applyOptions(
      buildTimeline(request, createOptions(1)),
      20_000,
      request,
      createOptions(5),
    );

    expect(timeline).toEqual(buildTimeline(request, createOptions(5)));
  });

  it('finishes the current breath when the new duration has already passed', () => {
    const timeline = applyOptions(
      buildTimeline(request, createOptions(3)),
      91_000,
      request,
      createOptions(1),
    );

    expect(timeline.durationMs).toBe(99_000);
  });
});

describe('getTimelinePosition', () => {
  const timeline = buildTimeline(createRequest(EXERCISES.sigh), createOptions(1));

  it.each([
    [8999, 0],
    [9000, 1],
    [63_000, 7],
  ])('counts completed exhales only: at %i ms, %i', (elapsedMs, breathCount) => {
    expect(getTimelinePosition(timeline, elapsedMs).breathCount).toBe(breathCount);
  });

  it('leaves room in the lungs for the second inhale', () => {
    const volumes = [0, 2000, 3000, 9000].map(
      (elapsedMs) => getTimelinePosition(timeline, elapsedMs).lungVolume,
    );

    expect(volumes).toEqual([0, 0.72, 1, 0]);
  });

  it('keeps the lung volume moving in the tenth minute of half-second phases', () => {
    const longTimeline = buildTimeline(
      createRequest(EXERCISES.box, HALF_SECOND_PHASES),
      createOptions(10),
    );

    expect(getTimelinePosition(longTimeline, 52 * 11_500 + 2750).lungVolume).toBeCloseTo(0.5);
  });
});

describe('getNextEventMs', () => {
  it('stops at every cue and segment boundary', () => {
    const timeline = buildTimeline(
      createRequest(EXERCISES.box, HALF_SECOND_PHASES),
      createOptions(1),
    );
    const eventTimes = [0];

    while (eventTimes.at(-1)! < timeline.durationMs)
      eventTimes.push(getNextEventMs(timeline, eventTimes.at(-1)!));

    const cueTimes = timeline.segments.flatMap(({ startMs, cues }) =>
      cues.map(({ offsetMs }) => startMs + offsetMs),
    );
    expect(eventTimes).toEqual(expect.arrayContaining([...cueTimes, timeline.durationMs]));
  });
});
