import { useAppStore } from './appContext';
import { canAccess, type Feature } from '../rules/access';

/** Returns the access check for the current entitlement and time, and re-renders on a change. */
export function useAccess(): (feature: Feature) => boolean {
  const entitlement = useAppStore('entitlement', (state) => state.entitlement);
  const now = useAppStore('device', (state) => state.now);
  return (feature) => canAccess(feature, entitlement, now);
}
