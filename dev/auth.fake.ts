/** Sign-in that accepts any email and the code that it logged. */
import { FAKE_TOKEN, type FakeServer, getFakeUserId } from './server.fake';
import { AccountError } from '../src/types/accountError';
import type { AuthService, TokenStore } from '../src/types/services/account';

interface FakeAuth extends AuthService {
  /** The unused code of each address. */
  codes: Map<string, string>;
  /** While set, requesting and verifying a code reject with it. */
  rejection: AccountError | null;
  /** Replace this to silence or capture the log. */
  logMessage(message: string): void;
}

export function createFakeAuth(server: FakeServer, tokenStore: TokenStore): FakeAuth {
  const fake: FakeAuth = {
    codes: new Map(),
    rejection: null,
    logMessage: (message) => console.info(message),
    requestCode: (email) =>
      server.handleRequest(() => {
        if (fake.rejection) throw fake.rejection;
        const code = String(Math.floor(100_000 + Math.random() * 900_000));
        fake.codes.set(email, code);
        fake.logMessage(`Sign-in code for ${email}: ${code}`);
      }),
    verifyCode: (email, code) =>
      server.handleRequest(() => {
        if (fake.rejection) throw fake.rejection;
        if (fake.codes.get(email) !== code) throw new AccountError('invalidCode');
        fake.codes.delete(email);
        server.tokenUserId = getFakeUserId(email);
        return { token: FAKE_TOKEN, userId: server.tokenUserId };
      }),
    signOut: () => server.handleRequest(server.revokeToken),
    async deleteAccount() {
      const token = await tokenStore.getToken();
      await server.handleRequest(() => {
        const userId = server.authenticate(token);
        server.revokeToken();
        server.revokePlan(userId);
      });
    },
  };
  return fake;
}
