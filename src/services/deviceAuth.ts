/** The phone's biometric or passcode check, on expo-local-authentication. */
import {
  authenticateAsync,
  getEnrolledLevelAsync,
  type LocalAuthenticationError,
  SecurityLevel,
} from 'expo-local-authentication';

import type { DeviceAuthService } from '../types/services/journal';

const CANCEL_CODES: LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

export function createDeviceAuthService(): DeviceAuthService {
  return {
    async authenticate(promptMessage) {
      // The error codes cannot decide this: `not_available` also covers a busy sensor.
      if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'noPasscode';
      const result = await authenticateAsync({ promptMessage });
      if (result.success) return 'passed';
      return CANCEL_CODES.includes(result.error) ? 'cancelled' : 'failed';
    },
  };
}
