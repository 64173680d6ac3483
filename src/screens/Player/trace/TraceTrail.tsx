/** The fading trail behind the dot, made of short capsules that only move and turn. */
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { getSideLength, getTracePoint, type TraceGeometry } from '../../../rules/session/trace';
import { sampleGradient } from '../../../theme/colorMath';
import { RADIUS } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';

const CAPSULE_COUNT = 24;
const CAPSULE_SPACING = 7;
const TRAIL_WIDTH = 8;

interface TraceTrailProps {
  geometry: TraceGeometry;
  radius: number;
  sidesTravelled: DerivedValue<number>;
}

function Capsule({ index, geometry, radius, sidesTravelled }: TraceTrailProps & { index: number }) {
  const palette = usePalette();
  const sidesBehind = ((index + 1) * CAPSULE_SPACING) / (getSideLength(geometry) * radius);
  const stops = [palette.primary, ...palette.rings.slice(2), palette.surface];

  const placementStyle = useAnimatedStyle(() => {
    const { x, y, angle } = getTracePoint(
      geometry,
      Math.max(0, sidesTravelled.get() - sidesBehind),
    );
    return {
      transform: [
        { translateX: x * radius },
        { translateY: y * radius },
        { rotate: `${angle}rad` },
      ],
    };
  });

  const backgroundColor = sampleGradient(stops, index / CAPSULE_COUNT);
  return <Animated.View style={[styles.capsule, { backgroundColor }, placementStyle]} />;
}

export function TraceTrail(props: TraceTrailProps) {
  return Array.from({ length: CAPSULE_COUNT }, (_, order) => (
    <Capsule key={order} index={CAPSULE_COUNT - 1 - order} {...props} />
  ));
}

const styles = StyleSheet.create({
  capsule: {
    position: 'absolute',
    width: TRAIL_WIDTH,
    height: CAPSULE_SPACING + TRAIL_WIDTH,
    borderRadius: RADIUS.pill,
  },
});
