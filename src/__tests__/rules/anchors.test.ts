import { listUpcomingAnchors, updateAnchorPlan } from '../../rules/anchors';
import { fitAnchorCount } from '../../rules/wakingWindow';
import type { AnchorParameters, AnchorPlan } from '../../types/anchors';

const DAY_MS = 86_400_000;
const MORNING_MS = Date.parse('2027-03-10T07:00Z');
const PARAMETERS: AnchorParameters = {
  wakeStart: '08:00',
  wakeEnd: '22:00',
  anchorsPerDay: 3,
  timeZone: 'UTC',
};

const drawEarliest = () => 0;
const drawLatest = () => 1 - Number.EPSILON;

function createPlan(change: Partial<AnchorParameters> = {}, random = drawEarliest): AnchorPlan {
  return updateAnchorPlan(null, { ...PARAMETERS, ...change }, MORNING_MS, random);
}

/** Returns the UTC day and time, as in `10T08:00`. */
function listTimes(plan: AnchorPlan, date: string): string[] | undefined {
  const schedule = plan.schedules.find((candidate) => candidate.date === date);
  return schedule?.times.map((time) => time.slice(8, 16));
}

it.each([
  ['08:00', '08:01', 1],
  ['08:00', '08:45', 1],
  ['08:00', '08:46', 2],
  ['08:00', '09:00', 2],
  ['23:00', '01:00', 3],
  ['08:00', '22:00', 6],
  ['08:00', '08:00', 0],
])('fits %s to %s with %i of 6 anchors', (wakeStart, wakeEnd, expectedCount) => {
  expect(fitAnchorCount({ wakeStart, wakeEnd }, 6)).toBe(expectedCount);
});

it('can draw the first minute of the window', () => {
  expect(listTimes(createPlan(), '2027-03-10')).toEqual(['10T08:00', '10T08:45', '10T09:30']);
});

it('draws no later than the minute before the window ends', () => {
  const plan = createPlan({}, drawLatest);

  expect(listTimes(plan, '2027-03-10')).toEqual(['10T20:29', '10T21:14', '10T21:59']);
});

it('draws in the given time zone', () => {
  const plan = createPlan({ timeZone: 'Asia/Kolkata', anchorsPerDay: 1 });

  expect(listTimes(plan, '2027-03-11')).toEqual(['11T02:30']);
});

it('follows the wall clock across a DST change', () => {
  const plan = createPlan({ timeZone: 'America/New_York', anchorsPerDay: 1 });

  expect(listTimes(plan, '2027-03-13')).toEqual(['13T13:00']);
  expect(listTimes(plan, '2027-03-14')).toEqual(['14T12:00']);
});

it('leaves out a time that DST skips or brings too close to another', () => {
  const plan = createPlan({ timeZone: 'America/New_York', wakeStart: '01:40', anchorsPerDay: 4 });

  // Of 01:40, 02:25, 03:10 and 03:55, the second does not exist and the third is 30 minutes on.
  expect(listTimes(plan, '2027-03-14')).toEqual(['14T06:40', '14T07:55']);
});

it('files an overnight window under its start date, including the one still running', () => {
  const plan = createPlan({ wakeStart: '22:00', wakeEnd: '09:00', anchorsPerDay: 1 }, drawLatest);

  expect(listTimes(plan, '2027-03-09')).toEqual(['10T08:59']);
});

it('keeps the drawn times while the parameters are unchanged, and draws the new day', () => {
  const plan = updateAnchorPlan(createPlan(), PARAMETERS, MORNING_MS + DAY_MS, drawLatest);

  expect(listTimes(plan, '2027-03-20')).toEqual(['20T08:00', '20T08:45', '20T09:30']);
  expect(listTimes(plan, '2027-03-21')).toEqual(['21T20:29', '21T21:14', '21T21:59']);
});

it('drops the days before yesterday', () => {
  const plan = updateAnchorPlan(createPlan(), PARAMETERS, MORNING_MS + 5 * DAY_MS, drawLatest);

  expect(plan.schedules[0]?.date).toBe('2027-03-14');
});

it('counts the anchors already delivered today when it redraws', () => {
  const parameters = { ...PARAMETERS, wakeStart: '12:00' };

  const plan = updateAnchorPlan(
    createPlan(),
    parameters,
    Date.parse('2027-03-10T09:00Z'),
    drawEarliest,
  );

  expect(listTimes(plan, '2027-03-10')).toEqual(['10T08:00', '10T08:45', '10T12:00']);
});

it('lists 10 days of anchors', () => {
  expect(listUpcomingAnchors(createPlan(), MORNING_MS)).toHaveLength(30);
});

it('lists at most 60 anchors when 10 days hold more', () => {
  const nowMs = Date.parse('2027-03-11T12:00Z');
  const lateTimes = createPlan({ anchorsPerDay: 6 }, drawLatest);

  // Ten late days and the early start of an eleventh fall within the horizon.
  const plan = updateAnchorPlan(lateTimes, lateTimes.parameters, nowMs, drawEarliest);

  expect(listUpcomingAnchors(plan, nowMs)).toHaveLength(60);
});

it('words the anchors of two days all differently', () => {
  const anchors = listUpcomingAnchors(createPlan({ anchorsPerDay: 6 }), MORNING_MS).slice(0, 12);

  expect(new Set(anchors.map(({ body }) => body)).size).toBe(12);
});
