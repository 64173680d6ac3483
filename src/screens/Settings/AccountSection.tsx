/** The plan and the account, as a group of Settings. */
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { Callout } from '../../components/ui/Callout';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { useAppStore } from '../../hooks/appContext';
import { useActivePlan } from '../../hooks/useActivePlan';
import { useBillingActions } from '../../hooks/useBillingActions';
import { useSignInGuard } from '../../hooks/useSignInGuard';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';

export function AccountSection() {
  const navigation = useNavigation();
  const palette = usePalette();
  const activePlan = useActivePlan();
  const runSignedIn = useSignInGuard();
  const { status, account, signOut } = useAppStore('account', (state) => state);
  const { pendingAction, outcome, clearOutcome, restorePurchases } = useBillingActions();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'delete' | null>(null);
  const isRestoring = pendingAction === 'restore';

  function showSheet(sheet: 'signOut' | 'delete'): void {
    clearOutcome();
    setOpenSheet(sheet);
  }

  function openSignIn(): void {
    clearOutcome();
    navigation.navigate('SignIn');
  }

  return (
    <View>
      <ListGroup title="Account">
        {activePlan ? (
          <ListRow icon="sparkles" title="Premium" subtitle={activePlan} />
        ) : (
          <ListRow
            icon="sparkles-outline"
            title="Free plan"
            subtitle="See what Premium adds"
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {status !== 'signedIn' && (
          <ListRow
            icon="person-outline"
            title={account ? 'Sign in again' : 'Sign in'}
            subtitle={account ? 'Keeps your plan up to date' : 'Only needed for Premium'}
            onPress={openSignIn}
          />
        )}
        <View>
          <ListRow
            icon="refresh-outline"
            title="Restore purchases"
            aria-busy={isRestoring}
            trailing={
              isRestoring ? <ActivityIndicator aria-hidden color={palette.primary} /> : undefined
            }
            onPress={restorePurchases}
          />
          {outcome && (
            <View style={styles.outcome}>
              <Callout {...outcome} />
            </View>
          )}
        </View>
        {account && (
          <ListRow
            icon="log-out-outline"
            title="Sign out"
            subtitle={account.email}
            onPress={() => showSheet('signOut')}
          />
        )}
        {account && (
          <ListRow
            icon="person-remove-outline"
            title="Delete account"
            isDestructive
            onPress={() => runSignedIn(() => showSheet('delete'))}
          />
        )}
      </ListGroup>
      <ConfirmSheet
        isVisible={openSheet === 'signOut'}
        title="Sign out?"
        message="Your sessions, check-ins and journal stay on this phone. If you have Premium, it returns when you sign in again."
        confirmLabel="Yes, sign out"
        onConfirm={() => {
          setOpenSheet(null);
          void signOut();
        }}
        onCancel={() => setOpenSheet(null)}
      />
      <DeleteAccountSheet isVisible={openSheet === 'delete'} onClose={() => setOpenSheet(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  outcome: { paddingBottom: SPACING.md },
});
