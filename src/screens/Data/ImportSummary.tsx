/** What an import added. */
import { StyleSheet } from 'react-native';

import { RecordCountGrid } from './RecordCountGrid';
import { ContourRings } from '../../components/domain/ContourRings';
import { Icon } from '../../components/ui/Icon';
import { Text } from '../../components/ui/Text';
import { useLayout } from '../../hooks/useLayout';
import type { ImportResult } from '../../types/dataTransfer';

interface ImportSummaryProps {
  result: ImportResult;
  hasImportedSettings: boolean;
}

export function ImportSummary({ result, hasImportedSettings }: ImportSummaryProps) {
  const { isShort } = useLayout();
  return (
    <>
      {!isShort && (
        <ContourRings size={140} ringCount={12} innerRadius={32} style={styles.mark}>
          <Icon name="checkmark" size={26} color="primary" />
        </ContourRings>
      )}
      <Text color="onSurfaceVariant" align={isShort ? 'left' : 'center'}>
        {result.hasChanges
          ? 'Here is what was added or updated.'
          : 'Every record in that file was already here.'}
        {hasImportedSettings && ' Its settings now apply.'}
      </Text>
      {result.hasChanges && <RecordCountGrid testID="imported-counts" counts={result.counts} />}
    </>
  );
}

const styles = StyleSheet.create({
  mark: { alignSelf: 'center' },
});
