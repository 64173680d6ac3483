/** The search field, the type filter and the progress of a long search. */
import { StyleSheet, View } from 'react-native';

import { ENTRY_TYPE_OPTIONS } from './entryTypes';
import { useEntryList } from './useEntryList';
import { Icon } from '../../components/ui/Icon';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { Touchable } from '../../components/ui/Touchable';
import { useFormatters } from '../../hooks/useFormatters';
import { BUTTON_HEIGHT, RADIUS, SPACING } from '../../theme/metrics';
import type { EntryFilter } from '../../types/journal';

/** A shorter search ends before its progress could be read. */
const MIN_COUNT_FOR_PROGRESS = 200;
const ICON_AREA_WIDTH = 48;
const TYPE_OPTIONS = [{ value: 'all' as const, label: 'All' }, ...ENTRY_TYPE_OPTIONS];

export function EntryFilters() {
  const { formatNumber } = useFormatters();
  const { status, filter, scannedCount, totalCount, load } = useEntryList();
  const isSearching = status === 'loading' && filter.query !== '';

  function changeFilter(change: Partial<EntryFilter>): void {
    void load({ ...filter, ...change });
  }

  return (
    <>
      <View>
        <TextField
          label="Search entries"
          isLabelHidden
          placeholder="Search"
          value={filter.query}
          onChangeText={(query) => changeFilter({ query })}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          style={styles.input}
        />
        <View style={[styles.iconArea, styles.searchIcon]}>
          <Icon name="search-outline" size={20} color="onSurfaceVariant" />
        </View>
        {filter.query !== '' && (
          <Touchable
            aria-label="Clear search"
            onPress={() => changeFilter({ query: '' })}
            style={[styles.iconArea, styles.clearButton]}
          >
            <Icon name="close-circle" size={20} color="onSurfaceVariant" />
          </Touchable>
        )}
      </View>
      <SegmentedControl
        label="Show entries"
        options={TYPE_OPTIONS}
        value={filter.type}
        onChange={(type) => changeFilter({ type })}
      />
      {isSearching && totalCount >= MIN_COUNT_FOR_PROGRESS && (
        <View style={styles.progress}>
          <ProgressBar label="Searching" progress={scannedCount / totalCount} />
          <Text variant="small" color="onSurfaceVariant">
            Searched {formatNumber(scannedCount)} of {formatNumber(totalCount)} entries
          </Text>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: BUTTON_HEIGHT - SPACING.xs,
    paddingHorizontal: ICON_AREA_WIDTH,
    borderRadius: RADIUS.pill,
  },
  iconArea: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: ICON_AREA_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
  },
  searchIcon: { left: SPACING.xs, pointerEvents: 'none' },
  clearButton: { right: 0 },
  progress: { gap: SPACING.sm, paddingHorizontal: SPACING.xs, paddingTop: SPACING.xs },
});
