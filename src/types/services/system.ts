/** Interfaces of the operating-system capabilities that every feature shares. */
import type { Settings } from '../records';

export type Unsubscribe = () => void;

export interface KeyValueService {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  clear(): Promise<void>;
}

/** iOS reports `inactive` for Control Center, call banners and the app switcher. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateService {
  getStatus(): AppStatus;
  subscribe(listener: (status: AppStatus) => void): Unsubscribe;
}

export interface LinkService {
  /** Rejects when no app can open `url`. */
  openUrl(url: string): Promise<void>;
  openSystemSettings(): Promise<void>;
  /** The URL that launched the app. Later calls return null, so that it is handled once. */
  takeInitialUrl(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

export interface DeviceLocale {
  languageTag: string;
  regionCode: string | null;
  uses24HourClock: boolean | null;
  timeZone: string | null;
}

export interface LocaleService {
  getLocale(): DeviceLocale;
}

export interface AccessibilityPreferences {
  isScreenReaderOn: boolean;
  reducesMotion: boolean;
}

export interface AccessibilityService {
  announce(message: string): void;
  /** Reports the current preferences, then each change. */
  subscribe(listener: (change: Partial<AccessibilityPreferences>) => void): Unsubscribe;
}

export interface AppShellService {
  version: string;
  hideSplashScreen(): void;
  /** Applies `appearance` to native controls: pickers, the keyboard and share sheets. */
  setAppearance(appearance: Settings['appearance']): void;
}
