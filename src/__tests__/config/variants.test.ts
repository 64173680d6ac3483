import { readVariant } from '../../../config/variants';

describe('readVariant', () => {
  it('selects the release by default', () => {
    const variant = readVariant({ UNDERFOOT_SERVER_URL: 'https://api.example.com' });

    expect(variant.isDevelopment).toBe(false);
  });

  it('drops a trailing slash from the server address', () => {
    const variant = readVariant({ UNDERFOOT_SERVER_URL: 'https://api.example.com:8443/' });

    expect(variant.serverUrl).toBe('https://api.example.com:8443');
  });

  it.each([
    undefined,
    'api.example.com',
    'http://api.example.com',
    'https://',
    'https://api.example.com/v1',
    'https://api.example.com?debug',
  ])('refuses the server address %s in a release', (serverUrl) => {
    expect(() => readVariant({ UNDERFOOT_SERVER_URL: serverUrl })).toThrow(
      'UNDERFOOT_SERVER_URL must be an https origin',
    );
  });

  it('needs no server address in development', () => {
    expect(readVariant({ APP_VARIANT: 'development' }).isDevelopment).toBe(true);
  });

  it('refuses an unknown variant', () => {
    expect(() => readVariant({ APP_VARIANT: 'dev' })).toThrow('APP_VARIANT must be');
  });
});
