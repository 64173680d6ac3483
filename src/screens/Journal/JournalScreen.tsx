/** The journal's entries, newest first. */
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { EntryList } from './EntryList';
import { JournalLockGate } from './JournalLockGate';
import { SosPill } from '../../components/domain/SosPill';
import { Button } from '../../components/ui/Button';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { useAppStore, useStores } from '../../hooks/appContext';
import { findDraft } from '../../rules/journalDrafts';
import { NO_FILTER } from '../../stores/journal/entryListStore';

function UnlockedJournal() {
  const navigation = useNavigation();
  const { journal, journalDraft } = useStores();
  const hasNewDraft = useAppStore('journalDraft', ({ drafts }) => findDraft(drafts) !== undefined);

  useEffect(() => {
    const { load, close } = journal.getState().list.getState();
    void journalDraft.getState().load();
    void load(NO_FILTER);
    return close;
  }, [journal, journalDraft]);

  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Journal" action={<SosPill />} />}
      footer={
        <Button
          label={hasNewDraft ? 'Continue draft' : 'New entry'}
          icon={hasNewDraft ? 'create-outline' : 'add'}
          onPress={() => navigation.navigate('JournalEditor')}
        />
      }
    >
      <EntryList />
    </Screen>
  );
}

export function JournalScreen() {
  return (
    <JournalLockGate>
      <UnlockedJournal />
    </JournalLockGate>
  );
}
