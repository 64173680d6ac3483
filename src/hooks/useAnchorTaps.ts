import { useEffect, useEffectEvent } from 'react';

import { useStores } from './appContext';
import { useSessionLauncher } from './useSessionLauncher';

/** Starts the one-minute session when an anchor is tapped. Needs a mounted navigator. */
export function useAnchorTaps(): void {
  const { anchors } = useStores();
  const startAnchorSession = useEffectEvent(useSessionLauncher().startAnchorSession);
  useEffect(() => anchors.getState().subscribeToTaps(() => startAnchorSession()), [anchors]);
}
