import { Platform } from 'react-native';

import { createScreenPrivacyService } from '../../services/screenPrivacy';

const mockCalls: string[] = [];

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: async () => mockCalls.push('allowScreenCapture'),
  preventScreenCaptureAsync: async () => mockCalls.push('preventScreenCapture'),
  disableAppSwitcherProtectionAsync: async () => mockCalls.push('disableAppSwitcherProtection'),
  enableAppSwitcherProtectionAsync: async (blurIntensity: number) =>
    mockCalls.push(`enableAppSwitcherProtection(${blurIntensity})`),
}));

afterEach(() => {
  mockCalls.length = 0;
  jest.restoreAllMocks();
});

it.each([
  ['ios', true, 'enableAppSwitcherProtection(1)'],
  ['ios', false, 'disableAppSwitcherProtection'],
  ['android', true, 'preventScreenCapture'],
  ['android', false, 'allowScreenCapture'],
] as const)('on %s, setProtected(%s) calls %s', async (platform, isProtected, expectedCall) => {
  jest.replaceProperty(Platform, 'OS', platform);

  await createScreenPrivacyService().setProtected(isProtected);

  expect(mockCalls).toEqual([expectedCall]);
});
