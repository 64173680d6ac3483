/** What the user is told when an account request fails. */
import { pluralize } from './formatting';
import { AccountError, hasErrorCode } from '../types/accountError';

export const STORE_ERROR_MESSAGE = "Couldn't reach the store, try again.";
const SIGN_IN_AGAIN_MESSAGE = 'Your sign-in has ended. Please sign in again.';
const SERVER_ERROR_MESSAGE = 'Something went wrong on our side. Please try again in a moment.';

/** Rounds up, so that a retry at the stated time succeeds. */
function formatRetryDelay(seconds: number): string {
  const formatCount = (count: number, unit: string): string => `${count} ${pluralize(count, unit)}`;
  if (seconds < 60) return formatCount(seconds, 'second');
  if (seconds <= 3600) return formatCount(Math.ceil(seconds / 60), 'minute');
  return formatCount(Math.ceil(seconds / 3600), 'hour');
}

/** For signing in and deleting the account. */
export function getAccountErrorMessage(error: unknown): string {
  if (!(error instanceof AccountError)) return SERVER_ERROR_MESSAGE;
  switch (error.code) {
    case 'unreachable':
      return 'Couldn’t connect. Check your connection and try again.';
    case 'unauthorized':
      return SIGN_IN_AGAIN_MESSAGE;
    case 'invalidCode':
      return 'That code is wrong or has expired. Check the newest email, or send a new code.';
    case 'invalidRequest':
      return 'Check the address. It should look like you@example.com.';
    case 'rateLimited':
      return error.retryAfterSeconds === null
        ? 'That’s the limit for now. Try again later.'
        : `That’s the limit for now. Try again in ${formatRetryDelay(error.retryAfterSeconds)}.`;
    case 'mailUnavailable':
      return 'We couldn’t send the email just now. Please try again in a moment.';
    case 'storageFailed':
      return 'Your sign-in couldn’t be saved to your phone. Send a new code and try again.';
    case 'refused':
      return SERVER_ERROR_MESSAGE;
  }
}

/** For purchasing and restoring. */
export function getBillingErrorMessage(error: unknown): string {
  return hasErrorCode(error, 'unauthorized') ? SIGN_IN_AGAIN_MESSAGE : STORE_ERROR_MESSAGE;
}
