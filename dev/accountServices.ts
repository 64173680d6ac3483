/** The account services that the dev entry and the tests hand in. */
import Constants from 'expo-constants';

import { createFakeAuth } from './auth.fake';
import { createFakeBilling, createInMemoryBackend } from './billing.fake';
import { createFakeServer } from './server.fake';
import { createBrowserTokenStore, createFakeTokenStore } from './tokenStore.fake';
import { createAccountServices } from '../src/services/account/accountServices';
import { createApiClient, readBearerConfig } from '../src/services/account/apiClient';
import type { Entitlement } from '../src/types/records';
import type { AccountServices, TokenStore } from '../src/types/services/account';

const DEV_SERVER_PORT = process.env.EXPO_PUBLIC_SERVER_PORT || '8000';

/** Fake auth, fake billing and an in-memory token and entitlement, for Jest and scenarios. */
export function createFakeAccountServices() {
  const server = createFakeServer();
  const tokenStore = createFakeTokenStore();
  return {
    auth: createFakeAuth(server, tokenStore),
    billing: createFakeBilling(createInMemoryBackend(server, tokenStore)),
    legalUrls: { privacy: 'https://example.com/privacy', terms: 'https://example.com/terms' },
    liveEntitlement: server,
    server,
    tokenStore,
  };
}

/** Defaults to the host that serves the bundle. In a browser, `?server=URL` overrides the rest. */
function getDevServerUrl(): string {
  const phoneBundleHost = Constants.expoConfig?.hostUri;
  const bundleUrl = new URL(phoneBundleHost ? `http://${phoneBundleHost}` : window.location.href);
  return (
    bundleUrl.searchParams.get('server') ??
    process.env.EXPO_PUBLIC_SERVER_URL ??
    `http://${bundleUrl.hostname}:${DEV_SERVER_PORT}`
  );
}

/** Real auth against the dev server, with fake billing that records its purchase there. */
export function createDevServerAccountServices(
  tokenStore: TokenStore = createBrowserTokenStore(),
): AccountServices {
  const serverUrl = getDevServerUrl();
  const services = createAccountServices(serverUrl, tokenStore);
  const client = createApiClient(serverUrl);

  async function purchase(planId: string): Promise<Entitlement> {
    const config = await readBearerConfig(tokenStore);
    return (await client.post<Entitlement>('/dev/purchase', { planId }, config)).data;
  }

  return { ...services, billing: createFakeBilling({ ...services.billing, purchase }) };
}
