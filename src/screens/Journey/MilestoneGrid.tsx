/** The milestones, with progress toward the locked ones. A press shows what unlocks one. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { MilestoneBadge } from './MilestoneBadge';
import { Section } from './Section';
import { Card } from '../../components/ui/Card';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import type { Formatters } from '../../rules/formatting';
import type { Milestone } from '../../rules/milestones';
import { SPACING } from '../../theme/metrics';

interface MilestoneGridProps {
  milestones: Milestone[];
}

function formatStatus({ unlockedAt, value, target }: Milestone, formatters: Formatters): string {
  if (unlockedAt) return `Unlocked ${formatters.formatShortDate(new Date(unlockedAt))}`;
  return `${formatters.formatNumber(value)} of ${formatters.formatNumber(target)}`;
}

function MilestoneDetail({ milestone }: { milestone: Milestone }) {
  const formatters = useFormatters();
  const { title, rule, value, target, unlockedAt } = milestone;
  return (
    <>
      <View style={styles.detail}>
        <MilestoneBadge milestone={milestone} size={168} />
        <Text variant="prose" align="center">
          {rule}
        </Text>
      </View>
      {!unlockedAt && <ProgressBar label={title} progress={value / target} />}
      <Text variant="caption" color="onSurfaceVariant" align="center">
        {formatStatus(milestone, formatters)}
      </Text>
    </>
  );
}

export function MilestoneGrid({ milestones }: MilestoneGridProps) {
  const formatters = useFormatters();
  const { hasLargeText } = useLayout();
  const [selection, setSelection] = useState<{ milestone: Milestone; isVisible: boolean }>();
  const unlockedCount = milestones.filter(({ unlockedAt }) => unlockedAt).length;

  return (
    <Section title="Milestones" detail={`${unlockedCount} of ${milestones.length} unlocked`}>
      <View style={styles.grid}>
        {milestones.map((milestone) => (
          <Card
            key={milestone.id}
            aria-label={`${milestone.title}, ${formatStatus(milestone, formatters)}`}
            onPress={() => setSelection({ milestone, isVisible: true })}
            style={[styles.tile, hasLargeText && styles.wideTile]}
          >
            <MilestoneBadge milestone={milestone} size={84} />
            <Text variant="captionStrong" align="center" style={styles.title}>
              {milestone.title}
            </Text>
            <Text variant="small" color="onSurfaceVariant" align="center">
              {milestone.unlockedAt ? 'Unlocked' : formatStatus(milestone, formatters)}
            </Text>
          </Card>
        ))}
      </View>
      {selection && (
        <Sheet
          isVisible={selection.isVisible}
          title={selection.milestone.title}
          onClose={() => setSelection({ ...selection, isVisible: false })}
        >
          <MilestoneDetail milestone={selection.milestone} />
        </Sheet>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  wideTile: { flexBasis: '100%' },
  title: { paddingTop: SPACING.xs },
  detail: { alignItems: 'center', gap: SPACING.md },
});
