/** The most used exercises as bars. */
import { StyleSheet, View } from 'react-native';

import type { ChartProps } from './chartProps';
import { ContourRings } from '../../components/domain/ContourRings';
import { RecordedExerciseIcon } from '../../components/domain/RecordedExerciseIcon';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useIsTall } from '../../hooks/useIsTall';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

export function TopPracticesChart({ wrapped, height }: ChartProps) {
  const palette = usePalette();
  const { isShort, hasLargeText } = useLayout();
  const isCompact = isShort || hasLargeText;
  const hasEmblem = useIsTall() && !hasLargeText;
  const maxCount = Math.max(...wrapped.topPractices.map(({ sessionCount }) => sessionCount));

  return (
    <View style={{ gap: isCompact ? SPACING.sm : SPACING.lg }}>
      {hasEmblem && (
        <ContourRings
          size={height / 2}
          ringCount={12}
          innerRadius={32}
          seed={5}
          style={styles.emblem}
        >
          <Icon name="heart" color="primary" />
        </ContourRings>
      )}
      {wrapped.topPractices.map(({ exerciseId, title, sessionCount }, rank) => (
        <View key={exerciseId} style={styles.row}>
          <RecordedExerciseIcon exerciseId={exerciseId} size={isCompact ? 40 : 52} />
          <View style={styles.details}>
            <View style={styles.labels}>
              <Text variant={isCompact ? 'captionStrong' : 'bodyStrong'} style={styles.title}>
                {title}
              </Text>
              <Text variant={isCompact ? 'captionStrong' : 'heading'}>{sessionCount}</Text>
            </View>
            <View
              style={{
                width: `${(100 * sessionCount) / maxCount}%`,
                height: isCompact ? SPACING.sm : SPACING.md,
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
  emblem: { alignSelf: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  details: { flex: 1, gap: SPACING.xs },
  labels: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  title: { flex: 1 },
});
