import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useStores } from './appContext';

/** Returns a function that runs `action` for a signed-in user, opening sign-in first if needed. */
export function useSignInGuard(): (action: () => void) => void {
  const navigation = useNavigation();
  const { account } = useStores();
  const pendingAction = useRef<(() => void) | null>(null);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = null;
      if (account.getState().status === 'signedIn') action?.();
    }, [account]),
  );

  return (action) => {
    if (account.getState().status === 'signedIn') return action();
    pendingAction.current = action;
    navigation.navigate('SignIn');
  };
}
