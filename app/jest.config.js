const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These ship as ES modules only, so Babel has to see them too.
const ALSO_TRANSFORMED = '@iconify-icons|@shopify/flash-list|@gorhom|p-limit|yocto-queue';

const project = (platform, folder) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: [`<rootDir>/${folder}/**/*.test.js`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/nativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/eachTest.js'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    // The phone's build of axios needs XMLHttpRequest; Node's speaks real HTTP to the real server.
    '^axios$': require.resolve('axios'),
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ALSO_TRANSFORMED}|`)
  ),
});

module.exports = {
  projects: [project('android', 'test'), project('ios', 'test/bothPlatforms')],
  testTimeout: 60_000,
  // Tests often wait for the server, so no core is kept spare.
  maxWorkers: '100%',
  // A worker keeps each file's modules, and with gigabytes of them is too slow to exit.
  workerIdleMemoryLimit: '1GB',
};
