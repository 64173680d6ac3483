import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwakeService } from '../types/services/session';

const TAG = 'session';

/** Android rejects both calls while the app has no activity, when there is no screen to keep on. */
export function createKeepAwakeService(): KeepAwakeService {
  return {
    activate: () => void activateKeepAwakeAsync(TAG).catch(() => undefined),
    release: () => void deactivateKeepAwake(TAG).catch(() => undefined),
  };
}
