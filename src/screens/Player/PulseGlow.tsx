/** The visual pulse: a soft light that swells at each haptic cue, whether or not haptics play. */
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';

import { usePalette } from '../../theme/PaletteContext';
import type { TimelinePosition } from '../../types/timeline';

interface PulseGlowProps {
  size: number;
  position: DerivedValue<TimelinePosition>;
  /** Opacity between cues. */
  restingOpacity?: number;
}

export function PulseGlow({ size, position, restingOpacity = 0.1 }: PulseGlowProps) {
  const palette = usePalette();
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: restingOpacity + (1 - restingOpacity) * position.get().pulse,
  }));
  return (
    <Animated.View testID="visual-pulse" style={[styles.glow, pulseStyle]}>
      <Svg width={size} height={size} viewBox="0 0 2 2">
        <Defs>
          <RadialGradient id="pulse-glow">
            <Stop offset={0.2} stopColor={palette.primary} stopOpacity={0.4} />
            <Stop offset={1} stopColor={palette.primary} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle cx={1} cy={1} r={1} fill="url(#pulse-glow)" />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute' },
});
