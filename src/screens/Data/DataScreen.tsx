/** What is stored and where it goes, with export, import and deletion. */
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteSection } from './DeleteSection';
import { RecordCountGrid } from './RecordCountGrid';
import { TransferSection } from './TransferSection';
import { TransferSheet } from './TransferSheet';
import { ContourRings } from '../../components/domain/ContourRings';
import { Callout } from '../../components/ui/Callout';
import { Icon } from '../../components/ui/Icon';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Text } from '../../components/ui/Text';
import { useAppStore } from '../../hooks/appContext';
import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme/metrics';

export function DataScreen() {
  const { isShort, hasLargeText } = useLayout();
  const storedCounts = useAppStore('data', (state) => state.storedCounts);
  const loadCounts = useAppStore('data', (state) => state.loadCounts);
  const dismissTransfer = useAppStore('data', (state) => state.dismissTransfer);

  // Leaving stops a transfer, so that no share sheet opens over another screen.
  useFocusEffect(
    useCallback(() => {
      void loadCounts();
      return dismissTransfer;
    }, [dismissTransfer, loadCounts]),
  );

  return (
    <Screen header={<ScreenHeader title="Your data" />}>
      <View style={styles.intro}>
        <View style={styles.introText}>
          <Text role="heading" variant={isShort ? 'heading' : 'title'}>
            It stays yours.
          </Text>
          <Text variant="caption" color="onSurfaceVariant">
            What you record is kept on this phone. Underfoot never sends it anywhere.
          </Text>
        </View>
        {!hasLargeText && (
          <ContourRings size={isShort ? 88 : 120} ringCount={10} innerRadius={36} seed={5}>
            <Icon name="phone-portrait-outline" size={isShort ? 18 : 24} color="primary" />
          </ContourRings>
        )}
      </View>
      {storedCounts === 'unreadable' ? (
        <Callout
          isError
          message="Some of your data couldn’t be read just now. It is still on your phone."
          action={{ label: 'Try again', onPress: () => void loadCounts() }}
        />
      ) : (
        <RecordCountGrid
          testID="stored-counts"
          counts={storedCounts === 'loading' ? null : storedCounts}
        />
      )}
      <TransferSection />
      <ListGroup title="Beyond this phone">
        <ListRow
          title="Your phone’s backup"
          subtitle="When it is on, your records and journal follow you to a new phone."
          icon="cloud-outline"
        />
        <ListRow
          title="Voice notes"
          subtitle="Your phone turns speech into text, and may send the audio to Apple or Google to do it."
          icon="mic-outline"
        />
        <ListRow
          title="Your account"
          subtitle="If you sign in, we hold your email address and your plan. Neither is in an export."
          icon="person-outline"
        />
      </ListGroup>
      <DeleteSection />
      <TransferSheet />
    </Screen>
  );
}

const styles = StyleSheet.create({
  intro: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  introText: { flex: 1, gap: SPACING.xs },
});
