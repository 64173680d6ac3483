import { type Introspection, introspectConfig, RELEASE_ENVIRONMENT } from './introspection';
import { listLibraryPermissions, listLibraryPrivacyCategories } from './libraries';
import { DARK_PALETTE, LIGHT_PALETTE } from '../../theme/palettes';

let release: Introspection;

beforeAll(() => {
  release = introspectConfig(RELEASE_ENVIRONMENT);
});

describe('the release config', () => {
  it('has the store name and identifiers', () => {
    expect(release.config).toMatchObject({
      name: 'Underfoot',
      ios: { bundleIdentifier: 'com.underfoot.app' },
      android: { package: 'com.underfoot.app' },
    });
  });

  it('gives the app the server address', () => {
    expect(release.config.extra?.serverUrl).toBe('https://api.example.com');
  });

  it('fails without a server address', () => {
    const environment = { ...RELEASE_ENVIRONMENT, UNDERFOOT_SERVER_URL: '' };

    expect(() => introspectConfig(environment)).toThrow('UNDERFOOT_SERVER_URL must be an https');
  });
});

describe('the iOS release', () => {
  it('has no entitlement, not even for push', () => {
    expect(release.ios.entitlements).toEqual({});
  });

  it('explains each permission that it can request', () => {
    const descriptions = Object.entries(release.ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(descriptions)).toEqual({
      NSFaceIDUsageDescription: expect.stringContaining('unlock your journal'),
      NSMicrophoneUsageDescription: expect.stringContaining('speak a journal entry'),
      NSSpeechRecognitionUsageDescription: expect.stringContaining('text for your journal'),
      // A build phase of expo-dev-launcher deletes this key from a release if it has this text.
      NSLocalNetworkUsageDescription: expect.stringContaining('Expo Dev Launcher'),
    });
  });

  it('runs in the background for audio only', () => {
    expect(release.ios.infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  it('refuses plain http', () => {
    expect(release.ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  it('includes the records in backups', () => {
    expect(release.ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  it('opens its own links and not those of the development server', () => {
    expect(release.ios.infoPlist.CFBundleURLTypes).toEqual([
      { CFBundleURLSchemes: ['underfoot', 'com.underfoot.app'] },
    ]);
  });

  it('follows the system appearance', () => {
    expect(release.ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });

  it('declares a reason for each restricted API that a library uses', () => {
    const apiTypes = release.config.ios?.privacyManifests?.NSPrivacyAccessedAPITypes ?? [];

    expect(apiTypes.map((apiType) => apiType.NSPrivacyAccessedAPIType).sort()).toEqual(
      listLibraryPrivacyCategories().sort(),
    );
  });

  it('declares no tracking', () => {
    expect(release.config.ios?.privacyManifests?.NSPrivacyTracking).toBe(false);
  });
});

describe('the Android release', () => {
  function getApplication() {
    return release.android.manifest.manifest.application?.[0];
  }

  function listMergedPermissions(): string[] {
    const entries = (release.android.manifest.manifest['uses-permission'] ?? []).map(({ $ }) => $);
    const removedNames = entries
      .filter((entry) => entry['tools:node'] === 'remove')
      .map((entry) => entry['android:name']);
    const names = [...entries.map((entry) => entry['android:name']), ...listLibraryPermissions()];
    return [...new Set(names)].filter((name) => !removedNames.includes(name)).sort();
  }

  it('has only the permissions that it uses, counting those of its libraries', () => {
    expect(listMergedPermissions()).toEqual([
      'android.permission.DETECT_SCREEN_CAPTURE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it('has a foreground service for playback only', () => {
    expect(getApplication()?.service).toMatchObject([
      { $: { 'android:foregroundServiceType': 'mediaPlayback' } },
    ]);
  });

  it('refuses plain http', () => {
    expect(getApplication()?.$).not.toHaveProperty('android:usesCleartextTraffic');
  });

  it('is backed up by its own rules', () => {
    expect(getApplication()?.$).toMatchObject({
      'android:allowBackup': 'true',
      'android:fullBackupContent': '@xml/backup_rules',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  it('lets storage grow to 200 MB', () => {
    expect(release.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '200',
    });
  });

  it('stays in portrait', () => {
    expect(getApplication()?.activity?.[0]?.$['android:screenOrientation']).toBe('portrait');
  });

  it('opens its own links and not those of the development server', () => {
    const filters = getApplication()?.activity?.[0]?.['intent-filter'] ?? [];

    expect(filters.flatMap((filter) => filter.data ?? [])).toEqual([
      { $: { 'android:scheme': 'underfoot' } },
    ]);
  });

  it.each([
    ['icon', '@drawable/notification_icon'],
    ['color', '@color/notification_icon_color'],
  ])('sets the notification %s', (attribute, resource) => {
    expect(getApplication()?.['meta-data']).toContainEqual({
      $: {
        'android:name': `expo.modules.notifications.default_notification_${attribute}`,
        'android:resource': resource,
      },
    });
  });

  it('tints native controls with the accent colour', () => {
    const theme = release.android.styles.resources.style?.find(({ $ }) => $.name === 'AppTheme');

    expect(theme?.item).toContainEqual({ $: { name: 'colorAccent' }, _: '@color/colorAccent' });
  });

  it.each([
    ['colors', LIGHT_PALETTE],
    ['colorsNight', DARK_PALETTE],
  ] as const)('takes the accent and splash %s from the palette', (resourceFile, palette) => {
    expect(release.android[resourceFile].resources.color).toEqual(
      expect.arrayContaining([
        { $: { name: 'colorAccent' }, _: palette.primary },
        { $: { name: 'splashscreen_background' }, _: palette.background },
      ]),
    );
  });
});
