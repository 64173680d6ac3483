/** The all-time totals, with the streaks unless they are hidden. */
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { pluralize } from '../../rules/formatting';
import type { Streak } from '../../rules/streak';
import type { Totals } from '../../rules/totals';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface TotalProps {
  value: number;
  label: string;
  testID: string;
}

function Total({ value, label, testID }: TotalProps) {
  const text = useFormatters().formatNumber(value);
  return (
    <View accessible role="group" aria-label={`${label}: ${text}`} style={styles.total}>
      <Text variant="heading" testID={testID}>
        {text}
      </Text>
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {label}
      </Text>
    </View>
  );
}

interface TotalsCardProps {
  totals: Totals;
  streak: Streak | null;
}

export function TotalsCard({ totals, streak }: TotalsCardProps) {
  const palette = usePalette();
  const { hasLargeText } = useLayout();
  const { sessionCount, calmMinutes, breaths } = totals;
  const rowStyle = [styles.row, hasLargeText && styles.wrappingRow];
  return (
    <Card style={styles.card}>
      <View style={rowStyle}>
        <Total
          value={sessionCount}
          label={pluralize(sessionCount, 'Session')}
          testID="total-sessions"
        />
        <Total
          value={calmMinutes}
          label={pluralize(calmMinutes, 'Calm minute')}
          testID="total-minutes"
        />
        <Total value={breaths} label={pluralize(breaths, 'Breath')} testID="total-breaths" />
      </View>
      {streak && (
        <>
          <View style={[styles.divider, { backgroundColor: palette.divider }]} />
          <View style={rowStyle}>
            <Total value={streak.current} label="Day streak" testID="current-streak" />
            <Total value={streak.best} label="Best streak" testID="best-streak" />
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: SPACING.sm },
  wrappingRow: { columnGap: SPACING.xxl },
  total: { alignItems: 'center', flexGrow: 1 },
  divider: { height: 1 },
});
