/** Shows the progress of a phase when Reduce Motion keeps the rings still. */
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '../../../theme/PaletteContext';
import type { TimelinePosition } from '../../../types/timeline';

const AnimatedPath = Animated.createAnimatedComponent(Path);
const CLOCKWISE_CIRCLE = 'M50 4a46 46 0 0 1 0 92a46 46 0 0 1 0 -92';
const CIRCUMFERENCE = 2 * Math.PI * 46;

export function ProgressArc({
  size,
  position,
}: {
  size: number;
  position: DerivedValue<TimelinePosition>;
}) {
  const palette = usePalette();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - position.get().progress),
  }));
  return (
    <Svg testID="progress-arc" width={size} height={size} viewBox="0 0 100 100" style={styles.arc}>
      <AnimatedPath
        d={CLOCKWISE_CIRCLE}
        fill="none"
        stroke={palette.primary}
        strokeWidth={6}
        strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
        animatedProps={arcProps}
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  arc: { position: 'absolute' },
});
