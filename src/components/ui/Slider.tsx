/** The platform's slider in the theme's colours. */
import NativeSlider from '@react-native-community/slider';
import { StyleSheet } from 'react-native';

import { addOpacity } from '../../theme/colorMath';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorToken } from '../../theme/palettes';

interface SliderProps {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
  color?: ColorToken;
  onChange(value: number): void;
  /** Called on release. */
  onCommit?(value: number): void;
}

export function Slider({
  label,
  value,
  valueText,
  min,
  max,
  step,
  color = 'primary',
  onChange,
  onCommit,
}: SliderProps) {
  const palette = usePalette();
  return (
    <NativeSlider
      role="slider"
      aria-label={label}
      // Native accessibility values are integers, so they count steps.
      aria-valuemin={0}
      aria-valuemax={Math.round((max - min) / step)}
      aria-valuenow={Math.round((value - min) / step)}
      aria-valuetext={valueText}
      tapToSeek
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={onChange}
      onSlidingComplete={onCommit}
      minimumTrackTintColor={palette[color]}
      maximumTrackTintColor={addOpacity(palette.outline, 0.45)}
      thumbTintColor={palette[color]}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE },
});
