import { buildCheckIn, buildSession } from '../../../dev/recordBuilders';
import { getTodayState } from '../../rules/todayState';

const NOW = new Date(2027, 2, 10, 18);

function getTimeToday(hour: number): Date {
  return new Date(2027, 2, 10, hour);
}

const NOON_CHECK_IN = buildCheckIn(getTimeToday(12), { state: 'sympathetic', intensity: 8 });

it('ignores a check-in from yesterday', () => {
  expect(getTodayState([buildCheckIn(new Date(2027, 2, 9, 23, 59))], [], NOW)).toBeNull();
});

it('takes the latest check-in, in whatever order they are stored', () => {
  const checkIns = [NOON_CHECK_IN, buildCheckIn(getTimeToday(9))];

  expect(getTodayState(checkIns, [], NOW)).toMatchObject({ state: 'sympathetic', intensity: 8 });
});

it('replaces the check-in and its intensity with the state of a later summary', () => {
  const session = buildSession(getTimeToday(13), { postState: 'ventral' });

  expect(getTodayState([NOON_CHECK_IN], [session], NOW)).toEqual({
    state: 'ventral',
    intensity: null,
    at: session.endedAt,
    source: 'summary',
  });
});

it('keeps the check-in over an earlier summary', () => {
  const session = buildSession(getTimeToday(11), { postState: 'ventral' });

  expect(getTodayState([NOON_CHECK_IN], [session], NOW)?.source).toBe('checkIn');
});

it('keeps the check-in when a later summary has no state', () => {
  const session = buildSession(getTimeToday(13));

  expect(getTodayState([NOON_CHECK_IN], [session], NOW)?.source).toBe('checkIn');
});

it('does not count a summary as the first check-in', () => {
  const session = buildSession(getTimeToday(13), { postState: 'ventral' });

  expect(getTodayState([], [session], NOW)).toBeNull();
});
