/** Every preference, with the ways to the account, the user's data and support. */
import { StyleSheet, View } from 'react-native';

import { AccountSection } from './AccountSection';
import { AnchorSection } from './AnchorSection';
import { DisplaySection } from './DisplaySection';
import { JournalLockRow } from './JournalLockRow';
import { SessionSection } from './SessionSection';
import { ContourRings } from '../../components/domain/ContourRings';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { DISCLAIMER } from '../../data/disclaimer';
import { useServices } from '../../hooks/appContext';
import { SPACING } from '../../theme/metrics';
import type { RootScreenProps } from '../../types/navigation';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { appShell } = useServices();
  return (
    <Screen header={<ScreenHeader title="Settings" />}>
      <AnchorSection />
      <SessionSection />
      <DisplaySection />
      <ListGroup
        title="Privacy"
        footnote="Your records are on this phone and in its own backup, so a new phone keeps your journal. You can export, import or delete them."
      >
        <JournalLockRow />
        <ListRow
          icon="folder-outline"
          title="Your data"
          onPress={() => navigation.navigate('Data')}
        />
      </ListGroup>
      <AccountSection />
      <ListGroup title="Help" footnote="Crisis lines and emergency numbers.">
        <ListRow
          icon="help-buoy-outline"
          title="Support"
          onPress={() => navigation.navigate('Support')}
        />
      </ListGroup>
      <View style={styles.about}>
        <ContourRings size={64} ringCount={7} />
        <Text variant="captionStrong" align="center">
          Underfoot {appShell.version}
        </Text>
        <Text variant="caption" color="onSurfaceVariant" align="center">
          {DISCLAIMER}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  about: { alignItems: 'center', gap: SPACING.sm, paddingTop: SPACING.lg },
});
