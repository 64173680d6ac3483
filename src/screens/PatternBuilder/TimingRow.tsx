/** The stepper of one phase. */
import { StyleSheet, View } from 'react-native';

import { PHASE_COLORS } from './phaseColors';
import { Stepper } from '../../components/ui/Stepper';
import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { TIMING_STEP_SECONDS, type TimingField } from '../../rules/patternTimings';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface TimingRowProps {
  field: TimingField;
  seconds: number;
  onChange(seconds: number): void;
}

export function TimingRow({ field, seconds, onChange }: TimingRowProps) {
  const { label, phaseType, min, max } = field;
  const palette = usePalette();
  const { formatNumber } = useFormatters();
  const { hasLargeText } = useLayout();
  const dotColor = seconds > 0 ? palette[PHASE_COLORS[phaseType]] : palette.surfaceVariant;
  return (
    <View style={[styles.field, !hasLargeText && styles.row]}>
      <View aria-hidden style={styles.legend}>
        <View style={[styles.dot, { backgroundColor: dotColor }]} />
        <Text style={styles.label}>{label}</Text>
      </View>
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
  legend: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
  label: { flexShrink: 1 },
});
