/**
 * Converts between instants and wall-clock time in a named time zone. `Date` cannot do this,
 * because Hermes keeps the zone in which it started, even after the phone has moved to another.
 *
 * A wall time is the epoch milliseconds at which a clock in UTC shows the same date and time.
 */

const WEEKDAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

interface WallClock {
  /** Truncates to the minute. */
  toWallTime(instantMs: number): number;
  /** Returns null for a time that a DST change skips, and one occurrence of a repeated time. */
  toInstant(wallTimeMs: number): number | null;
}

/**
 * Ignores separators and the hour cycle: Hermes on Android prints the hour after midnight as 24,
 * and iOS can impose the phone's 12 hour setting.
 */
function parseWeekdayAndTime(text: string): { weekdayIndex: number; minuteOfDay: number } {
  const weekdayIndex = WEEKDAY_NAMES.findIndex((name) => text.includes(name));
  const [hour, minute] = text.match(/\d+/g)?.map(Number) ?? [];
  if (weekdayIndex === -1 || hour === undefined || minute === undefined) {
    throw new Error(`text must hold an English weekday and a time, got "${text}"`);
  }
  const hourOfDay = /[ap]m/i.test(text) ? (hour % 12) + (/pm/i.test(text) ? 12 : 0) : hour % 24;
  return { weekdayIndex, minuteOfDay: hourOfDay * 60 + minute };
}

/** A null `timeZone` selects the runtime's default. */
export function createWallClock(timeZone: string | null): WallClock {
  // Unlike a date, a weekday does not depend on the phone's calendar or order of fields.
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone: timeZone ?? undefined,
    hourCycle: 'h23',
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
  });

  function toWallTime(instantMs: number): number {
    const { weekdayIndex, minuteOfDay } = parseWeekdayAndTime(dateFormat.format(instantMs));
    const date = new Date(instantMs);
    // -1, 0 or 1, since every zone is within a day of UTC.
    const dayOffset = ((weekdayIndex - date.getUTCDay() + 8) % 7) - 1;
    return date.setUTCHours(24 * dayOffset, minuteOfDay, 0, 0);
  }

  function getOffsetMs(instantMs: number): number {
    return toWallTime(instantMs) - instantMs;
  }

  return {
    toWallTime,
    toInstant(wallTimeMs) {
      // The first estimate can fall on the other side of a DST change; the second cannot.
      const estimateMs = wallTimeMs - getOffsetMs(wallTimeMs);
      const instantMs = wallTimeMs - getOffsetMs(estimateMs);
      return toWallTime(instantMs) === wallTimeMs ? instantMs : null;
    },
  };
}
