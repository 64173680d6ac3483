import { useAppStore } from './appContext';
import { useFormatters } from './useFormatters';
import { isPremiumActive } from '../rules/access';
import { describeActivePlan } from '../rules/plans';

/** Returns a description of the user's plan, or null while premium is not active. */
export function useActivePlan(): string | null {
  const entitlement = useAppStore('entitlement', (state) => state.entitlement);
  const now = useAppStore('device', (state) => state.now);
  const formatters = useFormatters();
  if (!entitlement || !isPremiumActive(entitlement, now)) return null;
  return describeActivePlan(entitlement, formatters);
}
