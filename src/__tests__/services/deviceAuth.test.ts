import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { createDeviceAuthService } from '../../services/deviceAuth';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));

const { authenticate } = createDeviceAuthService();

beforeEach(() => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET);
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });
});

it('passes on a phone that has only a passcode', async () => {
  expect(await authenticate('Unlock')).toBe('passed');
});

it('leaves the passcode fallback enabled', async () => {
  await authenticate('Unlock');

  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock' });
});

it('reports a phone with no screen lock', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await authenticate('Unlock')).toBe('noPasscode');
});

it.each([
  ['user_cancel', 'cancelled'],
  ['system_cancel', 'cancelled'],
  ['app_cancel', 'cancelled'],
  ['authentication_failed', 'failed'],
  ['lockout', 'failed'],
  ['not_available', 'failed'],
] as const)('reports the error %s as %s', async (error, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

  expect(await authenticate('Unlock')).toBe(expected);
});
