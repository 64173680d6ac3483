import { useEffect } from 'react';

import { useOpenSession } from './sessionHooks';
import { useStores } from '../../hooks/appContext';
import { useSetting } from '../../hooks/useSetting';

/** It follows the first breath, which should have the user's whole attention. */
const NOTICE_START_MS = 10_000;
const NOTICE_END_MS = 18_000;

/** Returns the note that haptics need the screen on, for a few seconds of one session only. */
export function useHapticsNotice(): string | null {
  const { settings } = useStores();
  const [hasHaptics] = useSetting('haptics');
  const [isSeen] = useSetting('hapticsNoticeSeen');
  const isDue = useOpenSession(
    ({ elapsedMs }) => elapsedMs >= NOTICE_START_MS && elapsedMs < NOTICE_END_MS,
  );
  const isVisible = hasHaptics && isDue && !isSeen;

  useEffect(() => {
    if (isVisible)
      return () => void settings.getState().updateSettings({ hapticsNoticeSeen: true });
  }, [isVisible, settings]);

  return isVisible ? 'Keep the screen on to feel the pulses' : null;
}
