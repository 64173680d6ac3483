import { getCalendars, getLocales } from 'expo-localization';

import type { LocaleService } from '../types/services/system';

export const locale: LocaleService = {
  getLocale() {
    const [{ languageTag, regionCode }] = getLocales();
    const [{ uses24hourClock, timeZone }] = getCalendars();
    return { languageTag, regionCode, uses24HourClock: uses24hourClock, timeZone };
  },
};
