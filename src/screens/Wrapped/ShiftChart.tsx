/** A dot for each session that began stressed or drained, filled when it ended better. */
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ChartProps } from './chartProps';
import { ContourLines } from '../../components/domain/ContourRings';
import { usePalette } from '../../theme/PaletteContext';

const STROKE_WIDTH = 1.5;
const MAX_DOT_RADIUS_RATIO = 0.04;
const CONTOUR_SIZE_RATIO = 0.8;
/** The part of the circle that dots may cover; the rest is gaps. */
const DOT_COVERAGE = 0.7;

export function ShiftChart({ wrapped, width, height }: ChartProps) {
  const palette = usePalette();
  const { shiftCount, ratedCount } = wrapped.shifts;
  const size = Math.min(width, height);
  const maxDotRadius = size * MAX_DOT_RADIUS_RATIO;
  const circleRadius = size / 2 - maxDotRadius - STROKE_WIDTH;
  const dotRadius = Math.min(maxDotRadius, (Math.PI * circleRadius * DOT_COVERAGE) / ratedCount);

  return (
    <View style={[styles.chart, { width: size, height: size }]}>
      <ContourLines size={size * CONTOUR_SIZE_RATIO} ringCount={16} seed={3} />
      <Svg width={size} height={size} style={StyleSheet.absoluteFill}>
        {Array.from({ length: ratedCount }, (_, index) => {
          const angle = (2 * Math.PI * index) / ratedCount;
          return (
            <Circle
              key={index}
              cx={size / 2 + circleRadius * Math.sin(angle)}
              cy={size / 2 - circleRadius * Math.cos(angle)}
              r={dotRadius}
              fill={index < shiftCount ? palette.primary : 'none'}
              stroke={index < shiftCount ? palette.primary : palette.outline}
              strokeWidth={STROKE_WIDTH}
            />
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center', alignItems: 'center', justifyContent: 'center' },
});
