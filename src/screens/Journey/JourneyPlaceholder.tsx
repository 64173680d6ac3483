/** The outline of Journey's first cards, shown while their figures are read. */
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

export function JourneyPlaceholder() {
  const palette = usePalette();
  const cardStyle = [styles.card, { backgroundColor: palette.surface }];
  return (
    <View style={styles.cards}>
      <View style={cardStyle} />
      <View style={[cardStyle, styles.tallCard]}>
        <ActivityIndicator aria-label="Loading your journey" color={palette.primary} />
      </View>
      <View style={cardStyle} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.lg },
  card: { height: 152, borderRadius: RADIUS.card, justifyContent: 'center' },
  tallCard: { height: 272 },
});
