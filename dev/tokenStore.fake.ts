/** Stand-ins for the keychain. */
import type { TokenStore } from '../src/types/services/account';

const BROWSER_TOKEN_KEY = 'dev-access-token';

interface FakeTokenStore extends TokenStore {
  token: string | null;
  rejectsRead: boolean;
  /** A removal counts as a write. */
  rejectsWrite: boolean;
}

export function createFakeTokenStore(): FakeTokenStore {
  async function writeToken(token: string | null): Promise<void> {
    if (fake.rejectsWrite) throw new Error('write of the token was rejected');
    fake.token = token;
  }

  const fake: FakeTokenStore = {
    token: null,
    rejectsRead: false,
    rejectsWrite: false,
    async getToken() {
      if (fake.rejectsRead) throw new Error('read of the token was rejected');
      return fake.token;
    },
    setToken: writeToken,
    clearToken: () => writeToken(null),
  };
  return fake;
}

/** Keeps the token across reloads of the preview. */
export function createBrowserTokenStore(): TokenStore {
  return {
    getToken: async () => localStorage.getItem(BROWSER_TOKEN_KEY),
    setToken: async (token) => localStorage.setItem(BROWSER_TOKEN_KEY, token),
    clearToken: async () => localStorage.removeItem(BROWSER_TOKEN_KEY),
  };
}
