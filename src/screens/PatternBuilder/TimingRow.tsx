/** The stepper of one phase. */
import { StyleSheet, View } from 'react-native';

import { Stepper } from '../../components/ui/Stepper';
import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { TIMING_STEP_SECONDS, type TimingField } from '../../rules/patternTimings';
import { SPACING } from '../../theme/metrics';

interface TimingRowProps {
  field: TimingField;
  seconds: number;
  onChange(seconds: number): void;
}

export function TimingRow({ field: { label, min, max }, seconds, onChange }: TimingRowProps) {
  const { formatNumber } = useFormatters();
  const { hasLargeText } = useLayout();
  return (
    <View style={[styles.field, !hasLargeText && styles.row]}>
      <Text aria-hidden style={styles.label}>
        {label}
      </Text>
      <Stepper
        label={label}
        value={seconds}
        valueText={seconds === 0 ? 'Off' : `${formatNumber(seconds)} s`}
        min={min}
        max={max}
        step={TIMING_STEP_SECONDS}
        onChange={onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs, paddingVertical: 6 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  label: { flexShrink: 1 },
});
