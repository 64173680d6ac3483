/** Asks before an action that is hard to undo. */
import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { SPACING } from '../../theme/metrics';

interface ConfirmSheetProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy,
  onConfirm,
  onCancel,
}: ConfirmSheetProps) {
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onCancel}>
      <Text color="onSurfaceVariant">{message}</Text>
      <View style={styles.actions}>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'destructive' : 'primary'}
          isBusy={isBusy}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="text" onPress={onCancel} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.xs, paddingTop: SPACING.xs },
});
