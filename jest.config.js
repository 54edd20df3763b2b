const {availableParallelism} = require('node:os');

// Without this, jest-expo replaces `fetch` with a stub and no request reaches the test server.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
// The automatic cleanup yields first, so timers fire outside `act`. test/setup.ts replaces it.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';
// A zone far from UTC exposes code that formats in the device's zone instead of the airport's.
process.env.TZ = 'Pacific/Auckland';

const ES_MODULE_PACKAGES = [
  '@expo',
  '@notifee',
  '@react-native',
  '@react-navigation',
  'd3-',
  'expo',
  'internmap',
  'react-native',
  'standard-navigation',
];

// The `.test.ts` files of these directories import nothing from React Native.
const NODE_DIRECTORIES = 'content|scripts|test|theme|utils';
const CONSOLE_SETUP = '<rootDir>/test/support/failOnConsoleWarning.ts';

const SHARED_OPTIONS = {
  modulePaths: ['<rootDir>'],
  modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dist'],
  // Reading a global is slow in Jest's sandbox, and geometry code reads this one in its inner loops.
  sandboxInjectedGlobals: ['Math'],
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
};

const NODE_PROJECT = {
  ...SHARED_OPTIONS,
  displayName: 'node',
  testMatch: [`<rootDir>/@(${NODE_DIRECTORIES})/**/*.test.ts`],
  setupFilesAfterEnv: [CONSOLE_SETUP],
  transform: {'\\.m?[jt]s$': 'babel-jest'},
};

function createPlatformProject(platform, testMatch) {
  return {
    ...SHARED_OPTIONS,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testEnvironment: '<rootDir>/test/support/testEnvironment.js',
    testMatch,
    testPathIgnorePatterns: ['/node_modules/', `<rootDir>/(${NODE_DIRECTORIES})/.*\\.ts$`],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts', CONSOLE_SETUP],
    transform: {'\\.mjs$': 'babel-jest'},
  };
}

module.exports = {
  // Tests also wait for timers and the server, so one worker would leave its core partly idle.
  maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
  testTimeout: 180_000,
  // Tests that render (.tsx) run on both platforms. Other tests (.ts) run once.
  projects: [
    NODE_PROJECT,
    createPlatformProject('ios', ['**/*.test.{ts,tsx}']),
    createPlatformProject('android', ['**/*.test.tsx']),
  ],
};
