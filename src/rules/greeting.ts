/** The title of Today. It changes only on the hour, as the device store's time does. */
import { isNight } from './dates';

export function getGreeting(now: Date): string {
  if (isNight(now) || now.getHours() >= 18) return 'Good evening';
  return now.getHours() < 12 ? 'Good morning' : 'Good afternoon';
}
