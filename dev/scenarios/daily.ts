/** Starting states of Today, Practices and Support. */
import { buildCheckIn, buildPattern } from '../recordBuilders';
import { seedEntitlement, seedRecords, seedSettings } from '../seeding';
import type { Scenario } from './scenario';
import type { CheckIn } from '../../src/types/records';

function createCheckInScenario(overrides: Partial<CheckIn>): Scenario {
  return (services) => seedRecords(services, { checkIns: [buildCheckIn(new Date(), overrides)] });
}

const CUSTOM_PATTERNS = [
  buildPattern(),
  buildPattern({
    id: 'pattern-meeting',
    name: 'Before the Wednesday stand-ups',
    phases: [
      { type: 'inhale', seconds: 3.5 },
      { type: 'inhale2', seconds: 1 },
      { type: 'hold', seconds: 2 },
      { type: 'exhale', seconds: 7.5 },
      { type: 'hold', seconds: 1.5 },
    ],
  }),
];

export const DAILY_SCENARIOS: Record<string, Scenario> = {
  'checked-in': createCheckInScenario({ state: 'mobilized' }),
  'custom-patterns': (services) => seedRecords(services, { patterns: CUSTOM_PATTERNS }),
  'expired-entitlement': (services) =>
    seedEntitlement(services, { expiresAt: new Date(Date.now() - 1000).toISOString() }),
  'support-in-britain': (services) => seedSettings(services, { supportRegion: 'GB' }),
};
