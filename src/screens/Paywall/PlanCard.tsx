/** One plan on sale, as a radio button. */
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { PERIOD_TITLES } from '../../rules/plans';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { Plan } from '../../types/services/account';

interface PlanCardProps {
  plan: Plan;
  savingPercent: number;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanCard({ plan, savingPercent, isSelected, onSelect }: PlanCardProps) {
  const palette = usePalette();
  const { isShort } = useLayout();
  const title = PERIOD_TITLES[plan.period];
  const saving = savingPercent > 0 ? `save ${savingPercent}%` : null;

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={[title, `${plan.formattedPrice} a ${plan.period}`, saving]
        .filter(Boolean)
        .join(', ')}
      onPress={onSelect}
      style={[
        styles.card,
        isShort && styles.shortCard,
        {
          backgroundColor: palette.surface,
          borderColor: isSelected ? palette.primary : palette.divider,
        },
      ]}
    >
      <View style={styles.header}>
        <Text variant="captionStrong">{title}</Text>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'outline'}
        />
      </View>
      <Text variant="heading">{plan.formattedPrice}</Text>
      <View style={styles.terms}>
        <Text variant="small" color="onSurfaceVariant">
          a {plan.period}
        </Text>
        {saving && (
          <Text variant="smallStrong" color="primary">
            {saving}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
  },
  shortCard: { paddingVertical: SPACING.sm },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingBottom: SPACING.xs,
  },
  terms: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
