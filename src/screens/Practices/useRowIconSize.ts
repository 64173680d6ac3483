import { useLayout } from '../../hooks/useLayout';

/** Icons shrink where the text of a row needs the width. */
export function useRowIconSize(): number {
  const { isShort, hasLargeText } = useLayout();
  return isShort || hasLargeText ? 40 : 52;
}
