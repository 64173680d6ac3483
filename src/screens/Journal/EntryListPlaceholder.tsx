/** Stands in for the entries while there are none to show. */
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useEntryList } from './useEntryList';
import { EmptyState } from '../../components/domain/EmptyState';
import { Button } from '../../components/ui/Button';
import { NO_FILTER } from '../../stores/journal/entryListStore';
import { usePalette } from '../../theme/PaletteContext';

interface EntryListPlaceholderProps {
  isFiltered: boolean;
}

export function EntryListPlaceholder({ isFiltered }: EntryListPlaceholderProps) {
  const palette = usePalette();
  const { status, filter, hasUnreadableEntries, load } = useEntryList();

  if (status === 'failed') {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your journal couldn’t be opened"
        message="Your entries are still on your phone, unchanged."
      >
        <Button label="Try again" variant="secondary" onPress={() => load(filter)} />
      </EmptyState>
    );
  }
  if (status !== 'ready') {
    return <ActivityIndicator aria-label="Loading" color={palette.primary} style={styles.fill} />;
  }
  if (hasUnreadableEntries) return null;
  if (isFiltered) {
    return (
      <EmptyState icon="search-outline" title="No entries match">
        <Button label="Show all entries" variant="text" onPress={() => load(NO_FILTER)} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="create-outline"
      title="Your reflections will appear here."
      message="A line or two is plenty."
    />
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});
