/** Billing with two plans and purchases that cost nothing. */
import { type Outage, simulateOutage } from './outage';
import type { FakeServer } from './server.fake';
import type { Entitlement } from '../src/types/records';
import type { BillingService, Plan, TokenStore } from '../src/types/services/account';

const PLANS: Plan[] = [
  { id: 'yearly', period: 'year', price: 29.99, formattedPrice: '£29.99' },
  { id: 'monthly', period: 'month', price: 4.99, formattedPrice: '£4.99' },
];

/** Where the fake records a purchase and reads the entitlement. */
type BillingBackend = Omit<BillingService, 'getPlans'>;

interface FakeBilling extends BillingService {
  plans: Plan[];
  /** Set this to make every call fail or time out. */
  outage: Outage | null;
  purchasedPlanIds: string[];
}

export function createInMemoryBackend(server: FakeServer, tokenStore: TokenStore): BillingBackend {
  async function getEntitlement(): Promise<Entitlement> {
    const token = await tokenStore.getToken();
    return server.handleRequest(() => server.readEntitlement(server.authenticate(token)));
  }

  return {
    getEntitlement,
    restore: getEntitlement,
    async purchase(planId) {
      const token = await tokenStore.getToken();
      return server.handleRequest(() => {
        const userId = server.authenticate(token);
        server.grantPlan(userId, planId, planId === 'yearly' ? 365 : 30);
        return server.readEntitlement(userId);
      });
    },
  };
}

export function createFakeBilling(backend: BillingBackend): FakeBilling {
  const fake: FakeBilling = {
    plans: PLANS,
    outage: null,
    purchasedPlanIds: [],
    getPlans: () => simulateOutage(fake.outage).then(() => fake.plans),
    restore: () => simulateOutage(fake.outage).then(backend.restore),
    getEntitlement: () => simulateOutage(fake.outage).then(backend.getEntitlement),
    async purchase(planId) {
      await simulateOutage(fake.outage);
      const entitlement = await backend.purchase(planId);
      fake.purchasedPlanIds.push(planId);
      return entitlement;
    },
  };
  return fake;
}
