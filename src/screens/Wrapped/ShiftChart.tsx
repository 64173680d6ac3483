/** A dot for each session that began stressed or drained, filled when it ended better. */
import { StyleSheet } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import type { ChartProps } from './chartProps';
import { ContourRings } from '../../components/domain/ContourRings';
import { usePalette } from '../../theme/PaletteContext';

/** Turning by this angle from one dot to the next fills a disc evenly. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));
/** Fewer dots keep this count's size and spacing. */
const MIN_LAYOUT_COUNT = 12;
const DISC_SIZE_RATIO = 0.64;
const DOT_RADIUS_RATIO = 0.52;

export function ShiftChart({ wrapped, width, height }: ChartProps) {
  const palette = usePalette();
  const { shiftCount, ratedCount } = wrapped.shifts;
  const size = Math.min(width, height);
  const spacing = (size * DISC_SIZE_RATIO) / 2 / Math.sqrt(Math.max(MIN_LAYOUT_COUNT, ratedCount));

  return (
    <ContourRings size={size} ringCount={16} seed={3} style={styles.rings}>
      <Svg width={size} height={size}>
        {Array.from({ length: ratedCount }, (_, index) => {
          const distance = spacing * Math.sqrt(index + 0.5);
          return (
            <Circle
              key={index}
              cx={size / 2 + distance * Math.cos(index * GOLDEN_ANGLE)}
              cy={size / 2 + distance * Math.sin(index * GOLDEN_ANGLE)}
              r={spacing * DOT_RADIUS_RATIO}
              fill={index < shiftCount ? palette.primary : palette.background}
              stroke={palette.primary}
              strokeWidth={1.5}
            />
          );
        })}
      </Svg>
    </ContourRings>
  );
}

const styles = StyleSheet.create({
  rings: { alignSelf: 'center' },
});
