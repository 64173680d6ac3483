/** The target. Its halo is wider than a fingertip, so it stays visible under the finger. */
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '../../../rules/contours';
import { RADIUS } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import type { TimelinePosition } from '../../../types/timeline';
import { PulseGlow } from '../PulseGlow';

const DOT_SIZE = 28;
const HALO_SIZE = 74;
const GLOW_SIZE = 116;

interface TraceDotProps {
  offset: DerivedValue<Point>;
  position: DerivedValue<TimelinePosition>;
}

export function TraceDot({ offset, position }: TraceDotProps) {
  const palette = usePalette();
  const placementStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
  return (
    <Animated.View
      testID="trace-dot"
      style={[styles.halo, { borderColor: palette.primary }, placementStyle]}
    >
      <PulseGlow size={GLOW_SIZE} position={position} restingOpacity={0.55} />
      <View style={[styles.dot, { backgroundColor: palette.onSurface }]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
});
