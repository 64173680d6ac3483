/** What differs between a release and a development build, which install side by side. */

export interface Variant {
  name: string;
  identifier: string;
  isDevelopment: boolean;
  /** Absent in development, where the dev entry supplies the address. */
  serverUrl?: string;
}

export const DEVELOPMENT_VARIANT: Variant = {
  name: 'Underfoot Dev',
  identifier: 'com.underfoot.app.dev',
  isDevelopment: true,
};

function parseServerUrl(value = ''): string {
  const url = URL.parse(value);
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(
      `UNDERFOOT_SERVER_URL must be an https origin such as https://api.example.com, got "${value}". ` +
        'For a development build, set APP_VARIANT=development instead.',
    );
  }
  return url.origin;
}

export function readVariant(environment: Partial<NodeJS.ProcessEnv>): Variant {
  const { APP_VARIANT = 'release', UNDERFOOT_SERVER_URL } = environment;
  if (APP_VARIANT === 'development') return DEVELOPMENT_VARIANT;
  if (APP_VARIANT !== 'release') {
    throw new Error(`APP_VARIANT must be "development" or "release", got "${APP_VARIANT}"`);
  }
  return {
    name: 'Underfoot',
    identifier: 'com.underfoot.app',
    isDevelopment: false,
    serverUrl: parseServerUrl(UNDERFOOT_SERVER_URL),
  };
}
