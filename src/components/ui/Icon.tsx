/** A decorative Ionicon; its control carries the label. */
import Ionicons from '@expo/vector-icons/Ionicons';

import { usePalette } from '../../theme/PaletteContext';
import type { ColorToken } from '../../theme/palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_FILES = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorToken;
}

export function Icon({ name, size = 22, color = 'onSurface' }: IconProps) {
  const palette = usePalette();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
