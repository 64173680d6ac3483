import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useServices } from './appContext';
import { useSessionLauncher } from './useSessionLauncher';

const SOS_URL_PATTERN = /^[a-z-]+:\/{2,3}sos\/?([?#]|$)/i;

/** Starts SOS when `underfoot://sos` is opened. The request waits until `canStart` is true. */
export function useSosLink(canStart: boolean): void {
  const { links } = useServices();
  const launcher = useSessionLauncher();
  const startSos = useEffectEvent(launcher.startSos);
  const [requestCount, setRequestCount] = useState(0);
  const handledCount = useRef(0);

  useEffect(() => {
    function handleUrl(url: string | null): void {
      if (url && SOS_URL_PATTERN.test(url)) setRequestCount((count) => count + 1);
    }
    void links.takeInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links]);

  useEffect(() => {
    if (!canStart || requestCount === handledCount.current) return;
    handledCount.current = requestCount;
    startSos();
  }, [canStart, requestCount]);
}
