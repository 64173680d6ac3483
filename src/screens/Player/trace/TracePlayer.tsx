/** The trace player: a finger follows a dot around a shape, one side per phase. */
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import { useAppStore } from '../../../hooks/appContext';
import { useLayout } from '../../../hooks/useLayout';
import { getTracePoint, TRACE_GEOMETRY } from '../../../rules/session/trace';
import type { TraceShape } from '../../../types/exercise';
import { PlayerFrame } from '../PlayerFrame';
import { SegmentCaption } from '../SegmentCaption';
import { useAnimatedPosition } from '../sessionHooks';
import { Transport } from '../Transport';
import { useStageSize } from '../useStageSize';
import { TraceDot } from './TraceDot';
import { TraceTrack } from './TraceTrack';
import { TraceTrail } from './TraceTrail';
import { type FingerStatus, useFingerTracking } from './useFingerTracking';

/** Holds the dot's halo, and keeps the finger away from Android's back-gesture edges. */
const STAGE_MARGIN = 38;

const FINGER_HINTS: Record<FingerStatus, string> = {
  untouched: 'Rest a finger on the dot',
  following: 'Keep your finger on the dot',
  lost: 'Find the dot',
};

export function TracePlayer({ shape }: { shape: TraceShape }) {
  const { isShort } = useLayout();
  const reducesMotion = useAppStore('device', (state) => state.reducesMotion);
  const stageSize = useStageSize(isShort ? 290 : 350);
  const radius = stageSize / 2 - STAGE_MARGIN;
  const geometry = TRACE_GEOMETRY[shape];

  const { elapsedMs, position } = useAnimatedPosition();
  const sidesTravelled = useDerivedValue(
    () => position.get().segmentIndex + position.get().progress,
  );
  const dotOffset = useDerivedValue(() => {
    const { x, y } = getTracePoint(geometry, sidesTravelled.get());
    return { x: x * radius, y: y * radius };
  });
  const { gesture, fingerStatus } = useFingerTracking(dotOffset, elapsedMs, stageSize);

  return (
    <PlayerFrame footer={<Transport />}>
      <SegmentCaption
        showsCountdown
        hint={FINGER_HINTS[fingerStatus]}
        isHintUrgent={fingerStatus === 'lost'}
      />
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          testID="trace-stage"
          style={[styles.stage, { width: stageSize, height: stageSize }]}
        >
          <TraceTrack geometry={geometry} size={stageSize} radius={radius} position={position} />
          {!reducesMotion && (
            <TraceTrail geometry={geometry} radius={radius} sidesTravelled={sidesTravelled} />
          )}
          <TraceDot offset={dotOffset} position={position} />
        </View>
      </GestureDetector>
    </PlayerFrame>
  );
}

const styles = StyleSheet.create({
  stage: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
