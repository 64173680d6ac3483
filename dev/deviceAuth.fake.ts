import type { DeviceAuthResult, DeviceAuthService } from '../src/types/services/journal';

interface FakeDeviceAuth extends DeviceAuthService {
  /** The outcome of every check. */
  result: DeviceAuthResult;
  promptCount: number;
}

export function createFakeDeviceAuth(): FakeDeviceAuth {
  const fake: FakeDeviceAuth = {
    result: 'passed',
    promptCount: 0,
    async authenticate() {
      fake.promptCount += 1;
      return fake.result;
    },
  };
  return fake;
}
