/** The session's time and breaths. */
import { StyleSheet, View } from 'react-native';

import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { pluralize } from '../../../rules/formatting';
import { SPACING } from '../../../theme/metrics';

interface SummaryStatsProps {
  calmSeconds: number;
  /** Null for exercises that count no breaths. */
  breaths: number | null;
}

function StatCard({ count, noun, testID }: { count: number; noun: string; testID: string }) {
  return (
    <Card accessible style={styles.card}>
      <Text testID={testID} variant="title">
        {count}
      </Text>
      <Text variant="caption" color="onSurfaceVariant">
        {pluralize(count, noun)}
      </Text>
    </Card>
  );
}

export function SummaryStats({ calmSeconds, breaths }: SummaryStatsProps) {
  return (
    <View style={styles.stats}>
      {calmSeconds < 60 ? (
        <StatCard testID="summary-seconds" count={calmSeconds} noun="second" />
      ) : (
        <StatCard testID="summary-minutes" count={Math.round(calmSeconds / 60)} noun="minute" />
      )}
      {breaths !== null && <StatCard testID="summary-breaths" count={breaths} noun="breath" />}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: 'row', gap: SPACING.md },
  card: { flex: 1, alignItems: 'center', padding: SPACING.md },
});
