/** Refreshes the entitlement, then follows it live, and retries both with backoff. */
import { calculateRetryDelayMs } from '../../rules/backoff';
import { AccountError, hasErrorCode } from '../../types/accountError';
import type { Entitlement } from '../../types/records';
import type { AccountServices } from '../../types/services/account';
import type { Unsubscribe } from '../../types/services/system';

/** A shorter connection does not reset the backoff, so a crashing server gets no retry storm. */
const STABLE_CONNECTION_MS = 30_000;

interface SyncListener {
  onEntitlement(entitlement: Entitlement): void;
  /** The token is missing or was rejected. No retry follows. */
  onUnauthorized(): void;
}

/** `listener` is never called after unsubscribing. */
export function startEntitlementSync(
  { billing, liveEntitlement, tokenStore }: AccountServices,
  { onEntitlement, onUnauthorized }: SyncListener,
): Unsubscribe {
  let isStopped = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let disconnect: Unsubscribe | undefined;

  function scheduleRetry(): void {
    failureCount += 1;
    retryTimer = setTimeout(refreshAndConnect, calculateRetryDelayMs(failureCount, Math.random()));
  }

  function openConnection(token: string): void {
    const openedAtMs = Date.now();
    disconnect = liveEntitlement.connect(token, {
      onEntitlement,
      onClose(reason) {
        if (reason === 'unauthorized') return onUnauthorized();
        if (Date.now() - openedAtMs >= STABLE_CONNECTION_MS) failureCount = 0;
        scheduleRetry();
      },
    });
  }

  /** The HTTP request keeps the entitlement fresh on networks that block WebSockets. */
  async function refreshAndConnect(): Promise<void> {
    try {
      const token = await tokenStore.getToken();
      if (token === null) throw new AccountError('unauthorized');
      const entitlement = await billing.getEntitlement();
      if (isStopped) return;
      openConnection(token);
      onEntitlement(entitlement);
    } catch (error) {
      if (isStopped) return;
      if (hasErrorCode(error, 'unauthorized')) onUnauthorized();
      else scheduleRetry();
    }
  }

  void refreshAndConnect();
  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    disconnect?.();
  };
}
