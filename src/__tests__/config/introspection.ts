/** Runs the Expo CLI on the app config, as a build does. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import type { AndroidConfig, InfoPlist } from 'expo/config-plugins';

export const ROOT_DIRECTORY = path.join(__dirname, '../../..');
export const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  UNDERFOOT_SERVER_URL: 'https://api.example.com',
};

interface NativeResults {
  ios: { infoPlist: InfoPlist; entitlements: Record<string, unknown> };
  android: {
    manifest: AndroidConfig.Manifest.AndroidManifest;
    gradleProperties: AndroidConfig.Properties.PropertiesItem[];
    colors: AndroidConfig.Resources.ResourceXML;
    colorsNight: AndroidConfig.Resources.ResourceXML;
    styles: AndroidConfig.Resources.ResourceXML;
  };
}

export interface Introspection extends NativeResults {
  config: ExpoConfig;
}

export function runExpo(expoArguments: string[], environment: Record<string, string>): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: 'pipe',
  });
}

export function introspectConfig(environment: Record<string, string>): Introspection {
  const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json'], environment));
  return { config, ...config._internal.modResults };
}
