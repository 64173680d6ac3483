import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, SPACING } from '../theme/metrics';

const NARROW_WIDTH = 360;
const SHORT_HEIGHT = 700;
const LARGE_FONT_SCALE = 1.3;

interface Layout {
  gutter: number;
  /** Width between the gutters. */
  contentWidth: number;
  isShort: boolean;
  /** Rows of several labelled items should stack. */
  hasLargeText: boolean;
}

export function useLayout(): Layout {
  const { width, height, fontScale } = useWindowDimensions();
  const gutter = width < NARROW_WIDTH ? SPACING.lg : SPACING.xxl;
  return {
    gutter,
    contentWidth: Math.min(width, MAX_CONTENT_WIDTH) - 2 * gutter,
    isShort: height < SHORT_HEIGHT,
    hasLargeText: fontScale > LARGE_FONT_SCALE,
  };
}
