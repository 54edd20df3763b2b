const {version} = require('./package.json');
const {BLOCKED_PERMISSIONS, USED_PERMISSIONS} = require('./plugins/androidPermissions');

const RELEASE_IDENTIFIER = 'com.lullwing.app';
const MAP_KEY_VARIABLES = ['GOOGLE_MAPS_ANDROID_API_KEY', 'GOOGLE_MAPS_IOS_API_KEY'];
const PRIMARY_COLOR = '#1B5FD1';
const ASYNC_STORAGE_SIZE_MB = 200;
// Gradle resolves this path from android/app.
const NOTIFEE_MAVEN_DIRECTORY = '../../node_modules/@notifee/react-native/android/libs';

const SPLASH_OPTIONS = {
  image: './assets/images/splash-light.png',
  // Android crops the image to a circle of 192 dp.
  imageWidth: 168,
  backgroundColor: '#F3F6FB',
  dark: {image: './assets/images/splash-dark.png', backgroundColor: '#0A1426'},
};

function validateReleaseSettings(environment) {
  const apiUrl = environment.EXPO_PUBLIC_API_URL ?? '';
  const errors = MAP_KEY_VARIABLES.filter(name => !environment[name]?.trim()).map(
    name => `${name} must be set`,
  );
  if (!apiUrl.startsWith('https://') || !URL.canParse(apiUrl)) {
    errors.push(`EXPO_PUBLIC_API_URL must be an https URL, got "${apiUrl}"`);
  }
  if (errors.length > 0) {
    throw new Error(`Invalid release settings: ${errors.join('; ')}`);
  }
}

function parseBuildNumber(text = '1') {
  if (!/^[1-9]\d*$/.test(text)) {
    throw new Error(`BUILD_NUMBER must be a positive integer, got "${text}"`);
  }
  return Number(text);
}

function listPlugins(isRelease) {
  return [
    'expo-background-task',
    ['expo-build-properties', {android: {extraMavenRepos: [NOTIFEE_MAVEN_DIRECTORY]}}],
    ['expo-dev-client', {addGeneratedScheme: !isRelease}],
    [
      'expo-notifications',
      {
        icon: './assets/images/notification-icon.png',
        color: PRIMARY_COLOR,
        mode: isRelease ? 'production' : 'development',
      },
    ],
    ['expo-secure-store', {faceIDPermission: false, configureAndroidBackup: false}],
    ['expo-splash-screen', SPLASH_OPTIONS],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_API_KEY,
        iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_API_KEY,
      },
    ],
    './plugins/withAsyncStorageBackup',
    ['./plugins/withAsyncStorageSize', {sizeMb: ASYNC_STORAGE_SIZE_MB}],
  ];
}

module.exports = function createAppConfig() {
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease) {
    validateReleaseSettings(process.env);
  }
  // A native project that skipped the validation has another identifier, so no store accepts it.
  const identifier = isRelease ? RELEASE_IDENTIFIER : `${RELEASE_IDENTIFIER}.dev`;
  const buildNumber = parseBuildNumber(process.env.BUILD_NUMBER);
  return {
    name: isRelease ? 'Lullwing' : 'Lullwing Dev',
    slug: 'lullwing',
    scheme: 'lullwing',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: PRIMARY_COLOR,
    icon: './assets/images/icon.png',
    ios: {
      bundleIdentifier: identifier,
      buildNumber: String(buildNumber),
      icon: {light: './assets/images/icon.png', dark: './assets/images/icon-dark.png'},
      config: {usesNonExemptEncryption: false},
    },
    android: {
      package: identifier,
      versionCode: buildNumber,
      adaptiveIcon: {
        backgroundImage: './assets/images/adaptive-background.png',
        foregroundImage: './assets/images/adaptive-foreground.png',
        monochromeImage: './assets/images/adaptive-monochrome.png',
      },
      permissions: USED_PERMISSIONS,
      blockedPermissions: BLOCKED_PERMISSIONS,
    },
    plugins: listPlugins(isRelease),
  };
};
