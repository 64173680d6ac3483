import axios, { type AxiosAdapter, AxiosError } from 'axios';

import { createFakeTokenStore } from '../../../dev/tokenStore.fake';
import { createAccountServices } from '../../services/account/accountServices';
import type { AccountServices } from '../../types/services/account';

const SERVER_URL = 'https://api.example.com';
const ENTITLEMENT = {
  userId: 'user-1',
  active: true,
  plan: 'yearly',
  expiresAt: '2028-03-10T10:00:00.000Z',
  checkedAt: '2027-03-10T10:00:00.000Z',
};

/** Replaces only the transport, so that axios's own serialization and interceptors run. */
const adapter = jest.fn<ReturnType<AxiosAdapter>, Parameters<AxiosAdapter>>();
axios.defaults.adapter = adapter;

/** The XHR transport lowercases header names. */
function mockResponse(status: number, body: unknown, headers: Record<string, string> = {}): void {
  adapter.mockImplementation(async (config) => {
    const data = typeof body === 'string' ? body : JSON.stringify(body);
    const response = { status, statusText: '', data, headers, config };
    if (status < 300) return response;
    throw new AxiosError(`status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, null, response);
  });
}

function getLastRequest() {
  const config = adapter.mock.lastCall?.[0];
  return {
    route: `${config?.method?.toUpperCase()} ${config?.baseURL}${config?.url}`,
    authorization: config?.headers.Authorization,
    body: config?.data,
    timeout: config?.timeout,
  };
}

function createServices(token: string | null = 'stored-token'): AccountServices {
  const tokenStore = createFakeTokenStore();
  tokenStore.token = token;
  return createAccountServices(SERVER_URL, tokenStore);
}

beforeEach(() => adapter.mockReset());

describe('requests', () => {
  it('requests a code without a token, with a timeout of 10 seconds', async () => {
    mockResponse(204, '');

    await createServices().auth.requestCode('ada@example.com');

    expect(getLastRequest()).toEqual({
      route: `POST ${SERVER_URL}/auth/request-code`,
      authorization: undefined,
      body: '{"email":"ada@example.com"}',
      timeout: 10_000,
    });
  });

  it('exchanges a code for a token', async () => {
    mockResponse(200, { token: 'new-token', userId: 'user-1' });

    const result = await createServices().auth.verifyCode('ada@example.com', '012345');

    expect(result).toEqual({ token: 'new-token', userId: 'user-1' });
    expect(getLastRequest()).toMatchObject({
      route: `POST ${SERVER_URL}/auth/verify`,
      body: '{"email":"ada@example.com","code":"012345"}',
    });
  });

  it('revokes the given token after the stored one is cleared', async () => {
    mockResponse(204, '');

    await createServices(null).auth.signOut('old-token');

    expect(getLastRequest()).toMatchObject({
      route: `POST ${SERVER_URL}/auth/signout`,
      authorization: 'Bearer old-token',
    });
  });

  it.each<[string, string, (services: AccountServices) => Promise<unknown>]>([
    ['GET', '/entitlement', ({ billing }) => billing.getEntitlement()],
    ['POST', '/entitlement/restore', ({ billing }) => billing.restore()],
    ['DELETE', '/account', ({ auth }) => auth.deleteAccount()],
  ])('sends the stored token with %s %s', async (method, path, sendRequest) => {
    mockResponse(200, ENTITLEMENT);

    await sendRequest(createServices());

    expect(getLastRequest()).toMatchObject({
      route: `${method} ${SERVER_URL}${path}`,
      authorization: 'Bearer stored-token',
    });
  });

  it('returns the restored entitlement', async () => {
    mockResponse(200, ENTITLEMENT);

    expect(await createServices().billing.restore()).toEqual(ENTITLEMENT);
  });

  it('sells no plan', async () => {
    const { billing } = createServices();

    expect(await billing.getPlans()).toEqual([]);
    await expect(billing.purchase('yearly')).rejects.toMatchObject({ code: 'refused' });
  });
});

describe('errors', () => {
  it.each([
    [400, 'invalid_code', 'invalidCode'],
    [401, 'unauthorized', 'unauthorized'],
    [422, 'invalid_request', 'invalidRequest'],
    [500, 'internal_error', 'refused'],
    [503, 'mail_unavailable', 'mailUnavailable'],
    [503, 'service_unavailable', 'refused'],
  ])('reports %i %s as %s', async (status, serverCode, expectedCode) => {
    mockResponse(status, { code: serverCode, message: '' });

    await expect(createServices().billing.restore()).rejects.toMatchObject({ code: expectedCode });
  });

  it('reports a limit with its Retry-After', async () => {
    mockResponse(429, { code: 'rate_limited', message: '' }, { 'retry-after': '27' });

    await expect(createServices().auth.requestCode('ada@example.com')).rejects.toMatchObject({
      code: 'rateLimited',
      retryAfterSeconds: 27,
    });
  });

  it.each([AxiosError.ERR_NETWORK, AxiosError.ECONNABORTED])(
    'reports %s as unreachable',
    async (axiosCode) => {
      adapter.mockRejectedValue(new AxiosError('no response', axiosCode));

      await expect(createServices().billing.restore()).rejects.toMatchObject({
        code: 'unreachable',
      });
    },
  );

  it('does not take the 401 of a proxy for a rejected token', async () => {
    mockResponse(401, '<html>Log in to this network</html>');

    await expect(createServices().billing.restore()).rejects.toMatchObject({ code: 'refused' });
  });

  it('rejects a successful response that is not an entitlement', async () => {
    mockResponse(200, '<html>Log in to this network</html>');

    await expect(createServices().billing.restore()).rejects.toThrow('Expected Object');
  });

  it('rejects as unauthorized without a request when no token is stored', async () => {
    const { billing } = createServices(null);

    await expect(billing.restore()).rejects.toMatchObject({ code: 'unauthorized' });
    expect(adapter).not.toHaveBeenCalled();
  });
});
