/** Reads and restores the server's entitlement. Store billing is not connected, so no plan is on sale. */
import type { AxiosInstance } from 'axios';
import * as v from 'valibot';

import { type ApiSchemas, readBearerConfig } from './apiClient';
import { AccountError } from '../../types/accountError';
import { type Entitlement, entitlementSchema } from '../../types/records';
import type { BillingService, TokenStore } from '../../types/services/account';

/** Throws for a body that is not an entitlement, so that it never replaces the cache. */
function parseEntitlement(body: ApiSchemas['Entitlement']): Entitlement {
  return v.parse(entitlementSchema, body satisfies Entitlement);
}

export function createBillingService(
  client: AxiosInstance,
  tokenStore: TokenStore,
): BillingService {
  return {
    getPlans: async () => [],
    purchase: () => Promise.reject(new AccountError('refused')),
    async restore() {
      const config = await readBearerConfig(tokenStore);
      const { data } = await client.post('/entitlement/restore', undefined, config);
      return parseEntitlement(data);
    },
    async getEntitlement() {
      const config = await readBearerConfig(tokenStore);
      const { data } = await client.get('/entitlement', config);
      return parseEntitlement(data);
    },
  };
}
