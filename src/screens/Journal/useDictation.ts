import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';

import { useServices, useStores } from '../../hooks/appContext';
import { subscribeToForeground } from '../../stores/deviceStore';
import { createDictationStore, type DictationStore } from '../../stores/journal/dictationStore';
import type { EntryEditorStore } from '../../stores/journal/entryEditorStore';

/** Returns the dictation store of `editor`, which listens only while its screen has focus. */
export function useDictation(editor: EntryEditorStore): DictationStore {
  const { device, settings } = useStores();
  const { speech } = useServices();
  const [dictation] = useState(() => createDictationStore({ device, editor, settings, speech }));
  const { refreshPermission, cancel } = dictation.getState();

  useEffect(() => {
    void refreshPermission();
    return subscribeToForeground(device, refreshPermission);
  }, [device, refreshPermission]);

  useFocusEffect(useCallback(() => cancel, [cancel]));

  return dictation;
}
