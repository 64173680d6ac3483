/** Local calendar dates (`yyyy-MM-dd`) and months (`yyyy-MM`), which sort as strings. */
import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

const NIGHT_START_HOUR = 21;
const NIGHT_END_HOUR = 4;

export function toLocalDate(instant: Date | number): string {
  return formatISO(instant, { representation: 'date' });
}

/** Returns noon, which exists on every date, unlike midnight on some DST changes. */
export function parseLocalDate(localDate: string): Date {
  return parseISO(`${localDate}T12:00`);
}

export function addLocalDays(localDate: string, dayCount: number): string {
  return toLocalDate(addDays(parseLocalDate(localDate), dayCount));
}

export function getMonth(localDate: string): string {
  return localDate.slice(0, 7);
}

/** True from 21:00 to 03:59 local time. */
export function isNight(now: Date): boolean {
  return now.getHours() >= NIGHT_START_HOUR || now.getHours() < NIGHT_END_HOUR;
}
