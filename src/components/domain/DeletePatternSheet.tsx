/** Confirms the deletion of a custom pattern, then performs it. */
import { useState } from 'react';

import { useStores } from '../../hooks/appContext';
import { showError } from '../../stores/noticeStore';
import type { Pattern } from '../../types/records';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DeletePatternSheetProps {
  pattern: Pick<Pattern, 'id' | 'name'>;
  isVisible: boolean;
  onClose(): void;
  onDeleted?(): void;
}

export function DeletePatternSheet({
  pattern,
  isVisible,
  onClose,
  onDeleted,
}: DeletePatternSheetProps) {
  const { patterns, notices } = useStores();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deletePattern(): Promise<void> {
    setIsDeleting(true);
    try {
      await patterns.getState().deletePattern(pattern.id);
      onDeleted?.();
    } catch {
      showError(notices, 'That pattern couldn’t be deleted. Please try again.');
    }
    setIsDeleting(false);
    onClose();
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={`Delete “${pattern.name}”?`}
      message="This can’t be undone. The sessions you did with it stay in your Journey."
      confirmLabel="Delete"
      isDestructive
      isBusy={isDeleting}
      onConfirm={deletePattern}
      onCancel={onClose}
    />
  );
}
