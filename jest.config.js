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

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    modulePaths: ['<rootDir>'],
    modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/dist'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: {'\\.mjs$': 'babel-jest'},
    transformIgnorePatterns: [`/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
  };
}

module.exports = {
  testTimeout: 180_000,
  // Tests that render (.tsx) run on both platforms. Tests of pure functions (.ts) run once.
  projects: [
    createProject('ios', ['**/*.test.ts', '**/*.test.tsx']),
    createProject('android', ['**/*.test.tsx']),
  ],
};
