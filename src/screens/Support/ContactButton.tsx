/** Opens a call, a text or a site in one tap, and says how to do it by hand if that fails. */
import { useState } from 'react';

import { Button } from '../../components/ui/Button';
import { Callout } from '../../components/ui/Callout';
import type { IconName } from '../../components/ui/Icon';
import { useServices } from '../../hooks/appContext';

interface ContactButtonProps {
  label: string;
  icon: IconName;
  variant: 'primary' | 'secondary' | 'destructive';
  url: string;
  /** iOS also reports a failure when the user cancels its call prompt. */
  failureMessage: string;
}

export function ContactButton({ url, failureMessage, ...buttonProps }: ContactButtonProps) {
  const { links } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function openUrl(): void {
    setHasFailed(false);
    links.openUrl(url).catch(() => setHasFailed(true));
  }

  return (
    <>
      <Button {...buttonProps} onPress={openUrl} />
      {hasFailed && <Callout isError message={failureMessage} />}
    </>
  );
}
