/** Each day's calm time as a bar. */
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';

import type { ChartProps } from './chartProps';
import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { formatDuration } from '../../rules/formatting';
import { parseMonth } from '../../rules/wrapped';
import { sampleGradient } from '../../theme/colorMath';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

const LABELS_HEIGHT = 44;
const BAR_WIDTH_RATIO = 0.68;

export function MinutesChart({ wrapped: { days, month }, width, height }: ChartProps) {
  const palette = usePalette();
  const { formatMonthName } = useFormatters();
  const maxSeconds = Math.max(...days.map(({ calmSeconds }) => calmSeconds));
  const plotHeight = height - LABELS_HEIGHT;
  const barWidth = (width / days.length) * BAR_WIDTH_RATIO;
  const barInterval = (width - barWidth) / (days.length - 1);

  return (
    <View style={styles.chart}>
      <Text variant="small" color="onSurfaceVariant">
        Fullest day: {formatDuration(maxSeconds)}
      </Text>
      <Svg width={width} height={plotHeight}>
        {days.map(({ localDate, calmSeconds }, dayIndex) => {
          const fraction = calmSeconds / maxSeconds;
          const barHeight = Math.max(barWidth, fraction * plotHeight);
          return (
            <Rect
              key={localDate}
              x={dayIndex * barInterval}
              y={plotHeight - barHeight}
              width={barWidth}
              height={barHeight}
              rx={barWidth / 2}
              fill={
                fraction > 0 ? sampleGradient(palette.rings, 1 - fraction) : palette.surfaceVariant
              }
            />
          );
        })}
      </Svg>
      <View style={styles.axis}>
        {['1', formatMonthName(parseMonth(month)), days.length].map((label) => (
          <Text key={label} variant="small" color="onSurfaceVariant">
            {label}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACING.xs },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
});
