import { buildPattern } from '../../../dev/recordBuilders';
import { BUILTIN_EXERCISES, EXERCISES } from '../../data/exercises';
import { canAccess, isPremiumActive } from '../../rules/access';
import { createPatternExercise } from '../../rules/catalog';
import { buildEntitlement } from '../support/entitlements';

const NOON = new Date(2027, 2, 10, 12);
const NIGHT = new Date(2027, 2, 10, 22);
const FREE_IDS = ['sigh', 'active-exhale', 'box', 'four-seven-eight', 'trace-square', 'senses'];

function listFreeIds(now: Date): string[] {
  return BUILTIN_EXERCISES.filter((exercise) => canAccess(exercise, null, now)).map(({ id }) => id);
}

describe('isPremiumActive', () => {
  it('is false without an entitlement', () => {
    expect(isPremiumActive(null, NOON)).toBe(false);
  });

  it('is false for an inactive entitlement that has not expired', () => {
    const entitlement = buildEntitlement({ active: false, expiresAt: NIGHT.toISOString() });

    expect(isPremiumActive(entitlement, NOON)).toBe(false);
  });

  it('is true for an active entitlement with no expiry', () => {
    expect(isPremiumActive(buildEntitlement(), NOON)).toBe(true);
  });

  it('turns false exactly at expiresAt', () => {
    const entitlement = buildEntitlement({ expiresAt: NOON.toISOString() });

    expect(isPremiumActive(entitlement, new Date(NOON.getTime() - 1))).toBe(true);
    expect(isPremiumActive(entitlement, NOON)).toBe(false);
  });
});

describe('canAccess', () => {
  it('gives a free user exactly the six free exercises by day', () => {
    expect(listFreeIds(NOON)).toEqual(FREE_IDS);
  });

  it('adds only the sleep breath at night', () => {
    expect(listFreeIds(NIGHT).sort()).toEqual([...FREE_IDS, 'sleep'].sort());
  });

  it.each([
    ['20:59', false],
    ['21:00', true],
    ['03:59', true],
    ['04:00', false],
  ])('at %s, free access to the sleep breath is %s', (time, expected) => {
    expect(canAccess(EXERCISES.sleep, null, new Date(`2027-03-10T${time}`))).toBe(expected);
  });

  it('gives a subscriber every exercise', () => {
    const locked = BUILTIN_EXERCISES.filter((item) => !canAccess(item, buildEntitlement(), NOON));

    expect(locked).toEqual([]);
  });

  it.each(['builder', 'wrapped', 'extendedAnchors'] as const)('keeps %s premium', (feature) => {
    expect(canAccess(feature, null, NIGHT)).toBe(false);
    expect(canAccess(feature, buildEntitlement(), NIGHT)).toBe(true);
  });

  it('locks a custom pattern whatever its stored premium flag says', () => {
    const exercise = createPatternExercise(buildPattern({ premium: false }));

    expect(canAccess(exercise, null, NOON)).toBe(false);
  });
});
