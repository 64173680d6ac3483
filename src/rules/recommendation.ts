/** Matches a body state to something that the user can open now. */
import { canAccess } from './access';
import { isNight } from './dates';
import { EXERCISES } from '../data/exercises';
import { type Recommendation, RECOMMENDATIONS } from '../data/recommendations';
import type { BodyState, CheckIn, Entitlement } from '../types/records';

const HIGH_INTENSITY = 7;

function getDaytimeRecommendation(
  state: BodyState,
  entitlement: Entitlement | null,
  now: Date,
): Recommendation {
  switch (state) {
    case 'sympathetic':
      return RECOMMENDATIONS.sigh;
    case 'mobilized':
      return RECOMMENDATIONS.box;
    case 'dorsal':
      return canAccess(EXERCISES.awakening, entitlement, now)
        ? RECOMMENDATIONS.awakening
        : RECOMMENDATIONS.senses;
    case 'ventral':
      return canAccess(EXERCISES.coherence, entitlement, now)
        ? RECOMMENDATIONS.coherence
        : RECOMMENDATIONS.gratitude;
  }
}

export function getRecommendation(
  { state, intensity }: Pick<CheckIn, 'state' | 'intensity'>,
  entitlement: Entitlement | null,
  now: Date,
): Recommendation {
  // This also applies at night, because the sleep breath's 7 s hold does not suit panic.
  if (state === 'sympathetic' && (intensity ?? 0) >= HIGH_INTENSITY) {
    return RECOMMENDATIONS.activeExhale;
  }
  const daytime = getDaytimeRecommendation(state, entitlement, now);
  const isBreath = daytime.type === 'exercise' && daytime.exercise.category === 'breath';
  return isBreath && isNight(now) ? RECOMMENDATIONS.sleep : daytime;
}
