/** The delay before retrying a failed connection. */

const FIRST_DELAY_MS = 2000;
const MAX_DELAY_MS = 300_000;
const JITTER_FRACTION = 0.25;

/** Doubles with each failure. `randomFraction`, from 0 to 1, spreads the retries of many phones. */
export function calculateRetryDelayMs(failureCount: number, randomFraction: number): number {
  const delayMs = Math.min(FIRST_DELAY_MS * 2 ** (failureCount - 1), MAX_DELAY_MS);
  return Math.round(delayMs * (1 - JITTER_FRACTION * randomFraction));
}
