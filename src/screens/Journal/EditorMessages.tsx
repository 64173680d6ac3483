/** The most pressing note about the draft: too long, a failed write, or restored. */
import { useStore } from 'zustand';

import { Callout } from '../../components/ui/Callout';
import { useFormatters } from '../../hooks/useFormatters';
import { getEntryLength } from '../../rules/journalDrafts';
import type { EntryEditorStore } from '../../stores/journal/entryEditorStore';
import { MAX_JOURNAL_LENGTH } from '../../types/records';

const FAILURE_MESSAGES = {
  save: 'That couldn’t be saved. Your words are still here, so try again.',
  delete: 'This entry couldn’t be deleted. Try again.',
};

interface EditorMessagesProps {
  editor: EntryEditorStore;
  onDiscard(): void;
}

export function EditorMessages({ editor, onDiscard }: EditorMessagesProps) {
  const { formatNumber } = useFormatters();
  const { draft, failedAction, isDraftRestored } = useStore(editor);

  if (getEntryLength(draft.text) > MAX_JOURNAL_LENGTH) {
    const limit = formatNumber(MAX_JOURNAL_LENGTH);
    return (
      <Callout
        isError
        message={`An entry holds ${limit} characters. Nothing has been cut. Shorten it to save.`}
      />
    );
  }
  if (failedAction) return <Callout isError message={FAILURE_MESSAGES[failedAction]} />;
  if (!isDraftRestored) return null;
  return (
    <Callout
      icon="time-outline"
      message="Here’s the draft you left."
      action={{ label: 'Discard draft', onPress: onDiscard }}
    />
  );
}
