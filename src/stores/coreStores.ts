/** The stores that every feature may depend on. */
import { createDeviceStore, type DeviceStore } from './deviceStore';
import { createEntitlementStore, type EntitlementStore } from './entitlementStore';
import { createHistoryStore, type HistoryStore } from './historyStore';
import { createNoticeStore, type NoticeStore, showError } from './noticeStore';
import { createPatternStore, type PatternStore } from './patternStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createDatabase, type Database } from '../storage/database';
import type { Services } from '../types/services';

export interface CoreStores {
  device: DeviceStore;
  entitlement: EntitlementStore;
  history: HistoryStore;
  notices: NoticeStore;
  patterns: PatternStore;
  settings: SettingsStore;
}

export interface StoreDependencies extends CoreStores {
  services: Services;
  database: Database;
}

export function createStoreDependencies(services: Services): StoreDependencies {
  const notices = createNoticeStore();
  const database = createDatabase(services.keyValue, () =>
    showError(notices, 'Some saved data was damaged. A copy is kept, and is part of your export.'),
  );
  const device = createDeviceStore(services);
  return {
    services,
    database,
    device,
    notices,
    entitlement: createEntitlementStore(database, device, notices),
    history: createHistoryStore(database, notices),
    patterns: createPatternStore(database, notices),
    settings: createSettingsStore(database, notices),
  };
}
