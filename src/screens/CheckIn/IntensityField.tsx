/** The optional intensity, which is null until the slider is touched and after Clear. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Slider } from '../../components/ui/Slider';
import { Text } from '../../components/ui/Text';
import { MIN_TARGET_SIZE, SPACING } from '../../theme/metrics';
import type { ColorToken } from '../../theme/palettes';
import { MAX_INTENSITY } from '../../types/records';

const LABEL = 'How strong?';

interface IntensityFieldProps {
  value: number | null;
  color: ColorToken;
  onChange(value: number | null): void;
}

export function IntensityField({ value, color, onChange }: IntensityFieldProps) {
  // Clear mounts a new slider, so that the thumb's return to 0 is never reported as a value.
  const [sliderKey, setSliderKey] = useState(0);

  function clearValue(): void {
    setSliderKey(sliderKey + 1);
    onChange(null);
  }

  return (
    <View>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.label}>
          {LABEL}
        </Text>
        {value === null ? (
          <Text variant="caption" color="onSurfaceVariant">
            Optional
          </Text>
        ) : (
          <>
            <Button label="Clear" variant="text" onPress={clearValue} />
            <Text aria-hidden variant="heading" align="right" style={styles.value}>
              {value}
            </Text>
          </>
        )}
      </View>
      <Slider
        key={sliderKey}
        label={LABEL}
        value={value ?? 0}
        valueText={value === null ? 'Not set' : `${value} of ${MAX_INTENSITY}`}
        min={0}
        max={MAX_INTENSITY}
        step={1}
        color={value === null ? 'outline' : color}
        onChange={onChange}
      />
      <View aria-hidden style={styles.scale}>
        <Text variant="small" color="onSurfaceVariant">
          Barely there
        </Text>
        <Text variant="small" color="onSurfaceVariant">
          Very strong
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  label: { flex: 1 },
  value: { minWidth: 28 },
  scale: { flexDirection: 'row', justifyContent: 'space-between' },
});
