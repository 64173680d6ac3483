/** Reads the libraries' own manifests, which a native build merges and introspection does not. */
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './introspection';
import { packages } from '../../../package-lock.json';

const PACKAGE_DIRECTORIES = Object.keys(packages)
  .filter((packagePath) => packagePath.startsWith('node_modules/'))
  .map((packagePath) => path.join(ROOT_DIRECTORY, packagePath));

/** Returns each distinct first group that `pattern` captures in the files. */
function collectMatches(filePaths: string[], pattern: RegExp): string[] {
  const matches = filePaths
    .filter((filePath) => existsSync(filePath))
    .flatMap((filePath) => [...readFileSync(filePath, 'utf8').matchAll(pattern)]);
  return [...new Set(matches.flatMap((match) => match[1] ?? []))];
}

export function listLibraryPermissions(): string[] {
  return collectMatches(
    PACKAGE_DIRECTORIES.map((directory) =>
      path.join(directory, 'android/src/main/AndroidManifest.xml'),
    ),
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
}

export function listLibraryPrivacyCategories(): string[] {
  const manifestPaths = PACKAGE_DIRECTORIES.filter((directory) =>
    ['ios', 'React'].some((name) => existsSync(path.join(directory, name))),
  ).flatMap((directory) =>
    readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.xcprivacy'))
      .map((fileName) => path.join(directory, fileName)),
  );
  return collectMatches(manifestPaths, /(NSPrivacyAccessedAPICategory\w+)/g);
}
