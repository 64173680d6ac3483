/** Asks for the emailed code, and signs in as soon as it is complete. */
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResendButton } from './ResendButton';
import { StepLayout } from './StepLayout';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { TextField } from '../../components/ui/TextField';
import { useAppStore, useServices } from '../../hooks/appContext';
import { useRequest } from '../../hooks/useRequest';
import { getAccountErrorMessage } from '../../rules/accountMessages';
import { applyCodeEdit, CODE_LENGTH } from '../../rules/signInInput';
import { SPACING } from '../../theme/metrics';
import { TEXT_VARIANTS } from '../../theme/typography';
import { hasErrorCode } from '../../types/accountError';

interface CodeStepProps {
  email: string;
  onChangeEmail(): void;
}

export function CodeStep({ email, onChangeEmail }: CodeStepProps) {
  const { auth } = useServices();
  const signIn = useAppStore('account', (state) => state.signIn);
  const { pendingName, error, clearError, sendRequest } = useRequest<'verify' | 'resend'>();
  const [code, setCode] = useState('');
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [isResent, setIsResent] = useState(false);
  const errorMessage = error === null ? null : getAccountErrorMessage(error);
  const isFieldError = hasErrorCode(error, 'invalidCode');

  function verifyCode(digits: string): void {
    if (digits.length === CODE_LENGTH) void sendRequest('verify', () => signIn(email, digits));
  }

  function changeCode(text: string): void {
    const digits = applyCodeEdit(code, text);
    // A stray key after a wrong code must not spend another of its attempts.
    if (digits === code) return;
    setCode(digits);
    clearError();
    verifyCode(digits);
  }

  function resendCode(): void {
    void sendRequest('resend', async () => {
      await auth.requestCode(email);
      setCode('');
      setSentAtMs(Date.now());
      setIsResent(true);
    });
  }

  return (
    <StepLayout
      title="Check your email"
      message={`We sent a ${isResent ? 'new' : '6-digit'} code to ${email}. It works for 10 minutes.`}
      footer={
        <Button
          label="Sign in"
          disabled={code.length < CODE_LENGTH}
          isBusy={pendingName === 'verify'}
          onPress={() => verifyCode(code)}
        />
      }
    >
      <TextField
        label="Code"
        value={code}
        error={isFieldError ? errorMessage : null}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        onChangeText={changeCode}
        style={styles.code}
      />
      {errorMessage && !isFieldError && <Callout isError message={errorMessage} />}
      <View>
        <ResendButton sentAtMs={sentAtMs} isBusy={pendingName === 'resend'} onPress={resendCode} />
        <Button label="Use a different email" variant="text" onPress={onChangeEmail} />
      </View>
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  code: {
    minHeight: 68,
    fontFamily: TEXT_VARIANTS.heading.fontFamily,
    fontSize: TEXT_VARIANTS.heading.fontSize,
    letterSpacing: SPACING.md,
    textAlign: 'center',
  },
});
