/** The groove that the dot travels in, with contour lines inside it that brighten with the breath. */
import { StyleSheet } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { createSmoothLoop } from '../../../rules/contours';
import { getTracePoint, type TraceGeometry } from '../../../rules/session/trace';
import { sampleGradient } from '../../../theme/colorMath';
import { usePalette } from '../../../theme/PaletteContext';
import type { TimelinePosition } from '../../../types/timeline';

const POINT_COUNT = 72;
const LINE_COUNT = 9;
const GROOVE_WIDTH = 32;

interface TraceTrackProps {
  geometry: TraceGeometry;
  size: number;
  radius: number;
  position: DerivedValue<TimelinePosition>;
}

/** The outline at `scale` about the shape's own centre, in points. */
function createOutline(geometry: TraceGeometry, radius: number, scale: number): string {
  const points = Array.from({ length: POINT_COUNT }, (_, index) => {
    const { x, y } = getTracePoint(geometry, (index / POINT_COUNT) * geometry.sideCount);
    return {
      x: x * scale * radius,
      y: (geometry.centerY + (y - geometry.centerY) * scale) * radius,
    };
  });
  return createSmoothLoop(points);
}

export function TraceTrack({ geometry, size, radius, position }: TraceTrackProps) {
  const palette = usePalette();
  const breathStyle = useAnimatedStyle(() => ({ opacity: 0.3 + 0.7 * position.get().lungVolume }));
  const svgProps = {
    width: size,
    height: size,
    viewBox: `${-size / 2} ${-size / 2} ${size} ${size}`,
  };

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, breathStyle]}>
        <Svg {...svgProps}>
          {Array.from({ length: LINE_COUNT }, (_, index) => {
            const color = sampleGradient(palette.rings, index / (LINE_COUNT - 1));
            return (
              <Path
                key={index}
                d={createOutline(geometry, radius, (index + 1) / (LINE_COUNT + 1.5))}
                fill={color}
                fillOpacity={0.025}
                stroke={color}
                strokeOpacity={0.75}
                strokeWidth={index % 5 === 0 ? 1.7 : 1}
              />
            );
          })}
        </Svg>
      </Animated.View>
      <Svg {...svgProps} style={StyleSheet.absoluteFill}>
        <Path
          d={createOutline(geometry, radius, 1)}
          fill="none"
          stroke={palette.surface}
          strokeWidth={GROOVE_WIDTH}
        />
      </Svg>
    </>
  );
}
