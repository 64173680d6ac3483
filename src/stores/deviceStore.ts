/** The phone's time, locale, app status and accessibility preferences. */
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createFormatters, type Formatters } from '../rules/formatting';
import type { Services } from '../types/services';
import type {
  AccessibilityPreferences,
  AppStatus,
  DeviceLocale,
  Unsubscribe,
} from '../types/services/system';

const HOUR_MS = 3_600_000;

interface DeviceState extends AccessibilityPreferences {
  /** Refreshed on each local hour, on foregrounding and when the entitlement expires. */
  now: Date;
  appStatus: AppStatus;
  locale: DeviceLocale;
  formatters: Formatters;
  refreshTime(): void;
  start(): Unsubscribe;
}

export type DeviceStore = StoreApi<DeviceState>;

function getMsUntilNextHour(now: Date): number {
  return HOUR_MS - (now.getMinutes() * 60 + now.getSeconds()) * 1000 - now.getMilliseconds();
}

export function createDeviceStore(services: Services): DeviceStore {
  let hourTimer: ReturnType<typeof setTimeout> | undefined;

  function readLocale(): Pick<DeviceState, 'locale' | 'formatters'> {
    const locale = services.locale.getLocale();
    return { locale, formatters: createFormatters(locale) };
  }

  return createStore<DeviceState>((set, get) => ({
    ...readLocale(),
    now: new Date(),
    appStatus: services.appState.getStatus(),
    isScreenReaderOn: false,
    reducesMotion: false,
    refreshTime() {
      const now = new Date();
      clearTimeout(hourTimer);
      hourTimer = setTimeout(get().refreshTime, getMsUntilNextHour(now));
      set({ now });
    },
    start() {
      get().refreshTime();
      const unsubscribeAccessibility = services.accessibility.subscribe((change) => set(change));
      const unsubscribeAppState = services.appState.subscribe((appStatus) => {
        if (appStatus !== 'active') return set({ appStatus });
        get().refreshTime();
        set({ appStatus, ...readLocale() });
      });
      return () => {
        clearTimeout(hourTimer);
        unsubscribeAccessibility();
        unsubscribeAppState();
      };
    },
  }));
}

/** Calls `listener` each time that the app becomes active again. */
export function subscribeToForeground(device: DeviceStore, listener: () => void): Unsubscribe {
  return device.subscribe((state, previous) => {
    if (state.appStatus === 'active' && previous.appStatus !== 'active') listener();
  });
}
