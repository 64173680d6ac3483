/** An exercise on a tinted tile: its own waveform for a breath, otherwise a line drawing. */
import Svg, { Circle, Path } from 'react-native-svg';

import { IconTile } from './IconTile';
import { Waveform } from './Waveform';
import { useAppStore } from '../../hooks/appContext';
import { getExercisePhases } from '../../rules/catalog';
import { usePalette } from '../../theme/PaletteContext';
import type { Exercise, ExerciseCategory, TraceShape } from '../../types/exercise';

const GRID_SIZE = 48;
const STROKE_WIDTH = 2;

interface Drawing {
  path: string;
  /** A filled accent, as x, y and radius on the grid. */
  dot?: [number, number, number];
}

const TRACE_DRAWINGS: Record<TraceShape, Drawing> = {
  square: { path: 'M14 14h20v20H14z', dot: [26, 14, 3.4] },
  triangle: { path: 'M24 13l12 21H12z', dot: [18, 23.5, 3.4] },
  circle: { path: 'M13 24a11 11 0 1 0 22 0 11 11 0 1 0-22 0', dot: [31.8, 16.2, 3.4] },
};

const CATEGORY_DRAWINGS: Record<ExerciseCategory, Drawing> = {
  breath: { path: 'M10 31c7 0 7-14 14-14s7 14 14 14' },
  trace: TRACE_DRAWINGS.square,
  bilateral: {
    path: 'M27 24a4.5 4.5 0 1 0 9 0 4.5 4.5 0 1 0-9 0M11 17a9.5 9.5 0 0 0 0 14M37 17a9.5 9.5 0 0 1 0 14',
    dot: [16.5, 24, 5.2],
  },
  pmr: { path: 'M9 24l2.5-7 3.5 14 3.5-14 3.5 12c1.5 4 4-9 8-7s4 4 9 3' },
  bodyscan: {
    path: 'M20.5 13a3.5 3.5 0 1 0 7 0 3.5 3.5 0 1 0-7 0M14 26c3-4 6-5.5 10-5.5s7 1.5 10 5.5M24 21v8l-4.5 9M24 29l4.5 9',
    dot: [24, 24.5, 3.2],
  },
  senses: { path: 'M10 24c7-12 21-12 28 0-7 12-21 12-28 0z', dot: [24, 24, 4.2] },
  elements: {
    path: 'M10 30l8-13 6 9 3-4 6 8M10 36c3-2.5 6-2.5 9.3 0s6.3 2.5 9.4 0 6.3-2.5 9.3 0',
    dot: [33, 15, 3.6],
  },
};

interface ExerciseIconProps {
  exercise: Exercise;
  size: number;
}

export function ExerciseIcon({ exercise, size }: ExerciseIconProps) {
  const palette = usePalette();
  const customPatterns = useAppStore('patterns', (state) => state.patterns);
  const phases = getExercisePhases(exercise, customPatterns);
  const { category, traceShape } = exercise;
  const { path, dot } = traceShape ? TRACE_DRAWINGS[traceShape] : CATEGORY_DRAWINGS[category];

  return (
    <IconTile size={size}>
      {category === 'breath' && phases.length > 0 ? (
        <Waveform
          phases={phases}
          width={size * 0.72}
          height={size * 0.46}
          strokeWidth={(STROKE_WIDTH * size) / GRID_SIZE}
        />
      ) : (
        <Svg width={size} height={size} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
          <Path
            d={path}
            fill="none"
            stroke={palette.primary}
            strokeWidth={STROKE_WIDTH}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {dot && <Circle cx={dot[0]} cy={dot[1]} r={dot[2]} fill={palette.rings[0]} />}
        </Svg>
      )}
    </IconTile>
  );
}
