import { type Introspection, introspectConfig, runExpo } from './introspection';
import easConfig from '../../../eas.json';

describe('the development build', () => {
  let development: Introspection;

  beforeAll(() => {
    development = introspectConfig(easConfig.build.development.env);
  });

  it('installs beside the release', () => {
    expect(development.config).toMatchObject({
      name: 'Underfoot Dev',
      ios: { bundleIdentifier: 'com.underfoot.app.dev' },
      android: { package: 'com.underfoot.app.dev' },
    });
  });

  it('may use plain http on the local network on iOS', () => {
    expect(development.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it('opens the link in the QR code of the development server', () => {
    expect(development.ios.infoPlist.CFBundleURLTypes).toContainEqual({
      CFBundleURLSchemes: ['exp+underfoot'],
    });
  });
});

describe('the config of the dev entry', () => {
  it('names the development build and a single-page preview', () => {
    const config = JSON.parse(runExpo(['config', 'dev', '--json'], {}));

    expect(config).toMatchObject({
      slug: 'underfoot',
      ios: { bundleIdentifier: 'com.underfoot.app.dev' },
      android: { package: 'com.underfoot.app.dev' },
      web: { output: 'single' },
    });
  });
});
