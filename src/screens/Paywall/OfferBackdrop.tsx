/** The evergreen gradient, with rings in the space that the offer leaves free above it. */
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ContourRings } from '../../components/domain/ContourRings';
import { EvergreenBackdrop } from '../../components/domain/EvergreenBackdrop';
import { useLayout } from '../../hooks/useLayout';

/** From the title to the legal links, at the default text size. */
const OFFER_HEIGHT = 630;
const MIN_VISIBLE_HEIGHT = 72;
const MIN_RING_COUNT = 8;

export function OfferBackdrop() {
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { hasLargeText } = useLayout();
  const freeHeight = hasLargeText ? 0 : height - insets.bottom - OFFER_HEIGHT;
  const visibleHeight = Math.max(MIN_VISIBLE_HEIGHT, freeHeight);
  const size = 1.6 * visibleHeight;

  return (
    <>
      <EvergreenBackdrop />
      <ContourRings
        size={size}
        ringCount={Math.max(MIN_RING_COUNT, Math.round(size / 22))}
        seed={3}
        style={[styles.rings, { top: visibleHeight - size, right: -size / 4 }]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  rings: { position: 'absolute', opacity: 0.7 },
});
