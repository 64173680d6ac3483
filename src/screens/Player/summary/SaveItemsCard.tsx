/** Offers to keep what was typed during 5-4-3-2-1 as a journal entry. */
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { Text } from '../../../components/ui/Text';
import { useStores } from '../../../hooks/appContext';
import { SPACING } from '../../../theme/metrics';
import type { Exercise } from '../../../types/exercise';
import type { NamedItems } from '../steps/ItemFields';

/** One line per sense that has an item: "Things you can see: a mug, the window". */
function formatNamedItems({ steps }: Exercise, namedItems: NamedItems): string {
  const lines = steps.flatMap(({ title }, stepIndex) => {
    const items = (namedItems[stepIndex] ?? []).map((item) => item.trim()).filter(Boolean);
    const heading = title.charAt(0).toUpperCase() + title.slice(1).replace('you', 'I');
    return items.length > 0 ? [`${heading}: ${items.join(', ')}`] : [];
  });
  return lines.join('\n');
}

export function SaveItemsCard({
  exercise,
  namedItems,
}: {
  exercise: Exercise;
  namedItems: NamedItems;
}) {
  const { journal } = useStores();
  const [status, setStatus] = useState<'unsaved' | 'saving' | 'saved' | 'failed'>('unsaved');
  const text = formatNamedItems(exercise, namedItems);
  if (!text) return null;

  async function saveItems(): Promise<void> {
    setStatus('saving');
    try {
      await journal.getState().createEntry({ type: 'reflection', text, viaVoice: false });
      setStatus('saved');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Card style={styles.card}>
      <Text variant="caption" color="onSurfaceVariant" numberOfLines={3}>
        {text}
      </Text>
      {status === 'failed' && (
        <Callout isError message="That couldn’t be saved. Your words are still here." />
      )}
      {status === 'saved' ? (
        <Callout icon="checkmark-circle-outline" message="Saved to your journal." />
      ) : (
        <Button
          label="Save to journal"
          variant="secondary"
          isCompact
          isBusy={status === 'saving'}
          onPress={saveItems}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
});
