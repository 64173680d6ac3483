/** The platform's slider in the theme's colours. */
import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { type AdjustableValue, getAdjustableProps } from './adjustableProps';
import { addOpacity } from '../../theme/colorMath';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorToken } from '../../theme/palettes';

interface SliderProps extends AdjustableValue {
  color?: ColorToken;
  onChange(value: number): void;
  /** Called on release, and after each screen-reader adjustment. */
  onCommit?(value: number): void;
}

export function Slider({ color = 'primary', onChange, onCommit, ...props }: SliderProps) {
  const palette = usePalette();

  function commitValue(value: number): void {
    onChange(value);
    onCommit?.(value);
  }

  // The wrapper faces screen readers, because the native slider reports no release for them.
  return (
    <View {...getAdjustableProps(props, commitValue)}>
      <View aria-hidden>
        <NativeSlider
          tapToSeek
          value={props.value}
          minimumValue={props.min}
          maximumValue={props.max}
          step={props.step}
          onValueChange={onChange}
          onSlidingComplete={commitValue}
          minimumTrackTintColor={palette[color]}
          maximumTrackTintColor={addOpacity(palette.outline, 0.45)}
          thumbTintColor={palette[color]}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TARGET_SIZE },
});
