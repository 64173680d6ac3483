/** Dates, times and numbers in the phone's locale. */
import type { DeviceLocale } from '../types/services/system';

export interface Formatters {
  /** "2:10 pm" or "14:10", by the phone's 12 or 24 hour setting. */
  formatTime(date: Date): string;
  /** The same for an `HH:mm` setting, which belongs to no time zone. */
  formatClockTime(clockTime: string): string;
  /** "Monday, 11 January" */
  formatLongDate(date: Date): string;
  /** "11 Jan 2027" */
  formatShortDate(date: Date): string;
  /** "January" */
  formatMonthName(date: Date): string;
  /** "M" */
  formatWeekdayInitial(date: Date): string;
  formatNumber(value: number): string;
}

/** Constructing an `Intl` formatter costs milliseconds on Hermes, so each is made on first use. */
export function createFormatters({
  languageTag,
  uses24HourClock,
}: Pick<DeviceLocale, 'languageTag' | 'uses24HourClock'>): Formatters {
  let numberFormat: Intl.NumberFormat | undefined;

  function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: Date) => string {
    let dateFormat: Intl.DateTimeFormat | undefined;
    return (date) => (dateFormat ??= new Intl.DateTimeFormat(languageTag, options)).format(date);
  }

  function createTimeFormatter(options: Intl.DateTimeFormatOptions = {}): (date: Date) => string {
    const formatDate = createDateFormatter({
      ...options,
      hour: uses24HourClock ? '2-digit' : 'numeric',
      minute: '2-digit',
      ...(uses24HourClock !== null && { hourCycle: uses24HourClock ? 'h23' : 'h12' }),
    });
    // Hermes on Android prints the hour after midnight as 24.
    return (date) => formatDate(date).replace(/^24/, '00');
  }

  // `Date` and `Intl` can disagree about the local offset on Hermes, but not about UTC.
  const formatUtcTime = createTimeFormatter({ timeZone: 'UTC' });

  return {
    formatTime: createTimeFormatter(),
    formatClockTime: (clockTime) => formatUtcTime(new Date(`2001-01-01T${clockTime}:00Z`)),
    formatLongDate: createDateFormatter({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatShortDate: createDateFormatter({ day: 'numeric', month: 'short', year: 'numeric' }),
    formatMonthName: createDateFormatter({ month: 'long' }),
    formatWeekdayInitial: createDateFormatter({ weekday: 'narrow' }),
    formatNumber: (value) => (numberFormat ??= new Intl.NumberFormat(languageTag)).format(value),
  };
}

/** Returns the English noun form for `count`: "breath" or "breaths". */
export function pluralize(count: number, singular: string, plural = `${singular}s`): string {
  return count === 1 ? singular : plural;
}

/** "36 sec" below a minute, otherwise whole minutes: "3 min". */
export function formatDuration(seconds: number): string {
  return seconds < 60 ? `${seconds} sec` : `${Math.round(seconds / 60)} min`;
}

/** "2:05" */
export function formatCountdown(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
