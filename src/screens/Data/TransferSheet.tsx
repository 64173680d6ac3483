/** The steps of an import, and the outcome of an export that needs the user's attention. */
import { type ReactNode, useEffect, useState } from 'react';

import { ImportReview } from './ImportReview';
import { ImportSummary } from './ImportSummary';
import { describeFileProblem, OUTCOME_MESSAGES, type TransferMessage } from './transferMessages';
import { Button } from '../../components/ui/Button';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useAppStore, useServices } from '../../hooks/appContext';
import type { Transfer } from '../../types/dataTransfer';

interface SheetContent {
  title: string;
  body: ReactNode;
}

function createMessageContent({ title, message }: TransferMessage, dismiss: () => void) {
  const body = (
    <>
      <Text color="onSurfaceVariant">{message}</Text>
      <Button label="OK" onPress={dismiss} />
    </>
  );
  return { title, body };
}

function createContent(transfer: Transfer, dismiss: () => void): SheetContent | null {
  switch (transfer.status) {
    // iOS cannot present the share sheet or the picker while a modal is closing.
    case 'idle':
    case 'exporting':
    case 'reading':
      return null;
    case 'reviewing':
      return { title: 'In this file', body: <ImportReview preview={transfer.preview} /> };
    case 'importing':
      return {
        title: 'Importing…',
        body: (
          <>
            <Text color="onSurfaceVariant">You can stop at any point, and finish later.</Text>
            <ProgressBar label="Import progress" progress={transfer.progress} />
            <Button label="Stop" variant="secondary" onPress={dismiss} />
          </>
        ),
      };
    case 'imported':
      return {
        title: 'Import complete',
        body: (
          <>
            <ImportSummary {...transfer} />
            <Button label="Done" onPress={dismiss} />
          </>
        ),
      };
    case 'fileRejected':
      return createMessageContent(describeFileProblem(transfer.problem), dismiss);
    default:
      return createMessageContent(OUTCOME_MESSAGES[transfer.status], dismiss);
  }
}

export function TransferSheet() {
  const { accessibility } = useServices();
  const transfer = useAppStore('data', (state) => state.transfer);
  const dismiss = useAppStore('data', (state) => state.dismissTransfer);
  const currentContent = createContent(transfer, dismiss);
  const currentTitle = currentContent?.title;

  // The sheet keeps its last content while it fades out.
  const [shownTransfer, setShownTransfer] = useState(transfer);
  if (currentContent && shownTransfer !== transfer) setShownTransfer(transfer);
  const content = currentContent ?? createContent(shownTransfer, dismiss);

  useEffect(() => {
    if (currentTitle) accessibility.announce(currentTitle);
  }, [accessibility, currentTitle]);

  return (
    <Sheet isVisible={currentContent !== null} title={content?.title ?? ''} onClose={dismiss}>
      {content?.body}
    </Sheet>
  );
}
