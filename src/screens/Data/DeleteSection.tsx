/** Deletes all data, after a confirmation that says what remains. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useAppStore } from '../../hooks/appContext';
import { SPACING } from '../../theme/metrics';

const FAILURE_MESSAGES = {
  locked: 'Your journal needs unlocking first. Nothing was deleted.',
  failed: 'Your data couldn’t all be deleted. Please try again.',
};

type DeletionStep = 'closed' | 'confirming' | 'deleting' | keyof typeof FAILURE_MESSAGES;

export function DeleteSection() {
  const deleteAllData = useAppStore('data', (state) => state.deleteAllData);
  const isTransferRunning = useAppStore('data', (state) => 'progress' in state.transfer);
  const [step, setStep] = useState<DeletionStep>('closed');

  async function confirmDeletion(): Promise<void> {
    setStep('deleting');
    try {
      if (!(await deleteAllData())) setStep('locked');
    } catch {
      setStep('failed');
    }
  }

  function closeSheet(): void {
    if (step !== 'deleting') setStep('closed');
  }

  return (
    <>
      <ListGroup title="Start again">
        <ListRow
          title="Delete all data"
          subtitle="Clears everything from this phone"
          icon="trash-outline"
          isDestructive
          disabled={isTransferRunning}
          onPress={() => setStep('confirming')}
        />
      </ListGroup>
      <Sheet isVisible={step !== 'closed'} title="Delete all data?" onClose={closeSheet}>
        <Text color="onSurfaceVariant">
          This erases your sessions, check-ins, journal, patterns and settings from this phone,
          cancels your anchors and signs you out. It can’t be undone, so export first if you want a
          copy.
        </Text>
        <Callout message="This doesn’t cancel a subscription or delete your account. To cancel, go to your phone’s app store." />
        {(step === 'locked' || step === 'failed') && (
          <Callout isError message={FAILURE_MESSAGES[step]} />
        )}
        <View style={styles.actions}>
          <Button
            label="Delete everything"
            variant="destructive"
            isBusy={step === 'deleting'}
            onPress={confirmDeletion}
          />
          <Button label="Cancel" variant="text" onPress={closeSheet} />
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs },
});
