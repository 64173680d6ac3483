import { sampleGradient } from '../../theme/colorMath';
import {
  DARK_PALETTE,
  LIGHT_PALETTE,
  ON_SOS,
  PLAYER_GRADIENT,
  PLAYER_NIGHT_GRADIENT,
  PLAYER_PALETTE,
  SOS_GRADIENT,
} from '../../theme/palettes';
import { BODY_STATES } from '../../types/records';

/** WCAG 2 relative luminance. */
function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red! + 0.7152 * green! + 0.0722 * blue!;
}

function getLowestContrast(foreground: string, backgrounds: readonly string[]): number {
  const ratios = backgrounds.map((background) => {
    const ratio = (getLuminance(foreground) + 0.05) / (getLuminance(background) + 0.05);
    return Math.max(ratio, 1 / ratio);
  });
  return Math.min(...ratios);
}

/** Composites a colour that may have an alpha channel over `background`. */
function flattenColor(color: string, background: string): string {
  return sampleGradient([background, color], parseInt(color.slice(7) || 'ff', 16) / 255);
}

describe.each([
  { name: 'light', palette: LIGHT_PALETTE, gradient: [] },
  { name: 'dark', palette: DARK_PALETTE, gradient: [] },
  {
    name: 'player',
    palette: PLAYER_PALETTE,
    gradient: [...PLAYER_GRADIENT, ...PLAYER_NIGHT_GRADIENT],
  },
])('the $name palette', ({ palette, gradient }) => {
  const grounds = [palette.background, palette.surface, ...gradient];
  const controlFill = flattenColor(palette.surfaceVariant, palette.background);

  it.each(['onSurface', 'onSurfaceVariant', 'primary', 'error'] as const)(
    'gives %s 4.5:1 on every surface',
    (token) => {
      expect(getLowestContrast(palette[token], [...grounds, controlFill])).toBeGreaterThanOrEqual(
        4.5,
      );
    },
  );

  it.each(BODY_STATES)('gives %s 4.5:1 on the background and on cards', (state) => {
    expect(getLowestContrast(palette[state], grounds)).toBeGreaterThanOrEqual(4.5);
  });

  it('gives button labels 4.5:1', () => {
    expect(
      getLowestContrast(palette.onAction, [palette.action, palette.error]),
    ).toBeGreaterThanOrEqual(4.5);
  });

  it('gives control outlines 3:1', () => {
    expect(getLowestContrast(palette.outline, grounds)).toBeGreaterThanOrEqual(3);
  });
});

it('gives SOS text 4.5:1 across its gradient', () => {
  expect(getLowestContrast(ON_SOS, SOS_GRADIENT)).toBeGreaterThanOrEqual(4.5);
});
