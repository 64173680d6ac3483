/** Covers the files that plugins write, which introspection skips. */
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { RELEASE_ENVIRONMENT, ROOT_DIRECTORY, runExpo } from './introspection';

const CONFIG_PATHS = ['app.config.ts', 'package.json', 'assets', 'config', 'plugins', 'src/theme'];
const RESOURCE_PATH = 'android/app/src/main/res';

let projectDirectory: string;

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'underfoot-prebuild-'));
  for (const name of CONFIG_PATHS) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules'),
  );
  runExpo(
    ['prebuild', projectDirectory, '--platform', 'android', '--no-install'],
    RELEASE_ENVIRONMENT,
  );
});

afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('the generated Android project', () => {
  it.each([
    ['backup_rules', 'full-backup-content'],
    ['data_extraction_rules', 'cloud-backup'],
    ['data_extraction_rules', 'device-transfer'],
  ])('includes the databases and nothing else in %s, %s', (resourceName, element) => {
    expect(readProjectFile(`${RESOURCE_PATH}/xml/${resourceName}.xml`)).toContain(
      `<${element}><include domain="database" path="." /></${element}>`,
    );
  });

  it('may use plain http in a debug build, to reach the development server', () => {
    expect(readProjectFile('android/app/src/debug/AndroidManifest.xml')).toContain(
      'android:usesCleartextTraffic="true"',
    );
  });

  it.each([
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/notification_icon.png',
    'drawable-xxxhdpi/splashscreen_logo.png',
    'drawable-night-xxxhdpi/splashscreen_logo.png',
  ])('has the image %s', (imagePath) => {
    expect(existsSync(path.join(projectDirectory, RESOURCE_PATH, imagePath))).toBe(true);
  });
});
