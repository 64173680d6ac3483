/** Sign-in by email code. */
import type { AxiosInstance } from 'axios';
import * as v from 'valibot';

import { type ApiSchemas, createBearerConfig, readBearerConfig } from './apiClient';
import type { AuthService, TokenStore } from '../../types/services/account';

const verifyResponseSchema: v.GenericSchema<ApiSchemas['VerifyResponse']> = v.object({
  token: v.string(),
  userId: v.string(),
});

export function createAuthService(client: AxiosInstance, tokenStore: TokenStore): AuthService {
  return {
    async requestCode(email) {
      await client.post('/auth/request-code', { email } satisfies ApiSchemas['CodeRequest']);
    },
    async verifyCode(email, code) {
      const body: ApiSchemas['VerifyRequest'] = { email, code };
      const { data } = await client.post('/auth/verify', body);
      return v.parse(verifyResponseSchema, data);
    },
    async signOut(token) {
      await client.post('/auth/signout', undefined, createBearerConfig(token));
    },
    async deleteAccount() {
      await client.delete('/account', await readBearerConfig(tokenStore));
    },
  };
}
