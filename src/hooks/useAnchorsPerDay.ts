import { useAccess } from './useAccess';
import { useSetting } from './useSetting';
import { capAnchorCount } from '../rules/wakingWindow';

/** The anchors-per-day setting after the free tier's cap. */
export function useAnchorsPerDay(): number {
  const [anchorsPerDay] = useSetting('anchorsPerDay');
  const canAccess = useAccess();
  return capAnchorCount(anchorsPerDay, canAccess('extendedAnchors'));
}
