/** A clock time in the phone's format, on a pill. */
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { parseClockTime } from '../../rules/wakingWindow';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import { Text } from '../ui/Text';

interface TimePillProps {
  /** `HH:mm` */
  clockTime: string;
}

/** Returns a formatter from `HH:mm` to the phone's 12 or 24 hour format. */
export function useClockTimeFormatter(): (clockTime: string) => string {
  const { formatTime } = useFormatters();
  return (clockTime) => formatTime(new Date(2001, 0, 1, 0, parseClockTime(clockTime)));
}

export function TimePill({ clockTime }: TimePillProps) {
  const palette = usePalette();
  const formatClockTime = useClockTimeFormatter();
  return (
    <View style={[styles.pill, { backgroundColor: palette.surfaceVariant }]}>
      <Text variant="captionStrong">{formatClockTime(clockTime)}</Text>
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
