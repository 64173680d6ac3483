import * as SecureStore from 'expo-secure-store';

import { createTokenStore } from '../../services/tokenStore';

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key: string) => values.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void values.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => void values.delete(key)),
  };
});

const tokenStore = createTokenStore();

it('returns the stored token', async () => {
  await tokenStore.setToken('token');

  expect(await tokenStore.getToken()).toBe('token');
});

it('returns null after clearing', async () => {
  await tokenStore.setToken('token');

  await tokenStore.clearToken();

  expect(await tokenStore.getToken()).toBeNull();
});

it('stores the token for this device only', async () => {
  await tokenStore.setToken('token');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith('access-token', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

it('rejects instead of reporting no token when the keychain is locked', async () => {
  const error = new Error('User interaction is not allowed.');
  jest.mocked(SecureStore.getItemAsync).mockRejectedValueOnce(error);

  await expect(tokenStore.getToken()).rejects.toBe(error);
});
