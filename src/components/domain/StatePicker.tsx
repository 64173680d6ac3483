/** The four body states in a row. */
import { StyleSheet, View } from 'react-native';

import { StateGlyph } from './StateGlyph';
import { BODY_STATE_TEXT } from '../../data/bodyStates';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';
import { BODY_STATES, type BodyState } from '../../types/records';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface StatePickerProps {
  label: string;
  value: BodyState | null;
  onChange(state: BodyState): void;
}

export function StatePicker({ label, value, onChange }: StatePickerProps) {
  const { contentWidth, hasLargeText } = useLayout();
  const glyphSize = Math.min(62, contentWidth / 5.6);
  return (
    <View role="radiogroup" aria-label={label} style={styles.picker}>
      {BODY_STATES.map((state) => (
        <Touchable
          key={state}
          role="radio"
          aria-checked={state === value}
          onPress={() => onChange(state)}
          style={[styles.option, hasLargeText && styles.wideOption]}
        >
          <StateGlyph state={state} size={glyphSize} isSelected={state === value} />
          <Text
            variant={state === value ? 'smallStrong' : 'small'}
            color={state === value ? 'onSurface' : 'onSurfaceVariant'}
          >
            {BODY_STATE_TEXT[state].label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.md,
  },
  option: { alignItems: 'center', gap: SPACING.xs },
  wideOption: { width: '50%' },
});
