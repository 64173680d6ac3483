/** The first launch: one screen with its defaults filled in, so that SOS is two taps away. */
import { StyleSheet, View } from 'react-native';

import { OnboardingHero } from './OnboardingHero';
import { AnchorSwitch } from '../../components/domain/AnchorSwitch';
import { WakingWindowRow } from '../../components/domain/WakingWindowRow';
import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { DISCLAIMER } from '../../data/disclaimer';
import { useLayout } from '../../hooks/useLayout';
import { useSetting } from '../../hooks/useSetting';
import { SPACING } from '../../theme/metrics';
import type { RootScreenProps } from '../../types/navigation';

export function OnboardingScreen({ navigation }: RootScreenProps<'Onboarding'>) {
  const { isShort, hasLargeText } = useLayout();
  const [, setDisclaimerAccepted] = useSetting('disclaimerAccepted');
  // Where the screen may scroll, the disclaimer comes first, so that it shows with its button.
  const isDisclaimerFirst = isShort || hasLargeText;

  const disclaimer = (
    <View style={styles.disclaimer}>
      <Text variant="caption" color="onSurfaceVariant">
        {DISCLAIMER}
      </Text>
      <Button
        variant="text"
        icon="help-buoy-outline"
        label="Get help now"
        onPress={() => navigation.navigate('Support')}
        style={styles.helpButton}
      />
    </View>
  );

  return (
    <Screen
      contentStyle={[styles.content, isShort && styles.shortContent]}
      footer={<Button label="I understand" onPress={() => setDisclaimerAccepted(true)} />}
    >
      <OnboardingHero />
      {isDisclaimerFirst && disclaimer}
      <ListGroup>
        <WakingWindowRow />
        <AnchorSwitch title="Gentle reminders" subtitle="Three a day, at random" />
      </ListGroup>
      {!isDisclaimerFirst && disclaimer}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  shortContent: { gap: SPACING.sm },
  disclaimer: { paddingHorizontal: SPACING.xs },
  helpButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
