/** Page dots between previous and next buttons, which stand in for a swipe. */
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../components/ui/IconButton';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface PagerControlsProps {
  index: number;
  count: number;
  onSelect(index: number): void;
}

export function PagerControls({ index, count, onSelect }: PagerControlsProps) {
  const palette = usePalette();
  return (
    <View style={styles.controls}>
      <IconButton
        icon="chevron-back"
        label="Previous card"
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <View accessible role="img" aria-label={`Card ${index + 1} of ${count}`} style={styles.dots}>
        {Array.from({ length: count }, (_, dotIndex) => (
          <View
            key={dotIndex}
            style={[
              styles.dot,
              dotIndex === index
                ? { width: SPACING.xxl, backgroundColor: palette.primary }
                : { backgroundColor: palette.outline },
            ]}
          />
        ))}
      </View>
      <IconButton
        icon="chevron-forward"
        label="Next card"
        disabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: SPACING.xs,
  },
  dots: { flexDirection: 'row', gap: SPACING.sm },
  dot: { width: SPACING.sm, height: SPACING.sm, borderRadius: RADIUS.pill },
});
