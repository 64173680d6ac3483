/** The sign-in token, in the iOS keychain or encrypted with the Android keystore. */
import * as SecureStore from 'expo-secure-store';

import type { TokenStore } from '../types/services/account';

const TOKEN_KEY = 'access-token';

export function createTokenStore(): TokenStore {
  return {
    getToken: () => SecureStore.getItemAsync(TOKEN_KEY),
    setToken: (token) =>
      SecureStore.setItemAsync(TOKEN_KEY, token, {
        // Keeps an iOS backup from carrying the token to another phone. Android uses backup rules.
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      }),
    clearToken: () => SecureStore.deleteItemAsync(TOKEN_KEY),
  };
}
