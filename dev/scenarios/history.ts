import { generateHeavyHistory, generateTypicalHistory } from '../sampleHistory';
import { seedEntitlement, seedRecords, seedSettings } from '../seeding';
import type { Scenario } from './scenario';

export const HISTORY_SCENARIOS: Record<string, Scenario> = {
  'first-day': () => undefined,
  'fresh-install': (services) => seedSettings(services, { disclaimerAccepted: false }),
  premium: (services) => seedEntitlement(services),
  'six-week-history': (services) => seedRecords(services, generateTypicalHistory(new Date(), 42)),
  'ten-year-history': (services) => seedRecords(services, generateHeavyHistory(new Date(), 3650)),
};
