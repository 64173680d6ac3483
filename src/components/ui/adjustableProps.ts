/** Makes a view a numeric control that a screen reader adjusts by swiping. */
import type { ViewProps } from 'react-native';

export interface AdjustableValue {
  label: string;
  value: number;
  valueText: string;
  min: number;
  max: number;
  step: number;
}

export function getAdjustableProps(
  { label, value, valueText, min, max, step }: AdjustableValue,
  onChange: (value: number) => void,
): ViewProps {
  return {
    accessible: true,
    // iOS gives `role="slider"` no adjustable trait, so VoiceOver could not change the value.
    accessibilityRole: 'adjustable',
    'aria-label': label,
    // Native accessibility values are integers, so they count steps.
    'aria-valuemin': 0,
    'aria-valuemax': Math.round((max - min) / step),
    'aria-valuenow': Math.round((value - min) / step),
    'aria-valuetext': valueText,
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction({ nativeEvent }) {
      const delta = nativeEvent.actionName === 'increment' ? step : -step;
      onChange(Math.min(max, Math.max(min, value + delta)));
    },
  };
}
