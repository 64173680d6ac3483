/** A decorative picture of the day, midnight to midnight, with the waking hours raised. */
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '../../hooks/useFormatters';
import { getWindowMinutes, MINUTES_PER_DAY, parseClockTime } from '../../rules/wakingWindow';
import { sampleGradient } from '../../theme/colorMath';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { WakingWindow } from '../../types/anchors';
import { Text } from '../ui/Text';

const TICK_MINUTES = 30;
const TICK_START_MINUTES = Array.from(
  { length: MINUTES_PER_DAY / TICK_MINUTES },
  (_, index) => index * TICK_MINUTES,
);
const MIN_TICK_HEIGHT = 6;
const MAX_TICK_HEIGHT = 52;
const AXIS_TIMES = ['00:00', '12:00', '00:00'];
/** Three 12 hour labels must fit on one line. */
const MAX_AXIS_FONT_SCALE = 1.3;

interface WakingWindowBarProps {
  window: WakingWindow;
}

export function WakingWindowBar({ window }: WakingWindowBarProps) {
  const palette = usePalette();
  const { formatClockTime } = useFormatters();
  const startMinute = parseClockTime(window.wakeStart);
  const windowMinutes = getWindowMinutes(window);

  function getTickStyle(tickMinute: number): { height: number; backgroundColor: string } {
    const offset = (tickMinute - startMinute + MINUTES_PER_DAY) % MINUTES_PER_DAY;
    if (offset >= windowMinutes) {
      return { height: MIN_TICK_HEIGHT, backgroundColor: palette.surfaceVariant };
    }
    const elevation = Math.sin(
      (Math.PI * (offset + TICK_MINUTES)) / (windowMinutes + TICK_MINUTES),
    );
    return {
      height: MIN_TICK_HEIGHT + elevation * (MAX_TICK_HEIGHT - MIN_TICK_HEIGHT),
      backgroundColor: sampleGradient(palette.rings, 1 - elevation),
    };
  }

  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.row, styles.ticks]}>
        {TICK_START_MINUTES.map((minute) => (
          <View key={minute} style={[styles.tick, getTickStyle(minute)]} />
        ))}
      </View>
      <View style={styles.row}>
        {AXIS_TIMES.map((clockTime, index) => (
          <Text
            key={index}
            variant="small"
            color="onSurfaceVariant"
            maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
          >
            {formatClockTime(clockTime)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACING.xs, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  ticks: { height: MAX_TICK_HEIGHT, alignItems: 'flex-end' },
  tick: { width: 3, borderRadius: RADIUS.pill },
});
