import { useMemo } from 'react';

import { useAppStore } from './appContext';
import { createClockTimeFormatter } from '../rules/clockTimeFormat';

/** Returns a formatter from `HH:mm` to the phone's 12 or 24 hour format. */
export function useClockTimeFormatter(): (clockTime: string) => string {
  const languageTag = useAppStore('device', ({ locale }) => locale.languageTag);
  const uses24HourClock = useAppStore('device', ({ locale }) => locale.uses24HourClock);
  return useMemo(
    () => createClockTimeFormatter({ languageTag, uses24HourClock }),
    [languageTag, uses24HourClock],
  );
}
