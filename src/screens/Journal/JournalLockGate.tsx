/** Mounts its children only while the journal is unlocked, and hides them from the app switcher. */
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { ContourRings } from '../../components/domain/ContourRings';
import { EmptyState } from '../../components/domain/EmptyState';
import { SosPill } from '../../components/domain/SosPill';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppStore, useStores } from '../../hooks/appContext';
import { selectIsLockEnabled } from '../../stores/journal/journalLockStore';
import { usePalette } from '../../theme/PaletteContext';

interface JournalLockGateProps {
  children: ReactNode;
}

export function JournalLockGate({ children }: JournalLockGateProps) {
  const { journalLock } = useStores();
  const isLockEnabled = useAppStore('settings', selectIsLockEnabled);
  const isUnlocked = useAppStore('journalLock', (state) => state.isUnlocked);
  const { protectScreen, requestUnlock } = journalLock.getState();

  useEffect(() => {
    if (isLockEnabled) return protectScreen();
  }, [isLockEnabled, protectScreen]);

  // Only opening the screen prompts. A prompt on returning to the app would cover SOS.
  useEffect(() => {
    if (!journalLock.getState().isUnlocked) void requestUnlock();
  }, [journalLock, requestUnlock]);

  if (isLockEnabled && !isUnlocked) {
    return (
      <Screen
        header={<ScreenHeader action={<SosPill />} />}
        footer={<Button label="Unlock" icon="lock-open-outline" onPress={requestUnlock} />}
      >
        <EmptyState
          icon="lock-closed-outline"
          title="Your journal is locked"
          message="Open it with your face, fingerprint or passcode."
        />
      </Screen>
    );
  }
  return (
    <>
      {children}
      {isLockEnabled && <InactiveCover />}
    </>
  );
}

/** iOS shows the live screen in the app switcher, and its blur takes a moment to fade in. */
function InactiveCover() {
  const palette = usePalette();
  const isActive = useAppStore('device', ({ appStatus }) => appStatus === 'active');
  if (isActive) return null;
  return (
    <View testID="journal-cover" style={[styles.cover, { backgroundColor: palette.background }]}>
      <ContourRings size={200} />
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
});
