/** The colours of a text input's caret, selection handles and selected range. */
import { Platform, type TextInputProps } from 'react-native';

import { addOpacity } from '../../theme/colorMath';
import type { Palette } from '../../theme/palettes';

const SELECTION_OPACITY = 0.3;

/** iOS derives all three from one tint. Android draws `selectionColor` unchanged behind the text. */
export function getSelectionColorProps({ primary }: Palette): TextInputProps {
  return Platform.select({
    android: {
      selectionColor: addOpacity(primary, SELECTION_OPACITY),
      cursorColor: primary,
      selectionHandleColor: primary,
    },
    default: { selectionColor: primary },
  });
}
