/** The HTTP client of the app's server. */
import { type AxiosError, type AxiosInstance, type AxiosRequestConfig, create } from 'axios';

import { AccountError, type AccountErrorCode } from '../../types/accountError';
import type { components } from '../../types/api.generated';
import type { TokenStore } from '../../types/services/account';

export type ApiSchemas = components['schemas'];

const REQUEST_TIMEOUT_MS = 10_000;

const ERROR_CODES: Partial<Record<ApiSchemas['ErrorCode'], AccountErrorCode>> = {
  invalid_code: 'invalidCode',
  invalid_request: 'invalidRequest',
  mail_unavailable: 'mailUnavailable',
  rate_limited: 'rateLimited',
  unauthorized: 'unauthorized',
};

/** A proxy or a captive portal can answer in place of the server, with any body. */
function toAccountError({
  response,
}: AxiosError<Partial<ApiSchemas['ErrorResponse']> | null>): AccountError {
  if (!response) return new AccountError('unreachable');
  const serverCode = response.data?.code;
  const retryAfterSeconds = Number(response.headers['retry-after']);
  return new AccountError(
    (serverCode && ERROR_CODES[serverCode]) ?? 'refused',
    retryAfterSeconds > 0 ? retryAfterSeconds : null,
  );
}

export function createApiClient(serverUrl: string): AxiosInstance {
  const client = create({ baseURL: serverUrl, timeout: REQUEST_TIMEOUT_MS });
  client.interceptors.response.use(null, (error) => Promise.reject(toAccountError(error)));
  return client;
}

export function createBearerConfig(token: string): AxiosRequestConfig {
  return { headers: { Authorization: `Bearer ${token}` } };
}

/** Rejects as `unauthorized` when no token is stored. */
export async function readBearerConfig(tokenStore: TokenStore): Promise<AxiosRequestConfig> {
  const token = await tokenStore.getToken();
  if (token === null) throw new AccountError('unauthorized');
  return createBearerConfig(token);
}
