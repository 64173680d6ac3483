/** Why dictation is unavailable, and the notice before audio first leaves the phone. */
import { useStore } from 'zustand';

import { Callout } from '../../components/ui/Callout';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { useServices } from '../../hooks/appContext';
import type { DictationStore } from '../../stores/journal/dictationStore';

interface DictationMessagesProps {
  dictation: DictationStore;
  /** Leaves the room to the text while the user types. */
  isExplanationHidden: boolean;
}

export function DictationMessages({ dictation, isExplanationHidden }: DictationMessagesProps) {
  const { links } = useServices();
  const { status, error, acceptNotice, cancel } = useStore(dictation);
  const visibleError = isExplanationHidden ? null : error;

  return (
    <>
      {visibleError === 'unavailable' && (
        <Callout isError message="Voice unavailable, type instead." />
      )}
      {visibleError === 'denied' && (
        <Callout
          message="Voice needs microphone and speech access. You can still type."
          action={{ label: 'Open settings', onPress: () => links.openSystemSettings() }}
        />
      )}
      <ConfirmSheet
        isVisible={status === 'confirming'}
        title="Before you speak"
        message="Your audio may leave this phone: its speech service, such as Apple’s or Google’s, may use its own servers to turn your voice into text. Underfoot keeps only the words."
        confirmLabel="Use voice"
        cancelLabel="Type instead"
        onConfirm={acceptNotice}
        onCancel={cancel}
      />
    </>
  );
}
