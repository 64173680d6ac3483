/** The mark, the name and the promise. The mark shrinks so that the disclaimer stays in view. */
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ContourRings } from '../../components/domain/ContourRings';
import { FadeIn } from '../../components/ui/FadeIn';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';

const TAGLINE = 'Something to hold on to when your mind won’t slow down.';
const COMPACT_MARK_SIZE = 88;
const MAX_MARK_SIZE = 300;
/** Height of the rest of the screen, including typical safe areas. */
const RESERVED_HEIGHT = 620;

export function OnboardingHero() {
  const { height } = useWindowDimensions();
  const { isShort, hasLargeText } = useLayout();

  if (isShort || hasLargeText) {
    return (
      <FadeIn style={styles.compact}>
        <ContourRings size={COMPACT_MARK_SIZE} ringCount={10} />
        <View style={styles.compactText}>
          <Text role="heading" variant="title">
            Underfoot
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            {TAGLINE}
          </Text>
        </View>
      </FadeIn>
    );
  }
  return (
    <FadeIn style={styles.hero}>
      <ContourRings size={Math.min(MAX_MARK_SIZE, height - RESERVED_HEIGHT)} />
      <Text role="heading" variant="display" align="center">
        Underfoot
      </Text>
      <Text color="onSurfaceVariant" align="center" style={styles.tagline}>
        {TAGLINE}
      </Text>
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xs },
  tagline: { maxWidth: 280 },
  compact: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  compactText: { flex: 1 },
});
