import { useColorScheme } from 'react-native';

import { useSetting } from './useSetting';
import { DARK_PALETTE, LIGHT_PALETTE, type Palette } from '../theme/palettes';

/** The light or dark palette, by the appearance setting or else the system. */
export function useAppPalette(): Palette {
  const systemScheme = useColorScheme();
  const [appearance] = useSetting('appearance');
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? DARK_PALETTE : LIGHT_PALETTE;
}
