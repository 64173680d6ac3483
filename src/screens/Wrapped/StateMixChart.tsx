/** The month's check-ins as a ring, with each state's count. */
import { StyleSheet, View } from 'react-native';

import type { ChartProps } from './chartProps';
import { SegmentedRing } from '../../components/domain/SegmentedRing';
import { StateGlyph } from '../../components/domain/StateGlyph';
import { Text } from '../../components/ui/Text';
import { BODY_STATE_TEXT } from '../../data/bodyStates';
import { useLayout } from '../../hooks/useLayout';
import { pluralize } from '../../rules/formatting';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

/** Holds the count and its label at the largest text size. */
const LARGE_TEXT_RING_SIZE = 200;

export function StateMixChart({ wrapped, height }: ChartProps) {
  const palette = usePalette();
  const { isShort, hasLargeText } = useLayout();
  const totalCount = wrapped.totals.checkInCount;
  const isCompact = isShort && !hasLargeText;
  const size = hasLargeText ? LARGE_TEXT_RING_SIZE : height * 0.72;
  const segments = wrapped.stateMix.map(({ state, checkInCount }) => ({
    fraction: checkInCount / Math.max(1, totalCount),
    color: palette[state],
  }));

  return (
    <View style={[styles.chart, isCompact && styles.compactChart]}>
      <SegmentedRing size={size} thickness={size / 9} segments={segments}>
        <Text variant={isShort ? 'heading' : 'display'}>{totalCount}</Text>
        <Text variant="small" color="onSurfaceVariant">
          {pluralize(totalCount, 'check-in')}
        </Text>
      </SegmentedRing>
      <View style={[styles.legend, isCompact && styles.compactLegend]}>
        {wrapped.stateMix.map(({ state, checkInCount }) => (
          <View key={state} style={[styles.entry, (isShort || hasLargeText) && styles.wideEntry]}>
            <StateGlyph state={state} size={isShort ? 24 : 28} isSelected />
            <Text variant="caption" style={styles.label}>
              {BODY_STATE_TEXT[state].label}
            </Text>
            <Text variant="captionStrong">{checkInCount}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignItems: 'center', gap: SPACING.lg },
  compactChart: { flexDirection: 'row', gap: SPACING.lg },
  legend: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.lg,
    rowGap: SPACING.sm,
  },
  compactLegend: { flexShrink: 1 },
  entry: {
    flexGrow: 1,
    flexBasis: '40%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  wideEntry: { flexBasis: '100%' },
  label: { flexGrow: 1 },
});
