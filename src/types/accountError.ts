/** The rejection of every account and billing request. */

export type AccountErrorCode =
  /** No answer: offline, a refused connection or a timeout. */
  | 'unreachable'
  | 'unauthorized'
  | 'invalidCode'
  | 'invalidRequest'
  | 'rateLimited'
  | 'mailUnavailable'
  /** Any other answer that is not a success. */
  | 'refused'
  /** The phone could not store the sign-in. */
  | 'storageFailed';

export class AccountError extends Error {
  constructor(
    readonly code: AccountErrorCode,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(`account request failed with code ${code}`);
  }
}

export function hasErrorCode(error: unknown, code: AccountErrorCode): boolean {
  return error instanceof AccountError && error.code === code;
}
