/** Named starting states for the preview's `?scenario=` parameter. */
import type { FakeServices } from '../fakeServices';
import { seedSettings } from '../seeding';
import { ACCOUNT_SCENARIOS } from './account';
import { ANCHORS_SCENARIOS } from './anchors';
import { DAILY_SCENARIOS } from './daily';
import { DATA_SCENARIOS } from './data';
import { HISTORY_SCENARIOS } from './history';
import { JOURNAL_SCENARIOS } from './journal';
import { JOURNEY_SCENARIOS } from './journey';
import { PLAYER_SCENARIOS } from './player';

const SCENARIOS = {
  ...ACCOUNT_SCENARIOS,
  ...ANCHORS_SCENARIOS,
  ...DAILY_SCENARIOS,
  ...DATA_SCENARIOS,
  ...HISTORY_SCENARIOS,
  ...JOURNAL_SCENARIOS,
  ...JOURNEY_SCENARIOS,
  ...PLAYER_SCENARIOS,
};

/** Accepts the disclaimer, then applies the scenarios in order. */
export async function applyScenarios(services: FakeServices, names: string[]): Promise<void> {
  await seedSettings(services);
  for (const name of names) {
    const scenario = SCENARIOS[name];
    if (!scenario) {
      throw new Error(`scenario must be one of ${Object.keys(SCENARIOS).join(', ')}, got ${name}`);
    }
    await scenario(services);
  }
}
