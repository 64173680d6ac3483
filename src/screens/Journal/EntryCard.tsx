/** An entry or an unsaved draft in the list, with the words that match the search marked. */
import { useNavigation } from '@react-navigation/native';
import { Fragment, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ENTRY_TYPES } from './entryTypes';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useAppStore } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import { parseLocalDate } from '../../rules/dates';
import { createExcerpt } from '../../rules/journalSearch';
import { addOpacity } from '../../theme/colorMath';
import { RADIUS, SPACING } from '../../theme/metrics';
import { usePalette } from '../../theme/PaletteContext';
import type { JournalDraft } from '../../types/journal';
import type { JournalEntry } from '../../types/records';

interface EntryCardProps {
  entry: JournalEntry | JournalDraft;
  query: string;
}

export const EntryCard = memo(function EntryCard({ entry, query }: EntryCardProps) {
  const navigation = useNavigation();
  const palette = usePalette();
  const { formatLongDate, formatTime } = useFormatters();
  const hasDraft = useAppStore('journalDraft', ({ drafts }) =>
    drafts.some(({ id }) => id === entry.id),
  );
  const { label, icon, color } = ENTRY_TYPES[entry.type];
  const isSaved = 'at' in entry;
  const matchStyle = { backgroundColor: addOpacity(palette.mobilized, 0.22) };

  return (
    <Card
      accessibilityHint="Opens this entry"
      onPress={() =>
        navigation.navigate('JournalEditor', isSaved ? { entryId: entry.id } : undefined)
      }
      style={[styles.card, !isSaved && [styles.draftCard, { borderColor: palette.outline }]]}
    >
      <Text variant="captionStrong" color="onSurfaceVariant">
        {isSaved ? formatLongDate(parseLocalDate(entry.localDate)) : 'Draft, not saved yet'}
      </Text>
      <Text variant="prose" numberOfLines={3} style={styles.excerpt}>
        {createExcerpt(entry.text, query).map(({ text, isMatch }, index) => (
          <Fragment key={index}>
            {index > 0 && ' '}
            {isMatch ? (
              <Text variant="prose" style={[styles.excerpt, matchStyle]}>
                {text}
              </Text>
            ) : (
              text
            )}
          </Fragment>
        ))}
      </Text>
      <View style={styles.details}>
        <View style={[styles.tag, { backgroundColor: addOpacity(palette[color], 0.1) }]}>
          <Icon name={icon} size={14} color={color} />
          <Text variant="smallStrong" color={color}>
            {label}
          </Text>
        </View>
        {isSaved && hasDraft && (
          <View style={[styles.tag, { backgroundColor: palette.surfaceVariant }]}>
            <Text variant="smallStrong">Unsaved changes</Text>
          </View>
        )}
        {isSaved && (
          <Text variant="small" color="onSurfaceVariant" style={styles.time}>
            {entry.viaVoice && 'Spoken · '}
            {formatTime(new Date(entry.at))}
          </Text>
        )}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, paddingVertical: SPACING.lg },
  draftCard: { borderWidth: 1, borderStyle: 'dashed' },
  excerpt: { fontSize: 17, lineHeight: 26 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xs,
  },
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
  time: { marginLeft: 'auto' },
});
