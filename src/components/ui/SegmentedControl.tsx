/** A single choice among a few short options. */
import { StyleSheet, View } from 'react-native';

import { Text } from './Text';
import { Touchable } from './Touchable';
import { useLayout } from '../../hooks/useLayout';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; disabled?: boolean }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const palette = usePalette();
  const { hasLargeText } = useLayout();
  const selectedFill = palette.isDark ? palette.action : palette.surface;
  const selectedText = palette.isDark ? 'onAction' : 'onSurface';

  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: palette.surfaceVariant }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isSelected && { backgroundColor: selectedFill, boxShadow: palette.cardShadow },
            ]}
          >
            <Text
              variant={hasLargeText ? 'smallStrong' : 'captionStrong'}
              color={isSelected ? selectedText : 'onSurfaceVariant'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', padding: SPACING.xs, borderRadius: 26 },
  segment: {
    flexGrow: 1,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
  },
});
