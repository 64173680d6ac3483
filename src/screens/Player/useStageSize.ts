import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '../../hooks/useLayout';

const MIN_STAGE_SIZE = 170;
const LARGE_TEXT_ALLOWANCE = 130;

/** The side of the largest square guide that fits beside `reservedHeight` of text and controls. */
export function useStageSize(reservedHeight: number): number {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { contentWidth, hasLargeText } = useLayout();
  const allowance = hasLargeText ? LARGE_TEXT_ALLOWANCE : 0;
  const availableHeight = height - insets.top - insets.bottom - reservedHeight - allowance;
  return Math.floor(Math.min(contentWidth, Math.max(MIN_STAGE_SIZE, availableHeight)));
}
