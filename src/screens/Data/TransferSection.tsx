/** The export and import rows. The one that is running shows its progress. */
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/ui/Button';
import { ListGroup } from '../../components/ui/ListGroup';
import { ListRow, type ListRowProps } from '../../components/ui/ListRow';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { useAppStore } from '../../hooks/appContext';
import { SPACING } from '../../theme/metrics';

interface ProgressRowProps extends Pick<ListRowProps, 'title' | 'icon'> {
  progress: number;
}

function ProgressRow({ title, icon, progress }: ProgressRowProps) {
  const dismissTransfer = useAppStore('data', (state) => state.dismissTransfer);
  return (
    <View style={styles.progressRow}>
      <ListRow
        title={title}
        icon={icon}
        trailing={<Button label="Stop" variant="text" onPress={dismissTransfer} />}
      />
      <ProgressBar label={title} progress={progress} />
    </View>
  );
}

export function TransferSection() {
  const transfer = useAppStore('data', (state) => state.transfer);
  const exportData = useAppStore('data', (state) => state.exportData);
  const pickImportFile = useAppStore('data', (state) => state.pickImportFile);
  const isRunning = 'progress' in transfer;

  return (
    <ListGroup
      title="Keep a copy"
      footnote="Anyone with the file can read your journal, so keep it somewhere private."
    >
      {transfer.status === 'exporting' ? (
        <ProgressRow title="Preparing your file…" icon="share-outline" {...transfer} />
      ) : (
        <ListRow
          title="Export data"
          subtitle="Every record and setting, in one JSON file"
          icon="share-outline"
          disabled={isRunning}
          onPress={() => void exportData()}
        />
      )}
      {transfer.status === 'reading' ? (
        <ProgressRow title="Reading the file…" icon="download-outline" {...transfer} />
      ) : (
        <ListRow
          title="Import data"
          subtitle="Add an earlier export to what is here"
          icon="download-outline"
          disabled={isRunning}
          onPress={() => void pickImportFile()}
        />
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  progressRow: { paddingBottom: SPACING.md },
});
