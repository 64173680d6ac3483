/** The ways in which a stand-in's request can fail. */
import { AccountError } from '../src/types/accountError';

const TIMEOUT_MS = 10_000;

/** `unavailable` is an answer with status 503, and `timeout` is no answer for 10 seconds. */
export type Outage = 'offline' | 'timeout' | 'unavailable';

export function waitForDuration(durationMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** Rejects as the real client does during `outage`. */
export async function simulateOutage(outage: Outage | null): Promise<void> {
  if (outage === null) return;
  if (outage === 'timeout') await waitForDuration(TIMEOUT_MS);
  throw new AccountError(outage === 'unavailable' ? 'refused' : 'unreachable');
}
