/** An in-memory stand-in for the server's accounts and entitlements, with one fixed token. */
import { type Outage, simulateOutage, waitForDuration } from './outage';
import { AccountError } from '../src/types/accountError';
import type { Entitlement } from '../src/types/records';
import type {
  LiveEntitlementListener,
  LiveEntitlementService,
} from '../src/types/services/account';

/** Not a JWT, so the real server rejects it. */
export const FAKE_TOKEN = 'fake-access-token';

const DAY_MS = 86_400_000;

export interface FakeServer extends LiveEntitlementService {
  outage: Outage | null;
  /** Delays each answer after it has been computed. */
  latencyMs: number;
  /** The `Date.now()` of each request. */
  requestTimes: number[];
  connections: Set<LiveEntitlementListener>;
  /** The user for whom `FAKE_TOKEN` is valid. */
  tokenUserId: string | null;
  handleRequest<Result>(computeAnswer: () => Result): Promise<Result>;
  /** Returns the id of the user of `token`, or throws `unauthorized`. */
  authenticate(token: string | null): string;
  readEntitlement(userId: string): Entitlement;
  grantPlan(userId: string, plan: string, dayCount: number): void;
  revokePlan(userId: string): void;
  revokeToken(): void;
  closeConnections(reason: 'unauthorized' | 'disconnected'): void;
}

export function getFakeUserId(email: string): string {
  return `user:${email}`;
}

export function createFakeServer(): FakeServer {
  const plansByUserId = new Map<string, { plan: string; expiresAt: string }>();

  function pushEntitlement(userId: string): void {
    if (userId !== fake.tokenUserId) return;
    fake.connections.forEach((listener) => listener.onEntitlement(fake.readEntitlement(userId)));
  }

  const fake: FakeServer = {
    outage: null,
    latencyMs: 0,
    requestTimes: [],
    connections: new Set(),
    tokenUserId: null,
    async handleRequest(computeAnswer) {
      fake.requestTimes.push(Date.now());
      const { latencyMs } = fake;
      await simulateOutage(fake.outage);
      try {
        return computeAnswer();
      } finally {
        if (latencyMs > 0) await waitForDuration(latencyMs);
      }
    },
    authenticate(token) {
      if (token !== FAKE_TOKEN || fake.tokenUserId === null) throw new AccountError('unauthorized');
      return fake.tokenUserId;
    },
    readEntitlement(userId) {
      const checkedAt = new Date().toISOString();
      const stored = plansByUserId.get(userId);
      return stored && stored.expiresAt > checkedAt
        ? { userId, active: true, ...stored, checkedAt }
        : { userId, active: false, plan: 'free', expiresAt: null, checkedAt };
    },
    grantPlan(userId, plan, dayCount) {
      const expiresAt = new Date(Date.now() + dayCount * DAY_MS).toISOString();
      plansByUserId.set(userId, { plan, expiresAt });
      pushEntitlement(userId);
    },
    revokePlan(userId) {
      plansByUserId.delete(userId);
      pushEntitlement(userId);
    },
    revokeToken() {
      fake.tokenUserId = null;
      fake.closeConnections('unauthorized');
    },
    closeConnections(reason) {
      const listeners = [...fake.connections];
      fake.connections.clear();
      listeners.forEach((listener) => listener.onClose(reason));
    },
    connect(_token, listener) {
      fake.connections.add(listener);
      return () => void fake.connections.delete(listener);
    },
  };
  return fake;
}
