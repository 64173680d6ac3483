/** A faint screen backdrop: contour lines that spread from the top right corner. */
import { StyleSheet } from 'react-native';

import { ContourRings } from './ContourRings';

export function CornerRings() {
  return <ContourRings size={460} ringCount={14} seed={3} isFilled={false} style={styles.rings} />;
}

const styles = StyleSheet.create({
  rings: { position: 'absolute', top: -220, right: -200, opacity: 0.22 },
});
