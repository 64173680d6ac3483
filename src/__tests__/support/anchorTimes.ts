/** Measures anchor times without the conversion code that produced them. */

/** Returns `HH:mm` as a clock in `timeZone` shows it. */
export function createClockReader(timeZone: string): (time: string) => string {
  const timeFormat = new Intl.DateTimeFormat('en-GB', { timeZone, timeStyle: 'short' });
  return (time) => timeFormat.format(new Date(time));
}

export function listTimesOutsideWindow(
  times: string[],
  window: { wakeStart: string; wakeEnd: string; timeZone?: string },
): string[] {
  const { wakeStart, wakeEnd, timeZone = 'UTC' } = window;
  return times
    .map(createClockReader(timeZone))
    .filter((clockTime) =>
      wakeStart < wakeEnd
        ? clockTime < wakeStart || clockTime >= wakeEnd
        : clockTime < wakeStart && clockTime >= wakeEnd,
    );
}

export function getSmallestGapMinutes(times: string[]): number {
  const instants = times.map(Date.parse).sort((a, b) => a - b);
  const gaps = instants.slice(1).map((instant, index) => instant - (instants[index] ?? NaN));
  return Math.min(...gaps) / 60_000;
}
