/** A soft raised surface, pressable when given `onPress`. */
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Touchable } from './Touchable';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

interface CardProps extends ViewProps {
  onPress?: () => void;
}

export function Card({ onPress, style, ...props }: CardProps) {
  const palette = usePalette();
  const cardStyle = [
    styles.card,
    { backgroundColor: palette.surface, boxShadow: palette.cardShadow },
    style,
  ];
  if (onPress) return <Touchable onPress={onPress} style={cardStyle} {...props} />;
  return <View style={cardStyle} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACING.xl },
});
