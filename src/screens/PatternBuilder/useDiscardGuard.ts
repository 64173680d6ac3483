/** Holds back every way of leaving the screen while it has unsaved changes. */
import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardGuard {
  isConfirming: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /** Goes back without the question, for use after a save or a deletion. */
  closeScreen(): void;
}

export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isClosing = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isClosing.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    confirmDiscard() {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    cancelDiscard: () => setBlockedAction(null),
    closeScreen() {
      isClosing.current = true;
      navigation.goBack();
    },
  };
}
