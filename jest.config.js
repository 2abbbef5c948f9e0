// Large libraries with no Flow types, which need nothing of Babel's.
const PLAIN_LIBRARIES =
  '/node_modules/(expo-router|react-native-(reanimated|worklets|gesture-handler|screens|svg))/.+\\.[jt]sx?$';

/** The real routes under one of jest-expo's phone presets. */
function project(platform) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  delete preset.watchPlugins;
  const SOURCES = '\\.[jt]sx?$';
  const [babel, options] = preset.transform[SOURCES];
  return {
    ...preset,
    transform: {
      [PLAIN_LIBRARIES]: ['<rootDir>/tests/app/support/compile-library.js', { platform }],
      ...preset.transform,
      // Metro handles the import() that loads a language. Jest does not.
      [SOURCES]: [babel, { ...options, plugins: ['dynamic-import-node'] }],
    },
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/core', '<rootDir>/tests/app'],
    testMatch: ['<rootDir>/tests/app/**/*.test.ts?(x)'],
    testEnvironment: '<rootDir>/tests/app/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/tests/app/support/start-servers.js',
  globalTeardown: '<rootDir>/tests/app/support/stop-servers.js',
  maxWorkers: 2,
  testTimeout: 240_000,
  // The app keeps timers for as long as it runs, such as the cache's.
  forceExit: true,
};
