import fc from 'fast-check';

import type { Recommendation } from '../../data/recommendations';
import { canAccess } from '../../rules/access';
import { getRecommendation } from '../../rules/recommendation';
import { BODY_STATES } from '../../types/records';
import { buildEntitlement } from '../support/entitlements';

const NOON = new Date(2027, 2, 10, 12);
const NIGHT = new Date(2027, 2, 10, 22);
const ENTITLEMENTS = { free: null, premium: buildEntitlement() };

function getId(recommendation: Recommendation): string {
  return recommendation.type === 'exercise' ? recommendation.exercise.id : recommendation.type;
}

describe.each([
  ['free', 'sympathetic', null, 'sigh', 'sleep'],
  ['free', 'sympathetic', 6, 'sigh', 'sleep'],
  ['free', 'sympathetic', 7, 'active-exhale', 'active-exhale'],
  ['free', 'mobilized', 10, 'box', 'sleep'],
  ['free', 'dorsal', null, 'senses', 'senses'],
  ['free', 'ventral', null, 'gratitude', 'gratitude'],
  ['premium', 'dorsal', null, 'awakening', 'sleep'],
  ['premium', 'ventral', null, 'coherence', 'sleep'],
] as const)('a %s user who is %s at intensity %s', (tier, state, intensity, dayId, nightId) => {
  it(`gets ${dayId} by day`, () => {
    expect(getId(getRecommendation({ state, intensity }, ENTITLEMENTS[tier], NOON))).toBe(dayId);
  });

  it(`gets ${nightId} at night`, () => {
    expect(getId(getRecommendation({ state, intensity }, ENTITLEMENTS[tier], NIGHT))).toBe(nightId);
  });
});

it('never recommends a locked exercise', () => {
  const instants = fc.date({
    min: new Date(2027, 0, 1),
    max: new Date(2028, 0, 1),
    noInvalidDate: true,
  });
  const checkIns = fc.record({
    state: fc.constantFrom(...BODY_STATES),
    intensity: fc.option(fc.integer({ min: 0, max: 10 })),
  });
  const expiries = fc.option(instants.map((instant) => instant.toISOString()));
  const entitlements = fc.option(
    fc.record({ active: fc.boolean(), expiresAt: expiries }).map(buildEntitlement),
  );

  fc.assert(
    fc.property(checkIns, entitlements, instants, (checkIn, entitlement, now) => {
      const result = getRecommendation(checkIn, entitlement, now);

      expect(result.type === 'gratitude' || canAccess(result.exercise, entitlement, now)).toBe(
        true,
      );
    }),
    { seed: 20270310, numRuns: 2000 },
  );
});
