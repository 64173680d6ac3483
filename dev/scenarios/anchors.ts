import { seedSettings } from '../seeding';
import type { Scenario } from './scenario';

export const ANCHORS_SCENARIOS: Record<string, Scenario> = {
  'anchors-on': (services) => {
    services.notifications.permission = 'granted';
    return seedSettings(services, { anchorsOn: true });
  },
  'anchors-six-a-day': (services) => seedSettings(services, { anchorsPerDay: 6 }),
  'notifications-refused': ({ notifications }) => {
    notifications.promptResult = 'blocked';
  },
};
