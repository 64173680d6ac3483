import type { FakeServices } from '../fakeServices';
import { openDatabase, seedEntitlement } from '../seeding';
import { FAKE_TOKEN, getFakeUserId } from '../server.fake';
import type { Scenario } from './scenario';
import { ACCOUNT_SLOT } from '../../src/storage/accountSlot';

export const SAMPLE_EMAIL = 'ada@example.com';
export const SAMPLE_USER_ID = getFakeUserId(SAMPLE_EMAIL);

export async function seedSignIn(services: FakeServices): Promise<void> {
  await openDatabase(services).write(ACCOUNT_SLOT, { userId: SAMPLE_USER_ID, email: SAMPLE_EMAIL });
  services.tokenStore.token = FAKE_TOKEN;
  services.server.tokenUserId = SAMPLE_USER_ID;
}

/** Signs in with a yearly plan that is on the server and in the cache. */
export async function seedSubscriber(services: FakeServices, dayCount = 300): Promise<void> {
  await seedSignIn(services);
  services.server.grantPlan(SAMPLE_USER_ID, 'yearly', dayCount);
  await seedEntitlement(services, services.server.readEntitlement(SAMPLE_USER_ID));
}

export const ACCOUNT_SCENARIOS: Record<string, Scenario> = {
  'signed-in': seedSignIn,
  subscriber: seedSubscriber,
  'no-plans'({ billing }) {
    billing.plans = [];
  },
  'store-offline'({ billing }) {
    billing.outage = 'offline';
  },
};
