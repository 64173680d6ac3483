import { DRAFT_SLOT } from '../../src/storage/draftRepository';
import { openDatabase, seedSettings } from '../seeding';
import type { Scenario } from './scenario';

export const JOURNAL_SCENARIOS: Record<string, Scenario> = {
  'journal-draft': (services) =>
    openDatabase(services).write(DRAFT_SLOT, [
      {
        id: 'draft-1',
        isNew: true,
        type: 'reflection',
        text: 'Jaw tight all morning. I only noticed when',
        viaVoice: false,
      },
    ]),
  'journal-locked': (services) => {
    services.deviceAuth.result = 'cancelled';
    return seedSettings(services, { journalLock: true });
  },
  'microphone-denied': ({ speech }) => {
    speech.permission = 'denied';
  },
  'server-speech': ({ speech }) => {
    speech.isOnDevice = false;
  },
};
