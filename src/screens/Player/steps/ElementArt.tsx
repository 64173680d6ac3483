/** Earth, air, water and fire, each one outline nested into contour lines. */
import Svg, { Path } from 'react-native-svg';

import { sampleGradient } from '../../../theme/colorMath';
import { usePalette } from '../../../theme/PaletteContext';
import type { NaturalElement, Step } from '../../../types/exercise';

const CANVAS_SIZE = 200;
const LINE_COUNT = 16;

/** Each outline is drawn around the origin that its copies shrink toward, at `originY` on the canvas. */
const OUTLINES: Record<NaturalElement, { path: string; originY: number }> = {
  earth: {
    path: 'M-96 4C-78 -14 -66 -62 -46 -62C-36 -62 -34 -54 -28 -58C-14 -68 -6 -122 14 -122C40 -122 56 -34 96 4C60 14 -60 14 -96 4Z',
    originY: 156,
  },
  air: {
    path: 'M-56 40C-104 40 -106 -22 -60 -24C-60 -76 14 -88 30 -40C52 -52 72 -34 68 -16C106 -10 102 40 62 40Z',
    originY: 112,
  },
  water: {
    path: 'M0 -132C16 -92 62 -50 62 -4C62 32 34 56 0 56C-34 56 -62 32 -62 -4C-62 -50 -16 -92 0 -132Z',
    originY: 138,
  },
  fire: {
    path: 'M6 -150C4 -108 66 -84 66 -24C66 14 36 38 0 38C-38 38 -66 12 -66 -22C-66 -50 -52 -66 -44 -86C-36 -76 -32 -70 -27 -68C-32 -104 -16 -132 6 -150Z',
    originY: 156,
  },
};

export function isElement(subject: Step['subject']): subject is NaturalElement {
  return subject in OUTLINES;
}

export function ElementArt({ element, size }: { element: NaturalElement; size: number }) {
  const palette = usePalette();
  const { path, originY } = OUTLINES[element];
  const colors =
    element === 'fire'
      ? palette.rings.slice(0, 2)
      : palette.rings.slice(element === 'earth' ? 0 : 2);

  return (
    <Svg
      width={size}
      height={size}
      viewBox={`${-CANVAS_SIZE / 2} ${-originY} ${CANVAS_SIZE} ${CANVAS_SIZE}`}
    >
      {Array.from({ length: LINE_COUNT }, (_, index) => {
        const scale = 1 - index / LINE_COUNT;
        const color = sampleGradient(colors, scale);
        return (
          <Path
            key={index}
            d={path}
            transform={`scale(${scale})`}
            fill={color}
            fillOpacity={0.03}
            stroke={color}
            strokeOpacity={1 - 0.35 * scale}
            strokeWidth={((index % 5 === 0 ? 1.8 : 1) * CANVAS_SIZE) / size / scale}
            strokeLinejoin="round"
          />
        );
      })}
    </Svg>
  );
}
