/** Opens an entry, a draft or a blank page for editing. */
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { EntryEditor } from './EntryEditor';
import { JournalLockGate } from './JournalLockGate';
import { EmptyState } from '../../components/domain/EmptyState';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useServices, useStores } from '../../hooks/appContext';
import { createEntryEditorStore } from '../../stores/journal/entryEditorStore';
import type { RootScreenProps, RootStackParamList } from '../../types/navigation';

function UnlockedEditor(params: NonNullable<RootStackParamList['JournalEditor']>) {
  const { journal, journalDraft } = useStores();
  const { createId } = useServices();
  const [editor] = useState(() =>
    createEntryEditorStore({ journal, journalDraft, createId }, params),
  );
  const status = useStore(editor, (state) => state.status);
  const { load } = editor.getState();

  useEffect(() => void load(), [load]);

  if (status === 'editing' || status === 'writing') return <EntryEditor editor={editor} />;
  return (
    <Screen header={<ScreenHeader dismissal="close" />}>
      {status === 'unreadable' && (
        <EmptyState
          icon="alert-circle-outline"
          title="This entry couldn’t be opened"
          message="Nothing has been changed."
        >
          <Button label="Try again" variant="secondary" onPress={load} />
        </EmptyState>
      )}
    </Screen>
  );
}

export function JournalEditorScreen({ route: { params } }: RootScreenProps<'JournalEditor'>) {
  return (
    <JournalLockGate>
      <UnlockedEditor key={params?.entryId} {...params} />
    </JournalLockGate>
  );
}
