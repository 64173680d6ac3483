/** The app's mark: nested contour lines, with optional content at their centre. */
import { memo, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { CONTOUR_RADIUS, type ContourOptions, createContourRings } from '../../rules/contours';
import { sampleGradient } from '../../theme/colorMath';
import { usePalette } from '../../theme/PaletteContext';

const VIEW_BOX = `${-CONTOUR_RADIUS} ${-CONTOUR_RADIUS} ${2 * CONTOUR_RADIUS} ${2 * CONTOUR_RADIUS}`;

interface ContourLinesProps extends Partial<ContourOptions> {
  size: number;
  /** Centre to edge; defaults to the palette's ring colours. */
  colors?: readonly string[];
  /** Tints the area inside each line, which adds up to a glow toward the centre. */
  isFilled?: boolean;
  /** Draws only the rings from this index up to `endIndex`, excluded. */
  startIndex?: number;
  endIndex?: number;
}

export const ContourLines = memo(function ContourLines({
  size,
  ringCount = 20,
  innerRadius = 10,
  seed = 4,
  colors,
  isFilled = true,
  startIndex,
  endIndex,
}: ContourLinesProps) {
  const palette = usePalette();
  const rings = createContourRings({ ringCount, innerRadius, seed }).slice(startIndex, endIndex);
  const unitsPerPoint = (2 * CONTOUR_RADIUS) / size;

  return (
    <Svg aria-hidden width={size} height={size} viewBox={VIEW_BOX}>
      {rings.reverse().map(({ path, position, isHeavy }) => {
        const color = sampleGradient(colors ?? palette.rings, position);
        return (
          <Path
            key={position}
            d={path}
            fill={isFilled ? color : 'none'}
            fillOpacity={0.4 / ringCount + (position === 0 ? 0.08 : 0)}
            stroke={color}
            strokeOpacity={(isHeavy ? 1 : 0.8) * (1 - 0.55 * position)}
            strokeWidth={(isHeavy ? 1.7 : 1) * unitsPerPoint}
          />
        );
      })}
    </Svg>
  );
});

interface ContourRingsProps extends ContourLinesProps {
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function ContourRings({ children, style, ...props }: ContourRingsProps) {
  return (
    <View style={[{ width: props.size, height: props.size }, style]}>
      <ContourLines {...props} />
      {children && <View style={styles.center}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
