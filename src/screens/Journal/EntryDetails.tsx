/** The entry's date, and its length once that nears the limit. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/ui/Text';
import { useFormatters } from '../../hooks/useFormatters';
import { parseLocalDate } from '../../rules/dates';
import { getEntryLength } from '../../rules/journalDrafts';
import { SPACING } from '../../theme/metrics';
import { type JournalEntry, MAX_JOURNAL_LENGTH } from '../../types/records';

const MIN_LENGTH_FOR_COUNT = 0.8 * MAX_JOURNAL_LENGTH;

interface EntryDetailsProps {
  entry: JournalEntry | null;
  text: string;
}

export function EntryDetails({ entry, text }: EntryDetailsProps) {
  const { formatLongDate, formatShortDate, formatTime, formatNumber } = useFormatters();
  const [openedAt] = useState(() => new Date());
  const date = entry ? parseLocalDate(entry.localDate) : openedAt;
  const formatDate =
    date.getFullYear() === openedAt.getFullYear() ? formatLongDate : formatShortDate;
  const length = getEntryLength(text);

  return (
    <View style={styles.row}>
      <Text variant="caption" color="onSurfaceVariant">
        {formatDate(date)} · {formatTime(entry ? new Date(entry.at) : openedAt)}
      </Text>
      {length >= MIN_LENGTH_FOR_COUNT && (
        <Text
          variant="captionStrong"
          color={length > MAX_JOURNAL_LENGTH ? 'error' : 'onSurfaceVariant'}
        >
          {formatNumber(length)} of {formatNumber(MAX_JOURNAL_LENGTH)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
});
