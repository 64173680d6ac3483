/** The breath player, which SOS also uses. */
import { Button } from '../../../components/ui/Button';
import { useLayout } from '../../../hooks/useLayout';
import { useSessionLauncher } from '../../../hooks/useSessionLauncher';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import { PlayerFrame } from '../PlayerFrame';
import { SegmentCaption } from '../SegmentCaption';
import { useOpenSession } from '../sessionHooks';
import { Transport } from '../Transport';
import { useStageSize } from '../useStageSize';
import { BreathRings } from './BreathRings';

export function BreathPlayer() {
  const isSos = useOpenSession(({ request }) => request.origin === 'sos');
  const { switchToGrounding } = useSessionLauncher();
  const { isShort, hasLargeText } = useLayout();
  const groundingLinkHeight = MIN_TARGET_SIZE * (hasLargeText ? 2.5 : 1);
  const stageSize = useStageSize((isShort ? 290 : 350) + (isSos ? groundingLinkHeight : 0));

  return (
    <PlayerFrame
      footer={
        <>
          <Transport />
          {isSos && (
            <Button
              label="Not helping? Try grounding instead"
              variant="text"
              onPress={switchToGrounding}
            />
          )}
        </>
      }
    >
      <BreathRings size={stageSize} />
      <SegmentCaption />
    </PlayerFrame>
  );
}
