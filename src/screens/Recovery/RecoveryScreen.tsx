/** Shown after a crash. It spells out the sigh, in case the player is what failed. */
import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '../../components/domain/EmptyState';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { useSessionLauncher } from '../../hooks/useSessionLauncher';
import { useSosLink } from '../../hooks/useSosLink';

export function RecoveryScreen({ onRetry }: { onRetry(): void }) {
  const navigation = useNavigation();
  const { startSos } = useSessionLauncher();
  useSosLink(true);
  return (
    <Screen
      footer={
        <>
          <Button label="SOS, breathe with me" variant="destructive" onPress={startSos} />
          <Button label="Try again" variant="text" onPress={onRetry} />
          <Button
            label="Get help now"
            variant="text"
            onPress={() => navigation.navigate('Support')}
          />
        </>
      }
    >
      <EmptyState
        icon="leaf-outline"
        title="Something went wrong on our side"
        message="What you saved is safe. If you need a breath now: in through your nose, one more small sip, then slowly out."
      />
    </Screen>
  );
}
