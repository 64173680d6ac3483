const ENTRY_PATH = '/index.ts';
const FORBIDDEN_DIRECTORIES = ['/dev/', '/src/__tests__/'];

/** Throws if a release bundle's `modulePaths` include development or test code. */
export function assertReleaseModules(platform: string, modulePaths: string[]): void {
  const forbiddenPaths = modulePaths.filter((modulePath) =>
    FORBIDDEN_DIRECTORIES.some((directory) => modulePath.startsWith(directory)),
  );
  if (forbiddenPaths.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenPaths.join(', ')}`);
  }
  // If source maps changed their path format, the check above would pass for any bundle.
  if (!modulePaths.includes(ENTRY_PATH)) {
    throw new Error(`The ${platform} source map does not list ${ENTRY_PATH}`);
  }
}
