/** The one decision on what a user may open. */
import { isNight } from './dates';
import { EXERCISES } from '../data/exercises';
import type { Exercise } from '../types/exercise';
import type { Entitlement } from '../types/records';

export const FREE_ANCHORS_PER_DAY = 3;

export type Feature = Exercise | 'builder' | 'wrapped' | 'extendedAnchors';

export function isPremiumActive(entitlement: Entitlement | null, now: Date): boolean {
  if (!entitlement?.active) return false;
  return entitlement.expiresAt === null || now.getTime() < Date.parse(entitlement.expiresAt);
}

export function canAccess(feature: Feature, entitlement: Entitlement | null, now: Date): boolean {
  if (isPremiumActive(entitlement, now)) return true;
  if (typeof feature === 'string') return false;
  return !feature.premium || (feature.id === EXERCISES.sleep.id && isNight(now));
}
