/** Sign-in by email code. It closes itself once the user is signed in. */
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useAppStore } from '../../hooks/appContext';
import type { RootScreenProps } from '../../types/navigation';

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>) {
  const isFocused = useIsFocused();
  const isSignedIn = useAppStore('account', ({ status }) => status === 'signedIn');
  const previousEmail = useAppStore('account', ({ account }) => account?.email ?? '');
  const [emailText, setEmailText] = useState(previousEmail);
  const [recipient, setRecipient] = useState<string | null>(null);

  useEffect(() => {
    // Going back without focus would close a session that has opened above this screen.
    if (isSignedIn && isFocused) navigation.goBack();
  }, [isFocused, isSignedIn, navigation]);

  if (recipient) return <CodeStep email={recipient} onChangeEmail={() => setRecipient(null)} />;
  return <EmailStep text={emailText} onChangeText={setEmailText} onContinue={setRecipient} />;
}
