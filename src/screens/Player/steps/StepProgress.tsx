/** One bar per step. The current one fills with its timer. */
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';

import { RADIUS, SPACING } from '../../../theme/metrics';
import { usePalette } from '../../../theme/PaletteContext';
import type { TimelinePosition } from '../../../types/timeline';

interface StepProgressProps {
  stepIndex: number;
  stepCount: number;
  position: DerivedValue<TimelinePosition>;
}

export function StepProgress({ stepIndex, stepCount, position }: StepProgressProps) {
  const palette = usePalette();
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: position.get().progress }] }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Step ${stepIndex + 1} of ${stepCount}`}
      style={styles.bars}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { backgroundColor: index < stepIndex ? palette.primary : palette.surfaceVariant },
          ]}
        >
          {index === stepIndex && (
            <Animated.View style={[styles.fill, { backgroundColor: palette.primary }, fillStyle]} />
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { flexDirection: 'row', gap: SPACING.xs },
  bar: { flex: 1, height: 4, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
