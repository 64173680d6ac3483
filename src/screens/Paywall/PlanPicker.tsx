/** The plans on sale, or why there are none to show. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { PlanCard } from './PlanCard';
import type { PlansState } from './usePlans';
import { Callout } from '../../components/ui/Callout';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { STORE_ERROR_MESSAGE } from '../../rules/accountMessages';
import { calculateSavingPercent } from '../../rules/plans';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface PlanPickerProps {
  plans: PlansState;
  selectedPlanId: string | undefined;
  onSelect(planId: string): void;
}

export function PlanPicker({ plans, selectedPlanId, onSelect }: PlanPickerProps) {
  const palette = usePalette();
  const { hasLargeText } = useLayout();

  if (plans === 'failed') return <Callout isError message={STORE_ERROR_MESSAGE} />;
  if (plans === 'loading') {
    return (
      <Card style={[styles.status, styles.loading]}>
        <ActivityIndicator aria-hidden color={palette.primary} />
        <Text variant="caption" color="onSurfaceVariant">
          Loading plans…
        </Text>
      </Card>
    );
  }
  if (plans.length === 0) {
    return (
      <Card style={styles.status}>
        <Text variant="bodyStrong">Subscriptions aren’t on sale yet</Text>
        <Text variant="caption" color="onSurfaceVariant">
          If you already have Premium, restore it below.
        </Text>
      </Card>
    );
  }
  return (
    <View role="radiogroup" aria-label="Plan" style={[styles.plans, !hasLargeText && styles.row]}>
      {plans.map((plan) => (
        <View key={plan.id} style={!hasLargeText && styles.column}>
          <PlanCard
            plan={plan}
            savingPercent={calculateSavingPercent(plan, plans)}
            isSelected={plan.id === selectedPlanId}
            onSelect={() => onSelect(plan.id)}
          />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.xs, justifyContent: 'center' },
  loading: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  plans: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
