import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const TALL_HEIGHT = 800;

/** True on the largest phones, which have height to spare between their safe areas. */
export function useIsTall(): boolean {
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  return height - top - bottom >= TALL_HEIGHT;
}
