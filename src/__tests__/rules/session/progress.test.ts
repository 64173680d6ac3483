import { buildCheckIn } from '../../../../dev/recordBuilders';
import { EXERCISES } from '../../../data/exercises';
import { advanceTo, createOpenSession, startClock } from '../../../rules/session/progress';
import { createSessionRecord } from '../../../rules/session/record';
import { createRequest } from '../../support/timelines';

const START_MS = Date.parse('2027-03-10T10:00:00Z');
const MINUTE_MS = 60_000;
const SESSION = startClock(
  createOpenSession('id', createRequest(EXERCISES.sigh), START_MS),
  START_MS,
);

describe('advanceTo', () => {
  it('keeps counting forward after the clock is set back', () => {
    const beforeChange = advanceTo(SESSION, START_MS + 10_000);
    const atChange = advanceTo(beforeChange, START_MS - 60 * MINUTE_MS);

    expect(advanceTo(atChange, START_MS - 60 * MINUTE_MS + 2000).elapsedMs).toBe(12_000);
  });

  it('stops at the end of the timeline after a long suspension', () => {
    const session = advanceTo(SESSION, START_MS + 90 * MINUTE_MS);

    expect(createSessionRecord(session, [])).toMatchObject({
      calmSeconds: 180,
      endedAt: '2027-03-10T10:03:00.000Z',
    });
  });
});

describe('createSessionRecord', () => {
  it.each([
    [29_999, false],
    [30_000, true],
  ])('at %i ms sets completed to %s', (elapsedMs, completed) => {
    expect(createSessionRecord(advanceTo(SESSION, START_MS + elapsedMs), []).completed).toBe(
      completed,
    );
  });

  it.each([
    [[50, 5, 20], '5'],
    [[60], '60'],
    [[61], null],
    [[-1], null],
  ])('from check-ins %j minutes before the start, links %s', (minutesBefore, expectedId) => {
    const checkIns = minutesBefore.map((minutes) =>
      buildCheckIn(new Date(START_MS - minutes * MINUTE_MS), { id: String(minutes) }),
    );

    expect(createSessionRecord(SESSION, checkIns).preStateId).toBe(expectedId);
  });
});
