/** The large SOS button at the top of Today. */
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { ContourRings } from '../../components/domain/ContourRings';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useLayout } from '../../hooks/useLayout';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { addOpacity } from '../../theme/colorMath';
import { RADIUS, SPACING } from '../../theme/metrics';
import { ON_SOS, PLAYER_PALETTE, SOS_GRADIENT } from '../../theme/palettes';

const RING_COLORS = [ON_SOS, PLAYER_PALETTE.primary, SOS_GRADIENT[0]];

export function SosHero() {
  const { startSos } = useSessionLauncher();
  const { contentWidth, isShort, hasLargeText } = useLayout();
  const ringSize = contentWidth * (isShort ? 0.7 : 0.86);

  return (
    <Touchable
      testID="sos-button"
      onPress={startSos}
      style={[styles.hero, !hasLargeText && styles.heightLimit]}
    >
      <LinearGradient
        colors={SOS_GRADIENT}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={[styles.gradient, isShort && styles.shortGradient]}
      >
        <View style={[styles.rings, { right: -ringSize * (hasLargeText ? 0.6 : 0.34) }]}>
          <ContourRings size={ringSize} ringCount={16} innerRadius={16} colors={RING_COLORS} />
        </View>
        <Text variant={isShort ? 'title' : 'display'} style={styles.text}>
          SOS
        </Text>
        <Text style={[styles.text, !hasLargeText && styles.message]}>
          One tap. We’ll breathe through it together.
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    borderRadius: RADIUS.hero,
    boxShadow: `0 8px 20px ${addOpacity(SOS_GRADIENT[1], 0.22)}`,
  },
  heightLimit: { maxHeight: 260 },
  gradient: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xxl,
    paddingVertical: SPACING.lg,
    borderRadius: RADIUS.hero,
    overflow: 'hidden',
  },
  shortGradient: { paddingHorizontal: SPACING.xl, paddingVertical: SPACING.md },
  rings: { position: 'absolute', top: 0, bottom: 0, justifyContent: 'center' },
  text: { color: ON_SOS },
  message: { maxWidth: 184 },
});
