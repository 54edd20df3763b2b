import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';

import createAppConfig from 'app.config';
import {version} from 'package.json';
import {DARK_THEME, LIGHT_THEME} from 'theme/colors';

const RELEASE_SETTINGS = {
  NODE_ENV: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.invalid',
  GOOGLE_MAPS_ANDROID_API_KEY: 'android-key',
  GOOGLE_MAPS_IOS_API_KEY: 'ios-key',
  BUILD_NUMBER: '42',
};
const PNG_COLOR_TYPE_OFFSET = 25;
const PNG_COLOR_TYPE_RGB = 2;

function createConfig(settings) {
  jest.replaceProperty(process, 'env', settings);
  return createAppConfig();
}

function resolveConfig(options, settings = {}) {
  const env = {PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...settings};
  return JSON.parse(
    execFileSync('node_modules/.bin/expo', ['config', ...options, '--json'], {env}),
  );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['GOOGLE_MAPS_ANDROID_API_KEY', undefined],
  ['GOOGLE_MAPS_IOS_API_KEY', ' '],
  ['EXPO_PUBLIC_API_URL', undefined],
  ['EXPO_PUBLIC_API_URL', 'http://api.invalid'],
  ['EXPO_PUBLIC_API_URL', 'https://'],
  ['BUILD_NUMBER', '1.2'],
])('a release fails when %s is %p', (name, value) => {
  expect(() => createConfig({...RELEASE_SETTINGS, [name]: value})).toThrow(`${name} must be`);
});

test('a development build needs no settings and has its own identifiers', () => {
  expect(createConfig({})).toMatchObject({
    ios: {bundleIdentifier: 'com.lullwing.app.dev'},
    android: {package: 'com.lullwing.app.dev'},
  });
});

test('the dev project opens the development build', () => {
  const devConfig = resolveConfig(['dev']);
  const {slug, ios, android} = createConfig({});

  expect(devConfig).toMatchObject({
    slug,
    ios: {bundleIdentifier: ios.bundleIdentifier},
    android: {package: android.package},
  });
});

test('the splash screen has the page color of each theme', () => {
  expect(createConfig({}).plugins).toContainEqual([
    'expo-splash-screen',
    expect.objectContaining({
      backgroundColor: LIGHT_THEME.background,
      dark: expect.objectContaining({backgroundColor: DARK_THEME.background}),
    }),
  ]);
});

test('the iOS icon has no alpha channel', () => {
  const icon = readFileSync(createConfig({}).ios.icon.light);

  expect(icon[PNG_COLOR_TYPE_OFFSET]).toBe(PNG_COLOR_TYPE_RGB);
});

describe('the native projects of a release', () => {
  let ios, android;

  beforeAll(() => {
    ({ios, android} = resolveConfig(
      ['--type', 'introspect'],
      RELEASE_SETTINGS,
    )._internal.modResults);
  });

  test('have the package version and the build number', () => {
    expect(ios.infoPlist).toMatchObject({
      CFBundleShortVersionString: version,
      CFBundleVersion: '42',
    });
  });

  test('have the Google Maps key of their platform', () => {
    expect(ios.infoPlist.GMSApiKey).toBe('ios-key');
    expect(android.manifest.manifest.application[0]['meta-data']).toContainEqual({
      $: {'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'android-key'},
    });
  });

  test('declare only the Android permissions in use', () => {
    const names = android.manifest.manifest['uses-permission']
      .filter(({$}) => $['tools:node'] !== 'remove')
      .map(({$}) => $['android:name'].replace('android.permission.', ''));

    expect(names.sort()).toEqual([
      'ACCESS_NETWORK_STATE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('have no iOS usage description but the one that expo-dev-client removes at build time', () => {
    expect(Object.keys(ios.infoPlist).filter(key => key.endsWith('UsageDescription'))).toEqual([
      'NSLocalNetworkUsageDescription',
    ]);
  });

  test.each(['android:fullBackupContent', 'android:dataExtractionRules'])(
    'back up AsyncStorage through %s',
    attribute => {
      const resource = android.manifest.manifest.application[0].$[attribute];
      const rules = readFileSync(`${resource.replace('@xml', 'plugins/backupRules')}.xml`, 'utf8');

      expect(rules).toContain('<include domain="database" path="RKStorage" />');
    },
  );

  test('back up AsyncStorage on iOS', () => {
    expect(ios.infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(false);
  });

  test('allow the background task on iOS', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  });

  test.each([
    ['AsyncStorage_db_size_in_MB', '200'],
    ['android.extraMavenRepos', expect.stringContaining('@notifee/react-native/android/libs')],
  ])('set the Gradle property %s', (key, value) => {
    expect(android.gradleProperties).toContainEqual({type: 'property', key, value});
  });
});
