import { createWallClock } from '../../rules/wallClock';
import { stubDateTimeFormat } from '../support/intl';

function toInstant(timeZone: string, wallTime: string): string | null {
  const instantMs = createWallClock(timeZone).toInstant(Date.parse(`${wallTime}Z`));
  return instantMs === null ? null : new Date(instantMs).toISOString().slice(0, 16);
}

it.each([
  ['America/New_York', '2027-03-13T08:00', '2027-03-13T13:00'],
  ['America/New_York', '2027-03-14T03:00', '2027-03-14T07:00'],
  ['Asia/Kathmandu', '2027-03-14T00:00', '2027-03-13T18:15'],
  ['Pacific/Kiritimati', '2027-01-01T08:00', '2026-12-31T18:00'],
  ['Australia/Lord_Howe', '2027-10-03T01:59', '2027-10-02T15:29'],
  ['Australia/Lord_Howe', '2027-10-03T02:30', '2027-10-02T15:30'],
])('converts %s %s to %s UTC', (timeZone, wallTime, expectedInstant) => {
  expect(toInstant(timeZone, wallTime)).toBe(expectedInstant);
});

it.each([
  ['America/New_York', '2027-03-14T02:30'],
  ['Europe/London', '2027-03-28T01:00'],
  ['America/Havana', '2027-03-14T00:30'],
])('finds no instant in %s for %s, which DST skips', (timeZone, wallTime) => {
  expect(toInstant(timeZone, wallTime)).toBeNull();
});

it('finds one occurrence of a time that DST repeats', () => {
  expect(toInstant('America/New_York', '2027-11-07T01:30')).toBe('2027-11-07T05:30');
});

it('reads the hour after midnight as 00', () => {
  const wallTimeMs = createWallClock('Asia/Tokyo').toWallTime(Date.parse('2027-03-10T15:05:30Z'));

  expect(wallTimeMs).toBe(Date.parse('2027-03-11T00:05Z'));
});

it.each([
  ['Pacific/Kiritimati', '2027-03-13T20:00Z', '2027-03-14T10:00Z'],
  ['Pacific/Pago_Pago', '2027-03-14T02:00Z', '2027-03-13T15:00Z'],
])('crosses the end of the week in %s', (timeZone, instant, expectedWallTime) => {
  const wallTimeMs = createWallClock(timeZone).toWallTime(Date.parse(instant));

  expect(wallTimeMs).toBe(Date.parse(expectedWallTime));
});

it('uses the runtime’s zone when the phone names none', () => {
  const instantMs = Date.parse('2027-03-10T15:05Z');

  expect(createWallClock(null).toWallTime(instantMs)).toBe(instantMs);
});

describe('with the output of another runtime', () => {
  afterEach(() => jest.restoreAllMocks());

  it.each([
    ['Thu 24:05', '2027-03-11T00:05Z'],
    ['Thu 0:05', '2027-03-11T00:05Z'],
    ['Thu 12:05\u202fAM', '2027-03-11T00:05Z'],
    ['Wed 12:05 PM', '2027-03-10T12:05Z'],
    ['Wed at 3.05 pm', '2027-03-10T15:05Z'],
    ['\u200e15:05 Wed', '2027-03-10T15:05Z'],
  ])('reads "%s" as %s', (output, expectedWallTime) => {
    stubDateTimeFormat(output);

    const wallTimeMs = createWallClock(null).toWallTime(Date.parse('2027-03-10T15:05Z'));

    expect(wallTimeMs).toBe(Date.parse(expectedWallTime));
  });

  it('throws on output that has no weekday and time', () => {
    stubDateTimeFormat('2027');

    expect(() => createWallClock(null).toWallTime(0)).toThrow('got "2027"');
  });
});
