/** The most used exercises as bars. */
import { StyleSheet, View } from 'react-native';

import type { ChartProps } from './chartProps';
import { RecordedExerciseIcon } from '../../components/domain/RecordedExerciseIcon';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

export function TopPracticesChart({ wrapped }: ChartProps) {
  const palette = usePalette();
  const { isShort } = useLayout();
  const maxCount = Math.max(...wrapped.topPractices.map(({ sessionCount }) => sessionCount));

  return (
    <View style={{ gap: isShort ? SPACING.sm : SPACING.xxxl }}>
      {wrapped.topPractices.map(({ exerciseId, title, sessionCount }, rank) => (
        <View key={exerciseId} style={styles.row}>
          <RecordedExerciseIcon exerciseId={exerciseId} size={isShort ? 40 : 64} />
          <View style={styles.details}>
            <View style={styles.labels}>
              <Text variant={isShort ? 'captionStrong' : 'bodyStrong'} style={styles.title}>
                {title}
              </Text>
              <Text variant={isShort ? 'captionStrong' : 'heading'}>{sessionCount}</Text>
            </View>
            <View
              style={{
                width: `${(100 * sessionCount) / maxCount}%`,
                height: isShort ? SPACING.sm : SPACING.lg,
                borderRadius: RADIUS.pill,
                backgroundColor: palette.rings[rank],
              }}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  title: { flex: 1 },
});
