/**
 * Converts between instants and wall-clock time in a named time zone. `Date` cannot do this,
 * because Hermes keeps the zone in which it started, even after the phone has moved to another.
 *
 * A wall time is the epoch milliseconds at which a clock in UTC shows the same date and time.
 */

interface WallClock {
  /** Truncates to the minute. */
  toWallTime(instantMs: number): number;
  /** Returns null for a time that a DST change skips, and one occurrence of a repeated time. */
  toInstant(wallTimeMs: number): number | null;
}

/** A null `timeZone` selects the runtime's default. */
export function createWallClock(timeZone: string | null): WallClock {
  const dateFormat = new Intl.DateTimeFormat('en-US', {
    timeZone: timeZone ?? undefined,
    hourCycle: 'h23',
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });

  function toWallTime(instantMs: number): number {
    const [month, day, year, hour, minute] = dateFormat.format(instantMs).split(/\D+/);
    return Date.parse(`${year}-${month}-${day}T${hour}:${minute}:00Z`);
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
