import type { Entitlement } from '../../types/records';

/** An active plan that never expires. */
export function buildEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    userId: 'user-1',
    active: true,
    plan: 'yearly',
    expiresAt: null,
    checkedAt: '2027-01-01T00:00:00.000Z',
    ...overrides,
  };
}
