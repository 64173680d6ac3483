/** A body state drawn as a line in a tinted circle. */
import Svg, { Circle, Path } from 'react-native-svg';

import { usePalette } from '../../theme/PaletteContext';
import type { BodyState } from '../../types/records';

const STATE_PATHS: Record<BodyState, string> = {
  ventral: 'M10 25c5-6 10-6 14-1s9 5 14-1',
  mobilized: 'M10 31c3-7 6-8 9-5s5 2 8-5c3-6 6-8 11-6',
  sympathetic: 'M9 25l4-8 5 15 5-20 5 24 4-18 3 7h4',
  dorsal: 'M10 18c6 0 8 2 10 6s4 6 8 6h10',
};

interface StateGlyphProps {
  state: BodyState;
  size: number;
  isSelected?: boolean;
}

export function StateGlyph({ state, size, isSelected = false }: StateGlyphProps) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Circle cx={24} cy={24} r={24} fill={palette[state]} fillOpacity={isSelected ? 1 : 0.16} />
      <Path
        d={STATE_PATHS[state]}
        fill="none"
        stroke={isSelected ? palette.surface : palette[state]}
        strokeWidth={2.2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
