import type { Scenario } from './scenario';

export const PLAYER_SCENARIOS: Record<string, Scenario> = {
  'reduce-motion': ({ accessibility }) => accessibility.setPreferences({ reducesMotion: true }),
  'screen-reader': ({ accessibility }) => accessibility.setPreferences({ isScreenReaderOn: true }),
  'unwritable-sessions': ({ keyValue }) => {
    keyValue.rejectsWrite = (key) => key.startsWith('sessions:');
  },
};
