/** The bilateral player: two pads that light in turn, and a slow breath after each set. */
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/ui/Text';
import { useLayout } from '../../../hooks/useLayout';
import { TAPS_PER_SET } from '../../../rules/session/timeline';
import { SPACING } from '../../../theme/metrics';
import { PlayerFrame } from '../PlayerFrame';
import { SegmentCaption } from '../SegmentCaption';
import { useAnimatedPosition, useCurrentSegment } from '../sessionHooks';
import { Transport } from '../Transport';
import { useStageSize } from '../useStageSize';
import { RateSlider } from './RateSlider';
import { TapPad } from './TapPad';

function SetProgress() {
  const segment = useCurrentSegment();
  return (
    <Text variant="caption" color="onSurfaceVariant" align="center">
      {segment.kind === 'tap'
        ? `${segment.tapIndex + 1} of ${TAPS_PER_SET} taps, then one slow breath`
        : 'One slow breath'}
    </Text>
  );
}

export function BilateralPlayer() {
  const { position } = useAnimatedPosition();
  const { isShort, hasLargeText } = useLayout();
  const padHeight =
    Math.min(300, useStageSize(isShort ? 330 : 470)) * (isShort || hasLargeText ? 0.62 : 1);

  return (
    <PlayerFrame
      footer={
        <>
          <Transport showsCycles={false} />
          <Text variant="small" color="onSurfaceVariant" align="center">
            A self-help tool, not therapy.
          </Text>
        </>
      }
    >
      <SegmentCaption showsCountdown />
      <View style={styles.stage}>
        <View style={styles.pads}>
          <TapPad side="left" height={padHeight} position={position} />
          <TapPad side="right" height={padHeight} position={position} />
        </View>
        <SetProgress />
      </View>
      <RateSlider />
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  stage: { gap: SPACING.sm },
  pads: { flexDirection: 'row', gap: SPACING.md },
});
