/** A formatted clock time on a pill. */
import { StyleSheet, View } from 'react-native';

import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Text } from '../ui/Text';

interface TimePillProps {
  text: string;
}

export function TimePill({ text }: TimePillProps) {
  const palette = usePalette();
  return (
    <View style={[styles.pill, { backgroundColor: palette.surfaceVariant }]}>
      <Text variant="captionStrong">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: 68,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.pill,
  },
});
