/** Stand-ins for the small operating-system services. */
import { createEmitter } from './emitter';
import type { Settings } from '../src/types/records';
import type {
  AccessibilityPreferences,
  AccessibilityService,
  AppShellService,
  AppStateService,
  AppStatus,
  DeviceLocale,
  LinkService,
  LocaleService,
} from '../src/types/services/system';

export function createFakeAppState(): AppStateService & { setStatus(status: AppStatus): void } {
  const changes = createEmitter<AppStatus>();
  let currentStatus: AppStatus = 'active';
  return {
    getStatus: () => currentStatus,
    subscribe: changes.subscribe,
    setStatus(status) {
      currentStatus = status;
      changes.emit(status);
    },
  };
}

interface FakeLinks extends LinkService {
  initialUrl: string | null;
  /** Holds `app-settings:` after `openSystemSettings`. */
  openedUrls: string[];
  rejectsOpening: boolean;
  receiveUrl(url: string): void;
}

export function createFakeLinks(): FakeLinks {
  const urls = createEmitter<string>();
  const fake: FakeLinks = {
    initialUrl: null,
    openedUrls: [],
    rejectsOpening: false,
    receiveUrl: urls.emit,
    subscribe: urls.subscribe,
    async takeInitialUrl() {
      const url = fake.initialUrl;
      fake.initialUrl = null;
      return url;
    },
    openSystemSettings: () => fake.openUrl('app-settings:'),
    async openUrl(url) {
      if (fake.rejectsOpening) throw new Error(`no app can open ${url}`);
      fake.openedUrls.push(url);
    },
  };
  return fake;
}

export function createFakeLocale(): LocaleService & { current: DeviceLocale } {
  const fake = {
    current: { languageTag: 'en-US', regionCode: 'US', uses24HourClock: false, timeZone: 'UTC' },
    getLocale: (): DeviceLocale => ({ ...fake.current }),
  };
  return fake;
}

interface FakeAccessibility extends AccessibilityService {
  announcements: string[];
  setPreferences(change: Partial<AccessibilityPreferences>): void;
}

export function createFakeAccessibility(): FakeAccessibility {
  const changes = createEmitter<Partial<AccessibilityPreferences>>();
  const preferences: AccessibilityPreferences = { isScreenReaderOn: false, reducesMotion: false };
  const announcements: string[] = [];
  return {
    announcements,
    announce: (message) => void announcements.push(message),
    subscribe(listener) {
      listener({ ...preferences });
      return changes.subscribe(listener);
    },
    setPreferences(change) {
      Object.assign(preferences, change);
      changes.emit(change);
    },
  };
}

interface FakeAppShell extends AppShellService {
  isSplashScreenVisible: boolean;
  appearance: Settings['appearance'];
}

export function createFakeAppShell(): FakeAppShell {
  const fake: FakeAppShell = {
    version: '1.0.0',
    isSplashScreenVisible: true,
    appearance: 'system',
    hideSplashScreen() {
      fake.isSplashScreenVisible = false;
    },
    setAppearance(appearance) {
      fake.appearance = appearance;
    },
  };
  return fake;
}
