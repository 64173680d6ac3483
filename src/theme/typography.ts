/** Fonts and text variants. */
import { Lora_500Medium } from '@expo-google-fonts/lora/500Medium';
import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import type { TextStyle } from 'react-native';

const SERIF = 'Lora_500Medium';
const SANS = 'PlusJakartaSans_400Regular';
const SANS_STRONG = 'PlusJakartaSans_600SemiBold';

export const FONT_FILES = {
  [SERIF]: Lora_500Medium,
  [SANS]: PlusJakartaSans_400Regular,
  [SANS_STRONG]: PlusJakartaSans_600SemiBold,
};

export const TEXT_VARIANTS = {
  numeral: { fontFamily: SERIF, fontSize: 68, lineHeight: 80 },
  display: { fontFamily: SERIF, fontSize: 44, lineHeight: 54 },
  title: { fontFamily: SERIF, fontSize: 32, lineHeight: 40 },
  heading: { fontFamily: SERIF, fontSize: 23, lineHeight: 30 },
  prose: { fontFamily: SERIF, fontSize: 20, lineHeight: 30 },
  button: { fontFamily: SANS_STRONG, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: SANS, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: SANS_STRONG, fontSize: 16, lineHeight: 22 },
  caption: { fontFamily: SANS, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: SANS_STRONG, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: SANS, fontSize: 12, lineHeight: 16 },
  smallStrong: { fontFamily: SANS_STRONG, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: SANS_STRONG,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
