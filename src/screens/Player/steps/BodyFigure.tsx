/** A figure drawn in contour lines, with the current region lit. */
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type DerivedValue, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { G, Path } from 'react-native-svg';

import { ContourLines } from '../../../components/domain/ContourRings';
import { useAppStore } from '../../../hooks/appContext';
import { sampleGradient } from '../../../theme/colorMath';
import { usePalette } from '../../../theme/PaletteContext';
import type { BodyRegion } from '../../../types/exercise';
import type { TimelinePosition } from '../../../types/timeline';

/** The drawing is this many units square, with x = 0 on the figure's spine. */
const CANVAS_SIZE = 300;
const LINE_WIDTH = 0.9;
const LINE_SPACING = 4.4;
const LAYER_COUNT = 6;

/** Round-capped strokes whose union is the body. Narrowing them all gives its inner contours. */
const BODY_STROKES = [
  { path: 'M0 27V35', width: 38 },
  { path: 'M0 45V70', width: 16 },
  { path: 'M-22 78Q0 70 22 78', width: 26 },
  { path: 'M0 94V104', width: 58 },
  { path: 'M0 104V138', width: 48 },
  { path: 'M0 146V150', width: 54 },
  { path: 'M-26 79Q-38 96 -43 118M26 79Q38 96 43 118', width: 19 },
  { path: 'M-43 118L-57 154M43 118L57 154', width: 15 },
  { path: 'M-59 159L-62 167M59 159L62 167', width: 17 },
  { path: 'M-14 156L-17 212M14 156L17 212', width: 26 },
  { path: 'M-17 212Q-20 240 -18 274M17 212Q20 240 18 274', width: 19 },
  { path: 'M-18 279L-27 284M18 279L27 284', width: 16 },
];

/** A region with an `x` above 0 is lit on both sides. */
const REGION_LIGHTS: Record<BodyRegion, { x: number; y: number; diameter: number }> = {
  head: { x: 0, y: 22, diameter: 64 },
  face: { x: 0, y: 33, diameter: 68 },
  shoulders: { x: 26, y: 77, diameter: 60 },
  arms: { x: 43, y: 118, diameter: 70 },
  hands: { x: 61, y: 164, diameter: 66 },
  chest: { x: 0, y: 96, diameter: 92 },
  core: { x: 0, y: 128, diameter: 92 },
  hips: { x: 0, y: 156, diameter: 88 },
  legs: { x: 19, y: 216, diameter: 62 },
  feet: { x: 25, y: 279, diameter: 54 },
};

const Silhouette = memo(function Silhouette({ size }: { size: number }) {
  const palette = usePalette();

  function renderLayer(inset: number, color: string) {
    return (
      <G stroke={color} strokeLinecap="round" fill="none">
        {BODY_STROKES.filter(({ width }) => width > 2 * inset + 1).map(({ path, width }) => (
          <Path key={path} d={path} strokeWidth={width - 2 * inset} />
        ))}
      </G>
    );
  }

  return (
    <Svg width={size} height={size} viewBox={`${-CANVAS_SIZE / 2} 0 ${CANVAS_SIZE} ${CANVAS_SIZE}`}>
      {Array.from({ length: LAYER_COUNT }, (_, index) => (
        <G key={index}>
          {renderLayer(
            index * LINE_SPACING,
            sampleGradient([palette.ventral, palette.surface], index === 0 ? 0 : 0.55),
          )}
          {renderLayer(index * LINE_SPACING + LINE_WIDTH, palette.surface)}
        </G>
      ))}
    </Svg>
  );
});

interface BodyFigureProps {
  region: BodyRegion;
  /** The light gathers while a muscle is tense, and otherwise spreads. */
  isTense: boolean;
  size: number;
  position: DerivedValue<TimelinePosition>;
}

export function BodyFigure({ region, isTense, size, position }: BodyFigureProps) {
  const palette = usePalette();
  const reducesMotion = useAppStore('device', (state) => state.reducesMotion);
  const unit = size / CANVAS_SIZE;
  const { x, y, diameter } = REGION_LIGHTS[region];

  const lightStyle = useAnimatedStyle(() => {
    const easedProgress = 1 - (1 - position.get().progress) ** 3;
    const spread = isTense ? 1 - easedProgress : easedProgress;
    return { transform: [{ scale: reducesMotion ? 1 : 0.62 + 0.38 * spread }] };
  });

  return (
    <View style={{ marginVertical: 12 * unit }}>
      <Silhouette size={size} />
      {(x === 0 ? [0] : [-x, x]).map((centerX) => (
        <Animated.View
          key={centerX}
          style={[
            styles.light,
            { left: size / 2 + (centerX - diameter / 2) * unit, top: (y - diameter / 2) * unit },
            lightStyle,
          ]}
        >
          <ContourLines
            size={diameter * unit}
            ringCount={7}
            innerRadius={14}
            colors={palette.rings.slice(0, 2)}
          />
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  light: { position: 'absolute' },
});
