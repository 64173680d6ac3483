/** The four kinds of record with their counts. */
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Icon, type IconName } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { pluralize } from '../../rules/formatting';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { RecordCounts } from '../../types/dataTransfer';

const ICON_TILE_SIZE = 40;
/** Below this width, an icon leaves too little room for "journal entries". */
const MIN_WIDTH_WITH_ICONS = 360;

const KINDS: { field: keyof RecordCounts; icon: IconName; noun: string; plural?: string }[] = [
  { field: 'sessionCount', icon: 'leaf-outline', noun: 'session' },
  { field: 'checkInCount', icon: 'pulse-outline', noun: 'check-in' },
  { field: 'entryCount', icon: 'book-outline', noun: 'journal entry', plural: 'journal entries' },
  { field: 'patternCount', icon: 'options-outline', noun: 'own pattern' },
];

interface RecordCountGridProps {
  /** Null while the counts load. */
  counts: RecordCounts | null;
  testID: string;
}

export function RecordCountGrid({ counts, testID }: RecordCountGridProps) {
  const palette = usePalette();
  const { formatNumber } = useFormatters();
  const { contentWidth, hasLargeText } = useLayout();
  const hasIcons = hasLargeText || contentWidth >= MIN_WIDTH_WITH_ICONS;

  return (
    <Card testID={testID} style={styles.grid}>
      {KINDS.map(({ field, icon, noun, plural }) => (
        <View accessible key={field} style={[styles.cell, hasLargeText && styles.fullWidth]}>
          {hasIcons && (
            <View style={[styles.iconTile, { backgroundColor: palette.background }]}>
              <Icon name={icon} size={20} color="primary" />
            </View>
          )}
          <View style={styles.text}>
            <Text variant="heading">{counts ? formatNumber(counts[field]) : '…'}</Text>
            <Text variant="caption" color="onSurfaceVariant">
              {pluralize(counts?.[field] ?? 0, noun, plural)}
            </Text>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.lg },
  cell: { width: '50%', flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  fullWidth: { width: '100%' },
  iconTile: {
    width: ICON_TILE_SIZE,
    height: ICON_TILE_SIZE,
    borderRadius: RADIUS.small,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
