/** Minus and plus buttons around a value. */
import { StyleSheet, View } from 'react-native';

import { type AdjustableValue, getAdjustableProps } from './adjustableProps';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';

interface StepperProps extends Omit<AdjustableValue, 'step'> {
  step?: number;
  onChange(value: number): void;
}

export function Stepper({ step = 1, onChange, ...props }: StepperProps) {
  const { label, value, valueText, min, max } = props;
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => onChange(value - step)}
      />
      <View {...getAdjustableProps({ ...props, step }, onChange)} style={styles.value}>
        <Text variant="bodyStrong" align="center">
          {valueText}
        </Text>
      </View>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => onChange(value + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  value: { minWidth: 48, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
});
