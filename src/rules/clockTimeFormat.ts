/** Shows an `HH:mm` setting, which belongs to no time zone, in the phone's format. */
import type { DeviceLocale } from '../types/services/system';

/** Works in UTC, because `Date` and `Intl` can disagree about the local offset on Hermes. */
export function createClockTimeFormatter({
  languageTag,
  uses24HourClock,
}: Pick<DeviceLocale, 'languageTag' | 'uses24HourClock'>): (clockTime: string) => string {
  const timeFormat = new Intl.DateTimeFormat(languageTag, {
    timeZone: 'UTC',
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
  });
  // Hermes on Android prints the hour after midnight as 24.
  return (clockTime) =>
    timeFormat.format(Date.parse(`2001-01-01T${clockTime}:00Z`)).replace(/^24/, '00');
}
