/** One cycle of a pattern, drawn as lung volume over time. */
import Svg, { Path } from 'react-native-svg';

import { sumSeconds } from '../../rules/catalog';
import { addVolumeRanges } from '../../rules/lungVolume';
import { usePalette } from '../../theme/PaletteContext';
import type { Phase } from '../../types/records';

interface WaveformProps {
  phases: Phase[];
  width: number;
  height: number;
  strokeWidth?: number;
}

function createWavePath(phases: Phase[], width: number, height: number): string {
  const widthPerSecond = width / sumSeconds(phases);
  const curves = addVolumeRanges(phases).map(({ seconds, startVolume, endVolume }) => {
    const dx = seconds * widthPerSecond;
    const dy = (startVolume - endVolume) * height;
    return `c${dx * 0.45} 0 ${dx * 0.55} ${dy} ${dx} ${dy}`;
  });
  return `M0 ${height}${curves.join('')}`;
}

export function Waveform({ phases, width, height, strokeWidth = 2.4 }: WaveformProps) {
  const palette = usePalette();
  return (
    <Svg
      aria-hidden
      width={width}
      height={height}
      viewBox={`${-strokeWidth} ${-strokeWidth} ${width} ${height}`}
    >
      <Path
        d={createWavePath(phases, width - 2 * strokeWidth, height - 2 * strokeWidth)}
        fill="none"
        stroke={palette.primary}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
