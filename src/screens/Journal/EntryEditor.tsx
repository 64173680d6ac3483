/** The writing page: type, date, text and microphone. */
import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { DictationDock } from './DictationDock';
import { DictationMessages } from './DictationMessages';
import { EditorMessages } from './EditorMessages';
import { EntryDetails } from './EntryDetails';
import { EntryText } from './EntryText';
import { ENTRY_TYPE_OPTIONS } from './entryTypes';
import { useDictation } from './useDictation';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { Button } from '../../components/ui/Button';
import { ConfirmSheet } from '../../components/ui/ConfirmSheet';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { useAppStore } from '../../hooks/appContext';
import { useLayout } from '../../hooks/useLayout';
import { canSaveText } from '../../rules/journalDrafts';
import type { EntryEditorStore } from '../../stores/journal/entryEditorStore';

interface EntryEditorProps {
  editor: EntryEditorStore;
}

export function EntryEditor({ editor }: EntryEditorProps) {
  const navigation = useNavigation();
  const { isShort, hasLargeText } = useLayout();
  const isKeyboardVisible = useIsKeyboardVisible();
  const showNotice = useAppStore('notices', (state) => state.showNotice);
  const dictation = useDictation(editor);
  const { entry, draft, changeDraft, discardDraft, saveEntry, deleteEntry } = useStore(editor);
  const [openSheet, setOpenSheet] = useState<'delete' | 'discard' | null>(null);
  const isCramped = isShort || hasLargeText;
  // Above the keyboard, a small screen has room for little more than the text.
  const isTextOnly = isCramped && isKeyboardVisible;

  /** With a target, the pop removes this screen even if a session has opened above it. */
  function closeEditor(): void {
    navigation.dispatch({ ...StackActions.pop(), target: navigation.getState()?.key });
  }

  function stopInput(): void {
    dictation.getState().cancel();
    Keyboard.dismiss();
  }

  async function saveAndClose(): Promise<void> {
    stopInput();
    if (!(await saveEntry())) return;
    const isListBelow = navigation.getState()?.routes.some(({ name }) => name === 'Journal');
    if (!isListBelow) showNotice({ message: 'Saved to your journal.', kind: 'info' });
    closeEditor();
  }

  async function deleteAndClose(): Promise<void> {
    setOpenSheet(null);
    if (await deleteEntry()) closeEditor();
  }

  function showSheet(sheet: 'delete' | 'discard'): void {
    stopInput();
    setOpenSheet(sheet);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={entry ? 'Edit entry' : 'New entry'}
          dismissal="close"
          action={
            <Button
              label="Save"
              variant="text"
              disabled={!canSaveText(draft.text)}
              onPress={saveAndClose}
            />
          }
        />
      }
      footer={
        <DictationDock
          dictation={dictation}
          isCompact={isCramped || isKeyboardVisible}
          action={
            isKeyboardVisible ? (
              <IconButton icon="chevron-down" label="Hide keyboard" onPress={Keyboard.dismiss} />
            ) : (
              entry && (
                <IconButton
                  icon="trash-outline"
                  label="Delete entry"
                  onPress={() => showSheet('delete')}
                />
              )
            )
          }
        />
      }
    >
      {!isTextOnly && (
        <>
          <EditorMessages editor={editor} onDiscard={() => showSheet('discard')} />
          <SegmentedControl
            label="Type of entry"
            options={ENTRY_TYPE_OPTIONS}
            value={draft.type}
            onChange={(type) => changeDraft({ type })}
          />
        </>
      )}
      <EntryDetails entry={entry} text={draft.text} />
      <EntryText editor={editor} dictation={dictation} minLineCount={isKeyboardVisible ? 1 : 3} />
      <DictationMessages dictation={dictation} isExplanationHidden={isKeyboardVisible} />
      <ConfirmSheet
        isVisible={openSheet === 'delete'}
        title="Delete this entry?"
        message="It will be removed from your journal for good."
        confirmLabel="Delete"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={deleteAndClose}
        onCancel={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isVisible={openSheet === 'discard'}
        title="Discard this draft?"
        message={entry ? 'The entry goes back to how you saved it.' : 'These words will be gone.'}
        confirmLabel="Discard"
        cancelLabel="Keep it"
        isDestructive
        onConfirm={() => {
          setOpenSheet(null);
          discardDraft();
        }}
        onCancel={() => setOpenSheet(null)}
      />
    </Screen>
  );
}
