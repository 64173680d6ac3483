import type { ScreenPrivacyService } from '../src/types/services/journal';

export function createFakeScreenPrivacy(): ScreenPrivacyService & { isProtected: boolean } {
  const fake = {
    isProtected: false,
    async setProtected(isProtected: boolean) {
      fake.isProtected = isProtected;
    },
  };
  return fake;
}
