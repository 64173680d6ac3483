/** One day of the heatmap. Its level shows as a colour and as a number of dots. */
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { parseLocalDate } from '../../rules/dates';
import { formatDuration, pluralize } from '../../rules/formatting';
import { getHeatmapLevel, type HeatmapLevel } from '../../rules/presence';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorToken, Palette } from '../../theme/palettes';
import type { DayTotals } from '../../types/records';

const DOT_SIZE = 3;
const DOT_INTERVAL = 5;
const BORDER_WIDTH = 1.5;

interface HeatmapCellProps {
  day: DayTotals;
  isToday: boolean;
  onPress(): void;
}

/** The levels run from light to dark in the light palette, and the other way in the dark one. */
function getContentColor(level: HeatmapLevel, { isDark }: Palette): ColorToken {
  if (level === 0) return 'onSurfaceVariant';
  return level >= (isDark ? 2 : 3) ? 'background' : 'onSurface';
}

function describeActivity({ sessionCount, calmSeconds, checkInCount }: DayTotals): string {
  const parts = [
    sessionCount > 0 &&
      `${sessionCount} ${pluralize(sessionCount, 'session')}, ${formatDuration(calmSeconds)}`,
    checkInCount > 0 && `${checkInCount} ${pluralize(checkInCount, 'check-in')}`,
  ];
  return parts.filter(Boolean).join(', ') || 'a quiet day';
}

export function HeatmapCell({ day, isToday, onPress }: HeatmapCellProps) {
  const palette = usePalette();
  const { formatLongDate } = useFormatters();
  const date = parseLocalDate(day.localDate);
  const level = getHeatmapLevel(day.calmSeconds);
  const color = getContentColor(level, palette);

  return (
    <Touchable
      aria-label={`${formatLongDate(date)}${isToday ? ', today' : ''}: ${describeActivity(day)}`}
      onPress={onPress}
      style={styles.cell}
    >
      {isToday && <View style={[styles.todayRing, { borderColor: palette.onSurface }]} />}
      <View style={[styles.tile, { backgroundColor: palette.heatmap[level] }]}>
        <Text variant="smallStrong" color={color} maxFontSizeMultiplier={1.5}>
          {date.getDate()}
        </Text>
        <Svg aria-hidden width={Math.max(1, level) * DOT_INTERVAL} height={DOT_SIZE}>
          {Array.from({ length: level }, (_, index) => (
            <Circle
              key={index}
              cx={(index + 0.5) * DOT_INTERVAL}
              cy={DOT_SIZE / 2}
              r={DOT_SIZE / 2}
              fill={palette[color]}
            />
          ))}
        </Svg>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The space between tiles is padding, so that every point of the grid presses a day.
  cell: { flex: 1, minHeight: MIN_TARGET_SIZE + 2, padding: 2 * BORDER_WIDTH },
  todayRing: {
    ...StyleSheet.absoluteFill,
    borderWidth: BORDER_WIDTH,
    borderRadius: RADIUS.small + 2 * BORDER_WIDTH,
  },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingVertical: 2,
    borderRadius: RADIUS.small,
  },
});
