import { getMonth, toLocalDate } from '../../src/rules/dates';
import { getPreviousMonth } from '../../src/rules/wrapped';
import { buildSession } from '../recordBuilders';
import { generateTypicalHistory } from '../sampleHistory';
import { seedRecords, seedSettings } from '../seeding';
import type { Scenario } from './scenario';

function getLastMonth(): string {
  return getPreviousMonth(getMonth(toLocalDate(Date.now())));
}

export const JOURNEY_SCENARIOS: Record<string, Scenario> = {
  'first-week': (services) => seedRecords(services, generateTypicalHistory(new Date(), 4)),
  'hidden-scores': (services) => seedSettings(services, { hidesScores: true }),
  /** The least that earns a wrapped: no check-in, no streak, and a pattern since deleted. */
  'sparse-month': (services) =>
    seedRecords(services, {
      sessions: ['03', '12', '25'].map((day) =>
        buildSession(new Date(`${getLastMonth()}-${day}T09:00`), {
          exerciseId: 'deleted-pattern',
          exerciseTitle: 'Wind-down before Monday starts',
        }),
      ),
    }),
  'unreadable-month': ({ keyValue }) => {
    keyValue.rejectsRead = (key) => key === `sessions:${getLastMonth()}`;
  },
};
