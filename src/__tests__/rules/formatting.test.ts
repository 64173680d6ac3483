import { createFormatters } from '../../rules/formatting';
import { stubDateTimeFormat } from '../support/intl';

afterEach(() => jest.restoreAllMocks());

it.each([
  ['en-US', true, /^22:30$/],
  ['en-GB', false, /^10:30\spm$/],
  ['de-DE', null, /^22:30$/],
])('formats 22:30 in %s when uses24HourClock is %s', (languageTag, uses24HourClock, expected) => {
  const { formatClockTime } = createFormatters({ languageTag, uses24HourClock });

  expect(formatClockTime('22:30')).toMatch(expected);
});

it('keeps the time when the default zone of Intl differs from that of Date', () => {
  const { DateTimeFormat } = Intl;
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { timeZone: 'Asia/Tokyo', ...options }),
    );

  const { formatClockTime } = createFormatters({ languageTag: 'en-GB', uses24HourClock: true });

  expect(formatClockTime('08:00')).toBe('08:00');
});

it('shows the hour after midnight as 00 when the runtime prints 24', () => {
  stubDateTimeFormat('24:30');

  const { formatClockTime } = createFormatters({ languageTag: 'en-GB', uses24HourClock: true });

  expect(formatClockTime('00:30')).toBe('00:30');
});

it('shows a record’s time after midnight as 00 when the runtime prints 24', () => {
  stubDateTimeFormat('24:15');

  const { formatTime } = createFormatters({ languageTag: 'en-GB', uses24HourClock: true });

  expect(formatTime(new Date(2027, 2, 10, 0, 15))).toBe('00:15');
});
