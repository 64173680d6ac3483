/** Spacing on a 4 pt grid, corner radii and control sizes. */

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;
export const RADIUS = { small: 12, medium: 16, card: 24, hero: 30, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
export const BUTTON_HEIGHT = 56;
export const MAX_CONTENT_WIDTH = 560;
export const FADE_DURATION_MS = 300;
