/** What a picked file holds, before anything is merged. */
import { useState } from 'react';

import { RecordCountGrid } from './RecordCountGrid';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { ListGroup } from '../../components/ui/ListGroup';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { useAppStore } from '../../hooks/appContext';
import { useFormatters } from '../../hooks/useFormatters';
import type { ImportPreview } from '../../types/dataTransfer';

interface ImportReviewProps {
  preview: ImportPreview;
}

export function ImportReview({ preview }: ImportReviewProps) {
  const { formatShortDate } = useFormatters();
  const confirmImport = useAppStore('data', (state) => state.confirmImport);
  const [includesSettings, setIncludesSettings] = useState(false);

  return (
    <>
      <Text variant="caption" color="onSurfaceVariant">
        {preview.fileName}
        {'\n'}
        Exported {formatShortDate(new Date(preview.exportedAt))}
      </Text>
      <RecordCountGrid testID="file-counts" counts={preview.counts} />
      {!preview.isComplete && (
        <Callout message="Some data couldn’t be read when this file was made, so it isn’t in here." />
      )}
      {preview.hasSettings && (
        <ListGroup>
          <SwitchRow
            title="Use its settings too"
            subtitle="This never turns off your journal lock."
            value={includesSettings}
            onChange={setIncludesSettings}
          />
        </ListGroup>
      )}
      <Text variant="caption" color="onSurfaceVariant">
        Nothing is added twice, and the latest edit is the one that stays.
      </Text>
      <Button label="Import" onPress={() => void confirmImport({ includesSettings })} />
    </>
  );
}
