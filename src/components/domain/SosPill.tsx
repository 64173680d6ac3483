/** The compact SOS button for headers. */
import { StyleSheet } from 'react-native';

import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme/metrics';
import { ON_SOS, SOS_GRADIENT } from '../../theme/palettes';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

export function SosPill() {
  const { startSos } = useSessionLauncher();
  return (
    <Touchable aria-label="SOS, start breathing now" onPress={startSos} style={styles.pill}>
      <Text variant="captionStrong" maxFontSizeMultiplier={1.3} style={styles.label}>
        SOS
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    backgroundColor: SOS_GRADIENT[0],
  },
  label: { color: ON_SOS },
});
