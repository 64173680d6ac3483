/** Minus and plus buttons around a value, which a screen reader adjusts by swiping. */
import { StyleSheet, View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';

interface StepperProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Stepper({ label, value, valueText, min, max, step = 1, onChange }: StepperProps) {
  function changeBy(delta: number): void {
    const nextValue = Math.min(max, Math.max(min, value + delta));
    if (nextValue !== value) onChange(nextValue);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => changeBy(-step)}
      />
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={Math.round((max - min) / step)}
        aria-valuenow={Math.round((value - min) / step)}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) =>
          changeBy(nativeEvent.actionName === 'increment' ? step : -step)
        }
        style={styles.value}
      >
        <Text variant="bodyStrong" align="center">
          {valueText}
        </Text>
      </View>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => changeBy(step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { minWidth: 48, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
