import { useState } from 'react';

interface Request<Name> {
  pendingName: Name | null;
  /** The rejection of the latest request, or null. */
  error: unknown;
  clearError(): void;
  /** Does nothing while another request is pending. */
  sendRequest(name: Name, request: () => Promise<void>): Promise<void>;
}

/** Tracks the requests of a form, one at a time. */
export function useRequest<Name extends string>(): Request<Name> {
  const [pendingName, setPendingName] = useState<Name | null>(null);
  const [error, setError] = useState<unknown>(null);
  return {
    pendingName,
    error,
    clearError: () => setError(null),
    async sendRequest(name, request) {
      if (pendingName !== null) return;
      setPendingName(name);
      setError(null);
      await request().catch(setError);
      setPendingName(null);
    },
  };
}
