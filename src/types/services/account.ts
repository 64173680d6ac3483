/** Interfaces of sign-in, billing and the token. Requests reject with an `AccountError`. */
import type { Entitlement } from '../records';
import type { Unsubscribe } from './system';

export interface TokenStore {
  /** Resolves to null when no token is stored, and rejects when it cannot be read right now. */
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  clearToken(): Promise<void>;
}

export interface AuthService {
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<{ token: string; userId: string }>;
  /** Revokes `token`, which the token store may no longer hold. */
  signOut(token: string): Promise<void>;
  deleteAccount(): Promise<void>;
}

export interface Plan {
  id: string;
  period: 'month' | 'year';
  /** In the store's currency; only compared between plans. */
  price: number;
  formattedPrice: string;
}

/** Every request except `getPlans` is for the user whose token is stored. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: string): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
}

export interface LiveEntitlementListener {
  onEntitlement(entitlement: Entitlement): void;
  /** Called at most once, and not after unsubscribing. */
  onClose(reason: 'unauthorized' | 'disconnected'): void;
}

export interface LiveEntitlementService {
  /** Opens one connection, which reports the current entitlement and then each change. */
  connect(token: string, listener: LiveEntitlementListener): Unsubscribe;
}

export interface AccountServices {
  auth: AuthService;
  billing: BillingService;
  legalUrls: { privacy: string; terms: string };
  liveEntitlement: LiveEntitlementService;
  tokenStore: TokenStore;
}
