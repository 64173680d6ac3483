/** The four body states as large cards, two to a row, or one with large text. */
import { StyleSheet, View } from 'react-native';

import { StateGlyph } from '../../components/domain/StateGlyph';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { BODY_STATE_TEXT } from '../../data/bodyStates';
import { useIsTall } from '../../hooks/useIsTall';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { BODY_STATES, type BodyState } from '../../types/records';

interface StateCardsProps {
  label: string;
  value: BodyState | null;
  onChange(state: BodyState): void;
}

export function StateCards({ label, value, onChange }: StateCardsProps) {
  const palette = usePalette();
  const { isShort, hasLargeText } = useLayout();
  const glyphSize = useIsTall() ? 60 : 44;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.grid, isShort && styles.shortGrid]}>
      {BODY_STATES.map((state) => {
        const text = BODY_STATE_TEXT[state];
        const isSelected = state === value;
        return (
          <Card
            key={state}
            role="radio"
            aria-label={`${text.label}. ${text.description}`}
            aria-checked={isSelected}
            onPress={() => onChange(state)}
            style={[
              styles.card,
              isShort && styles.shortCard,
              hasLargeText && styles.wideCard,
              { borderColor: isSelected ? palette[state] : palette.surface },
            ]}
          >
            <View style={styles.glyphs}>
              <StateGlyph state={state} size={isShort ? 32 : glyphSize} isSelected={isSelected} />
              {isSelected && <Icon name="checkmark-circle" color={state} />}
            </View>
            <Text variant={isShort ? 'bodyStrong' : 'heading'}>{text.label}</Text>
            <Text
              variant={isShort ? 'small' : 'caption'}
              color="onSurfaceVariant"
              style={styles.description}
            >
              {text.description}
            </Text>
            <Text variant="overline" color={state}>
              {state}
            </Text>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  shortGrid: { gap: SPACING.sm },
  card: { flexGrow: 1, flexBasis: '40%', gap: SPACING.xs, padding: SPACING.lg, borderWidth: 2 },
  shortCard: { gap: 0, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
  wideCard: { flexBasis: '100%' },
  glyphs: { flexDirection: 'row', justifyContent: 'space-between', marginBottom: SPACING.xs },
  description: { flexGrow: 1 },
});
