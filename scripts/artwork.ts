/** The SVG source of each image in `assets/`. */
import { CONTOUR_RADIUS, createContourRings } from '../src/rules/contours';
import { sampleGradient } from '../src/theme/colorMath';
import { DARK_PALETTE, LIGHT_PALETTE, PLAYER_PALETTE } from '../src/theme/palettes';

/** Lengths are in contour units, in which the outermost ring has `CONTOUR_RADIUS`. */
interface MarkStyle {
  ringCount: number;
  innerRadius: number;
  strokeWidth: number;
  /** Centre to edge. */
  colors: readonly string[];
  fillOpacity: number;
}

interface Artwork {
  fileName: string;
  sizePx: number;
  mark: MarkStyle;
  /** The mark's diameter as a fraction of the image's width. */
  markScale: number;
  background?: { color: string; cornerRadius: string };
}

const SEED = 4;

/** Few, heavy lines stay distinct on a home screen. */
const ICON_MARK: MarkStyle = {
  ringCount: 6,
  innerRadius: 11,
  strokeWidth: 5,
  colors: PLAYER_PALETTE.rings,
  fillOpacity: 0.1,
};
const TINY_MARK: MarkStyle = { ...ICON_MARK, ringCount: 3, innerRadius: 16, strokeWidth: 17 };
const SPLASH_MARK = { ringCount: 11, innerRadius: 8, strokeWidth: 1.7, fillOpacity: 0.04 };
/** Android reads only the alpha channel of these, and applies its own colour. */
const SILHOUETTE = { colors: ['#FFFFFF'], fillOpacity: 0 };
/** A launcher shows 72 of an adaptive icon's 108 dp, and only the central 66 dp are never masked. */
const ADAPTIVE_MARK_SCALE = 0.54;

export const ARTWORKS: Artwork[] = [
  {
    fileName: 'icon.png',
    sizePx: 1024,
    mark: ICON_MARK,
    markScale: 0.82,
    background: { color: PLAYER_PALETTE.background, cornerRadius: '0' },
  },
  { fileName: 'adaptive-icon.png', sizePx: 432, mark: ICON_MARK, markScale: ADAPTIVE_MARK_SCALE },
  {
    fileName: 'monochrome-icon.png',
    sizePx: 432,
    mark: { ...ICON_MARK, ...SILHOUETTE, ringCount: 5, strokeWidth: 7.5 },
    markScale: ADAPTIVE_MARK_SCALE,
  },
  {
    fileName: 'notification-icon.png',
    sizePx: 96,
    mark: { ...TINY_MARK, ...SILHOUETTE },
    markScale: 0.9,
  },
  {
    fileName: 'favicon.png',
    sizePx: 48,
    mark: TINY_MARK,
    markScale: 0.76,
    background: { color: PLAYER_PALETTE.background, cornerRadius: '22%' },
  },
  {
    fileName: 'splash-light.png',
    sizePx: 720,
    mark: { ...SPLASH_MARK, colors: LIGHT_PALETTE.rings },
    markScale: 1,
  },
  {
    fileName: 'splash-dark.png',
    sizePx: 720,
    mark: { ...SPLASH_MARK, colors: DARK_PALETTE.rings },
    markScale: 1,
  },
];

function createMark({ colors, strokeWidth, fillOpacity, ...options }: MarkStyle): string {
  return createContourRings({ ...options, seed: SEED })
    .reverse()
    .map(({ path, position }) => {
      const color = sampleGradient(colors, position);
      return `<path d="${path}" stroke="${color}" stroke-width="${strokeWidth}"
        fill="${color}" fill-opacity="${position === 0 ? 1 : fillOpacity}"/>`;
    })
    .join('');
}

export function createSvg({ sizePx, mark, markScale, background }: Artwork): string {
  const centerPx = sizePx / 2;
  const scale = (centerPx * markScale) / CONTOUR_RADIUS;
  const backdrop = background
    ? `<rect width="100%" height="100%" rx="${background.cornerRadius}" fill="${background.color}"/>`
    : '';
  return `<svg width="${sizePx}" height="${sizePx}">${backdrop}
    <g transform="translate(${centerPx} ${centerPx}) scale(${scale})">${createMark(mark)}</g></svg>`;
}
