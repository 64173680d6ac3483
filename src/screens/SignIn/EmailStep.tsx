/** Asks for the email address and sends a code to it. */
import { StepLayout } from './StepLayout';
import { LegalLinks } from '../../components/domain/LegalLinks';
import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import { TextField } from '../../components/ui/TextField';
import { useServices } from '../../hooks/appContext';
import { useRequest } from '../../hooks/useRequest';
import { getAccountErrorMessage } from '../../rules/accountMessages';
import { parseEmail } from '../../rules/signInInput';
import { AccountError, hasErrorCode } from '../../types/accountError';

interface EmailStepProps {
  text: string;
  onChangeText(text: string): void;
  /** Called once `email` has a code to enter. */
  onContinue(email: string): void;
}

export function EmailStep({ text, onChangeText, onContinue }: EmailStepProps) {
  const { auth } = useServices();
  const { pendingName, error, clearError, sendRequest } = useRequest<'send'>();
  const email = parseEmail(text);
  const errorMessage = error === null ? null : getAccountErrorMessage(error);
  const isFieldError = hasErrorCode(error, 'invalidRequest');
  // A limit usually means that a code was sent a moment ago.
  const enterCodeAction =
    email && hasErrorCode(error, 'rateLimited')
      ? { label: 'I already have a code', onPress: () => onContinue(email) }
      : undefined;

  function sendCode(): void {
    void sendRequest('send', async () => {
      if (!email) throw new AccountError('invalidRequest');
      await auth.requestCode(email);
      onContinue(email);
    });
  }

  return (
    <StepLayout
      title="Sign in"
      message="We’ll email you a code. There’s no password to remember."
      footer={<Button label="Send code" isBusy={pendingName !== null} onPress={sendCode} />}
    >
      <TextField
        label="Email"
        value={text}
        error={isFieldError ? errorMessage : null}
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={sendCode}
        onChangeText={(newText) => {
          clearError();
          onChangeText(newText);
        }}
      />
      {errorMessage && !isFieldError ? (
        <Callout isError message={errorMessage} action={enterCodeAction} />
      ) : (
        <Callout
          icon="lock-closed-outline"
          message="An account only keeps your plan. Your check-ins and journal are never sent to us."
        />
      )}
      <LegalLinks />
    </StepLayout>
  );
}
