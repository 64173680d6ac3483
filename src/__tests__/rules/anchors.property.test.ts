/** The rules take the time zone as a parameter, so these run in real zones although `TZ` is UTC. */
import fc from 'fast-check';

import { listUpcomingAnchors, updateAnchorPlan } from '../../rules/anchors';
import { fitAnchorCount } from '../../rules/wakingWindow';
import type { AnchorParameters, AnchorPlan } from '../../types/anchors';
import {
  createClockReader,
  getSmallestGapMinutes,
  listTimesOutsideWindow,
} from '../support/anchorTimes';

const RUN_OPTIONS = { seed: 20270310, numRuns: 400 };
const DAY_MS = 86_400_000;

/** Both directions, both hemispheres, changes at midnight, and shifts of 30 and 120 minutes. */
const DST_CHANGES = [
  { timeZone: 'America/New_York', date: '2027-03-14' },
  { timeZone: 'America/New_York', date: '2027-11-07' },
  { timeZone: 'Europe/London', date: '2027-03-28' },
  { timeZone: 'Europe/London', date: '2027-10-31' },
  { timeZone: 'America/Santiago', date: '2027-04-04' },
  { timeZone: 'America/Santiago', date: '2027-09-05' },
  { timeZone: 'Australia/Lord_Howe', date: '2027-04-04' },
  { timeZone: 'Australia/Lord_Howe', date: '2027-10-03' },
  { timeZone: 'Antarctica/Troll', date: '2027-03-28' },
];

interface Moment {
  timeZone: string;
  nowMs: number;
}

const anyMoment: fc.Arbitrary<Moment> = fc.record({
  timeZone: fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
  nowMs: fc.integer({ min: Date.parse('2026-01-01'), max: Date.parse('2036-01-01') }),
});
const momentBeforeDst: fc.Arbitrary<Moment> = fc
  .tuple(fc.constantFrom(...DST_CHANGES), fc.integer({ min: 0, max: 8 * DAY_MS }))
  .map(([{ timeZone, date }, leadMs]) => ({ timeZone, nowMs: Date.parse(date) - leadMs }));
const moments = fc.oneof(anyMoment, momentBeforeDst);

/** Half of the times fall in the small hours, when DST changes happen. */
const clockTimes = fc
  .oneof(fc.nat(1439), fc.nat(240))
  .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
const preferences = fc
  .record({
    wakeStart: clockTimes,
    wakeEnd: clockTimes,
    anchorsPerDay: fc.integer({ min: 1, max: 6 }),
  })
  .filter(({ wakeStart, wakeEnd }) => wakeStart !== wakeEnd);
const randomValues = fc.array(
  fc.nat(999).map((value) => value / 1000),
  { minLength: 72, maxLength: 72 },
);

function drawPlan(
  stored: AnchorPlan | null,
  parameters: AnchorParameters,
  nowMs: number,
  values: number[],
): AnchorPlan {
  const remainingValues = [...values];
  return updateAnchorPlan(stored, parameters, nowMs, () => remainingValues.pop() ?? NaN);
}

const plannedCases = fc
  .tuple(preferences, moments, randomValues)
  .map(([chosen, moment, values]) => {
    const parameters = { ...chosen, timeZone: moment.timeZone };
    const plan = drawPlan(null, parameters, moment.nowMs, values);
    const times = listUpcomingAnchors(plan, moment.nowMs).map(({ time }) => time);
    return { parameters, nowMs: moment.nowMs, plan, times };
  });

it.each(DST_CHANGES)('has a real offset change in $timeZone on $date', ({ timeZone, date }) => {
  const readClock = createClockReader(timeZone);
  const [dayBefore, dayAfter] = [-DAY_MS, DAY_MS].map((shiftMs) =>
    readClock(new Date(Date.parse(date) + shiftMs).toISOString()),
  );

  expect(dayAfter).not.toBe(dayBefore);
});

it('keeps every anchor inside the window', () => {
  fc.assert(
    fc.property(plannedCases, ({ parameters, times }) => {
      expect(listTimesOutsideWindow(times, parameters)).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('keeps anchors at least 45 minutes apart', () => {
  fc.assert(
    fc.property(plannedCases, ({ times }) => {
      expect(getSmallestGapMinutes(times)).toBeGreaterThanOrEqual(45);
    }),
    RUN_OPTIONS,
  );
});

it('leaves at most 60 anchors pending, all within the next 10 days', () => {
  fc.assert(
    fc.property(plannedCases, ({ nowMs, times }) => {
      const delays = times.map((time) => Date.parse(time) - nowMs);

      expect(times.length).toBeLessThanOrEqual(60);
      expect(delays.filter((delayMs) => delayMs <= 0 || delayMs > 10 * DAY_MS)).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});

it('gives every coming day its full count, except for the one with a DST change', () => {
  fc.assert(
    fc.property(plannedCases, ({ parameters, plan }) => {
      const expectedCount = fitAnchorCount(parameters, parameters.anchorsPerDay);
      const counts = plan.schedules.slice(2).map(({ times }) => times.length);

      expect(counts.filter((count) => count !== expectedCount).length).toBeLessThanOrEqual(1);
    }),
    RUN_OPTIONS,
  );
});

it('keeps the gap to delivered anchors when the settings and time zone change', () => {
  const changes = fc.tuple(preferences, anyMoment, fc.nat(3 * DAY_MS), randomValues);
  fc.assert(
    fc.property(plannedCases, changes, (before, [chosen, { timeZone }, elapsedMs, values]) => {
      const nowMs = before.nowMs + elapsedMs;
      const deliveredTimes = before.times.filter((time) => Date.parse(time) <= nowMs);

      const plan = drawPlan(before.plan, { ...chosen, timeZone }, nowMs, values);

      const pendingTimes = listUpcomingAnchors(plan, nowMs).map(({ time }) => time);
      const gapMinutes = getSmallestGapMinutes([...deliveredTimes, ...pendingTimes]);
      expect(gapMinutes).toBeGreaterThanOrEqual(45);
    }),
    RUN_OPTIONS,
  );
});
