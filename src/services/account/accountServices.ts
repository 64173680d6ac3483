/** The services that talk to the app's server. */
import { createApiClient } from './apiClient';
import { createAuthService } from './auth';
import { createBillingService } from './billing';
import { createLiveEntitlementService } from './liveEntitlement';
import type { AccountServices, TokenStore } from '../../types/services/account';

/** `serverUrl` is an origin, such as `https://api.example.com`, with no trailing slash. */
export function createAccountServices(serverUrl: string, tokenStore: TokenStore): AccountServices {
  const client = createApiClient(serverUrl);
  return {
    auth: createAuthService(client, tokenStore),
    billing: createBillingService(client, tokenStore),
    legalUrls: { privacy: `${serverUrl}/privacy`, terms: `${serverUrl}/terms` },
    liveEntitlement: createLiveEntitlementService(serverUrl),
    tokenStore,
  };
}
