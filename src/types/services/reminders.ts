/** Interfaces of local notifications and the native time picker. */
import type { ComponentType, ReactElement } from 'react';

import type { Unsubscribe } from './system';

/** `askable` can still show the system prompt; only system settings can change `blocked`. */
export type NotificationPermission = 'granted' | 'askable' | 'blocked';

export interface LocalNotification {
  id: string;
  /** ISO timestamp of the delivery. */
  time: string;
  title: string;
  body: string;
}

export interface NotificationService {
  /** Must be called before `schedule`, since it creates the Android channel. */
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt while the permission is `askable`. */
  requestPermission(): Promise<NotificationPermission>;
  listPendingIds(): Promise<string[]>;
  /** Replaces a pending notification with the same id. iOS rejects a past `time`. */
  schedule(notification: LocalNotification): Promise<void>;
  cancel(id: string): Promise<void>;
  cancelAll(): Promise<void>;
  /** `shouldShowBanner` is asked for each notification that arrives while the app is open. */
  setBannerPolicy(shouldShowBanner: () => boolean): void;
  /** Reports a tap that preceded the subscription, then each new one. An id can repeat. */
  subscribeToTaps(listener: (id: string) => void): Unsubscribe;
}

export interface TimePickerProps {
  label: string;
  /** `HH:mm` */
  value: string;
  onChange(value: string): void;
  uses24HourClock: boolean | null;
  /** Draws the control on a platform whose picker is a dialog. */
  renderButton(openPicker: () => void): ReactElement;
}

export type TimePickerComponent = ComponentType<TimePickerProps>;
