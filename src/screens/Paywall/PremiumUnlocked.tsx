/** The paywall once premium is active. */
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { ContourRings } from '../../components/domain/ContourRings';
import { EvergreenBackdrop } from '../../components/domain/EvergreenBackdrop';
import { Button } from '../../components/ui/Button';
import { FadeIn } from '../../components/ui/FadeIn';
import { Icon } from '../../components/ui/Icon';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useServices } from '../../hooks/appContext';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';

const MESSAGE = 'Everything is unlocked.';

interface PremiumUnlockedProps {
  planDescription: string;
  onContinue(): void;
}

export function PremiumUnlocked({ planDescription, onContinue }: PremiumUnlockedProps) {
  const { accessibility } = useServices();
  const { isShort, hasLargeText } = useLayout();

  useEffect(() => accessibility.announce(MESSAGE), [accessibility]);

  return (
    <Screen
      backdrop={<EvergreenBackdrop />}
      footer={<Button label="Continue" onPress={onContinue} />}
    >
      <FadeIn style={styles.content}>
        <ContourRings
          size={isShort || hasLargeText ? 220 : 320}
          innerRadius={24}
          seed={3}
          style={styles.rings}
        >
          <Icon name="checkmark" size={32} color="primary" />
        </ContourRings>
        <Text role="heading" variant="title" align="center">
          Underfoot Premium
        </Text>
        <Text align="center">{MESSAGE}</Text>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {planDescription}
        </Text>
      </FadeIn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.sm },
  rings: { marginBottom: SPACING.lg },
});
