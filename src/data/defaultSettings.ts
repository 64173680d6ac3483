import type { Settings } from '../types/records';

export const DEFAULT_SETTINGS: Settings = {
  wakeStart: '08:00',
  wakeEnd: '22:00',
  anchorsOn: false,
  anchorsPerDay: 3,
  haptics: true,
  sound: false,
  mixesWithMusic: false,
  spokenPrompts: false,
  appearance: 'system',
  journalLock: false,
  hidesScores: false,
  supportRegion: null,
  disclaimerAccepted: false,
  hapticsNoticeSeen: false,
  voiceNoticeAccepted: false,
};
