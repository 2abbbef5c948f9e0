// Large libraries with no Flow types, which need nothing of Babel's.
const PLAIN_LIBRARIES =
  '/node_modules/(expo-router|react-native-(reanimated|worklets|gesture-handler|screens|svg))/.+\\.[jt]sx?$';
const OUR_SCREENS = '^(?!.*/(node_modules|tests/app)/).*/(app|src)/.+\\.tsx?$';

// These reach the keychain's prompts, location, the map, the share sheet, the keyboard and the system's own windows.
const WHERE_PLATFORMS_DIFFER = '{biometrics,shop,keyboard-and-overlays,slot-and-receipt}';

/** The real routes under one of jest-expo's phone presets. */
function project(platform, testFiles) {
  const preset = { ...require(`jest-expo/${platform}/jest-preset`) };
  delete preset.watchPlugins;
  const SOURCES = '\\.[jt]sx?$';
  const [babel, options] = preset.transform[SOURCES];
  // Metro handles the import() that loads a language. Jest does not.
  const babelOptions = { ...options, plugins: ['dynamic-import-node'] };
  return {
    ...preset,
    displayName: platform,
    transform: {
      [PLAIN_LIBRARIES]: ['<rootDir>/tests/app/support/compile-library.js', { platform }],
      // The app ships through the React Compiler, which leaves libraries alone.
      [OUR_SCREENS]: [babel, { ...babelOptions, caller: { ...options.caller, supportsReactCompiler: true } }],
      ...preset.transform,
      [SOURCES]: [babel, babelOptions],
    },
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/core', '<rootDir>/tests/app'],
    testMatch: [`<rootDir>/tests/app/${testFiles}.test.ts`],
    testEnvironment: '<rootDir>/tests/app/support/environment.js',
    setupFilesAfterEnv: ['<rootDir>/tests/app/support/setup.ts'],
  };
}

module.exports = {
  projects: [project('ios', '*'), project('android', WHERE_PLATFORMS_DIFFER)],
  globalSetup: '<rootDir>/tests/app/support/start-servers.js',
  globalTeardown: '<rootDir>/tests/app/support/stop-servers.js',
  maxWorkers: 2,
  testTimeout: 240_000,
  // The app keeps timers for as long as it runs, such as the cache's.
  forceExit: true,
};
