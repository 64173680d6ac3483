/** Confirms and performs the deletion of the account. */
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../hooks/appContext';
import { useRequest } from '../../hooks/useRequest';
import { getAccountErrorMessage } from '../../rules/accountMessages';
import { SPACING } from '../../theme/metrics';

interface DeleteAccountSheetProps {
  isVisible: boolean;
  onClose(): void;
}

export function DeleteAccountSheet({ isVisible, onClose }: DeleteAccountSheetProps) {
  const { account, notices } = useStores();
  const { pendingName, error, clearError, sendRequest } = useRequest<'delete'>();

  function closeSheet(): void {
    clearError();
    onClose();
  }

  function deleteAccount(): void {
    void sendRequest('delete', async () => {
      await account.getState().deleteAccount();
      closeSheet();
      notices.getState().showNotice({ message: 'Your account is deleted.', kind: 'info' });
    });
  }

  return (
    <Sheet isVisible={isVisible} title="Delete your account?" onClose={closeSheet}>
      <Text color="onSurfaceVariant">
        This removes your email and your plan from our server for good. Your sessions, check-ins and
        journal stay on this phone.
      </Text>
      <Text color="onSurfaceVariant">
        It doesn’t cancel a subscription. Cancel that in your app store first.
      </Text>
      {error !== null && <Callout isError message={getAccountErrorMessage(error)} />}
      <View style={styles.actions}>
        <Button
          label="Delete my account"
          variant="destructive"
          isBusy={pendingName !== null}
          onPress={deleteAccount}
        />
        <Button label="Cancel" variant="text" onPress={closeSheet} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs },
});
