import type { Scenario } from './scenario';

export const PLAYER_SCENARIOS: Record<string, Scenario> = {
  'reduce-motion': ({ accessibility }) => accessibility.setPreferences({ reducesMotion: true }),
  'screen-reader': ({ accessibility }) => accessibility.setPreferences({ isScreenReaderOn: true }),
  'crashing-settings': ({ appShell }) => {
    Object.defineProperty(appShell, 'version', {
      get() {
        throw new Error('version is unavailable');
      },
    });
  },
  'failing-audio': ({ audio }) => {
    audio.failingOperation = 'openPlayer';
  },
  'unwritable-sessions': ({ keyValue }) => {
    keyValue.rejectsWrite = (key) => key.startsWith('sessions:');
  },
};
