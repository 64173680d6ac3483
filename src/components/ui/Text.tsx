/** Text in one of the theme's variants. */
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { getMaxFontScale } from '../../theme/fontScale';
import { usePalette } from '../../theme/PaletteContext';
import type { ColorToken } from '../../theme/palettes';
import { TEXT_VARIANTS, type TextVariant } from '../../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
}

export function Text({ variant = 'body', color = 'onSurface', align, style, ...props }: TextProps) {
  const palette = usePalette();
  const variantStyle = TEXT_VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variantStyle.fontSize)}
      style={[variantStyle, { color: palette[color], textAlign: align }, style]}
      {...props}
    />
  );
}
