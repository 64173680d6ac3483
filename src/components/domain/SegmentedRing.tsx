/** A ring of coloured arcs that run clockwise from the top, with content at its centre. */
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { usePalette } from '../../theme/PaletteContext';

const GAP_LENGTH = 3;

interface SegmentedRingProps {
  size: number;
  thickness: number;
  /** Fractions of the full ring, which add up to at most 1. */
  segments: { fraction: number; color: string }[];
  children?: ReactNode;
}

export function SegmentedRing({ size, thickness, segments, children }: SegmentedRingProps) {
  const palette = usePalette();
  const center = size / 2;
  const radius = center - thickness / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: center, cy: center, r: radius, fill: 'none', strokeWidth: thickness };
  const arcs = segments.filter(({ fraction }) => fraction > 0);

  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        <Circle {...circle} stroke={palette.surfaceVariant} />
        {arcs.map(({ fraction, color }, index) => {
          const startFraction = arcs.slice(0, index).reduce((sum, arc) => sum + arc.fraction, 0);
          const length = fraction * circumference;
          const gapLength = arcs.length > 1 ? Math.min(GAP_LENGTH, length / 2) : 0;
          return (
            <Circle
              key={color}
              {...circle}
              stroke={color}
              strokeDasharray={[length - gapLength, circumference]}
              transform={`rotate(${360 * startFraction - 90} ${center} ${center})`}
            />
          );
        })}
      </Svg>
      <View style={styles.center}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
