import { assertReleaseModules } from '../../../scripts/releaseModules';

describe('assertReleaseModules', () => {
  it.each(['/dev/billing.fake.ts', '/src/__tests__/support/app.tsx'])(
    'refuses %s',
    (modulePath) => {
      expect(() => assertReleaseModules('ios', ['/index.ts', modulePath])).toThrow(modulePath);
    },
  );

  it('accepts a library that has a dev directory', () => {
    const modulePaths = ['/index.ts', '/node_modules/library/dev/index.js'];

    expect(() => assertReleaseModules('ios', modulePaths)).not.toThrow();
  });

  it('refuses paths in a format that it cannot check', () => {
    const modulePaths = ['index.ts', 'dev/billing.fake.ts'];

    expect(() => assertReleaseModules('ios', modulePaths)).toThrow('does not list /index.ts');
  });
});
