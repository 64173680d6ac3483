/** The virtualized list: filters and the unsaved draft, then the entries under month headings. */
import { ActivityIndicator, FlatList, StyleSheet, View } from 'react-native';

import { EntryCard } from './EntryCard';
import { EntryFilters } from './EntryFilters';
import { EntryListPlaceholder } from './EntryListPlaceholder';
import { useEntryList } from './useEntryList';
import { Callout } from '../../components/ui/Callout';
import { Text } from '../../components/ui/Text';
import { useAppStore } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import { useLayout } from '../../hooks/useLayout';
import { getMonth, parseLocalDate } from '../../rules/dates';
import { findDraft } from '../../rules/journalDrafts';
import { SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { JournalEntry } from '../../types/records';

function MonthHeading({ localDate }: Pick<JournalEntry, 'localDate'>) {
  const { formatMonthName } = useFormatters();
  const date = parseLocalDate(localDate);
  return (
    <Text role="heading" variant="heading" style={styles.month}>
      {formatMonthName(date)}{' '}
      <Text variant="heading" color="onSurfaceVariant">
        {date.getFullYear()}
      </Text>
    </Text>
  );
}

/** Subscribes by itself, so that typing in the editor above does not render the whole list. */
function NewDraftCard() {
  const draft = useAppStore('journalDraft', ({ drafts }) => findDraft(drafts));
  return draft && <EntryCard entry={draft} query="" />;
}

export function EntryList() {
  const palette = usePalette();
  const { gutter } = useLayout();
  const { status, entries, filter, totalCount, hasUnreadableEntries, load, loadNextPage } =
    useEntryList();
  const isFiltered = filter.query !== '' || filter.type !== 'all';

  function renderEntry({ item: entry, index }: { item: JournalEntry; index: number }) {
    const isFirstOfMonth =
      getMonth(entry.localDate) !== getMonth(entries[index - 1]?.localDate ?? '');
    return (
      <View style={styles.item}>
        {isFirstOfMonth && <MonthHeading localDate={entry.localDate} />}
        <EntryCard entry={entry} query={filter.query} />
      </View>
    );
  }

  return (
    <FlatList
      testID="journal-list"
      data={entries}
      renderItem={renderEntry}
      initialNumToRender={8}
      windowSize={9}
      onEndReached={loadNextPage}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingHorizontal: gutter }]}
      ListHeaderComponent={
        <View style={styles.header}>
          {(totalCount > 0 || isFiltered) && <EntryFilters />}
          {hasUnreadableEntries && (
            <Callout
              isError
              message="Some entries couldn’t be read. They are still on your phone."
              action={{ label: 'Try again', onPress: () => load(filter) }}
            />
          )}
          {!isFiltered && <NewDraftCard />}
        </View>
      }
      ListFooterComponent={
        status === 'loading' && entries.length > 0 ? (
          <ActivityIndicator aria-label="Loading" color={palette.primary} style={styles.item} />
        ) : null
      }
      ListEmptyComponent={<EntryListPlaceholder isFiltered={isFiltered} />}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md },
  item: { paddingTop: SPACING.md, gap: SPACING.md },
  month: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
});
