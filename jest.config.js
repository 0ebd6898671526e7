// Not Vietnam's zone, so that code which uses the device's zone fails.
process.env.TZ = 'UTC';

const setupFastCheck = '<rootDir>/test/support/setupFastCheck.ts';

/** Rules, storage and files need no React Native, and run once under Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{domain,storage,state,files,project}/**/*.test.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  setupFiles: [setupFastCheck],
};

/** Prefixes of the packages that ship ES modules or Flow. */
const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'nanoid',
  'react-error-boundary',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,adapters,components,screens}/**/*.test.{ts,tsx}'],
    // The screens are tested as React Compiler builds them.
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', setupFastCheck],
    transformIgnorePatterns: [
      `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
    // Metro takes this entry's source. Its CommonJS build loses the markers of its worklets.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/support/setupReactNative.ts'],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first screen test of a run compiles the whole app.
  testTimeout: 120_000,
};
