import { useAnchorTaps } from '../hooks/useAnchorTaps';

/** Starts the sessions that are requested from outside the app's screens. */
export function ExternalLaunches() {
  useAnchorTaps();
  return null;
}
