const setupFastCheck = '<rootDir>/test/support/setupFastCheck.ts';

/** Rules, storage and files need no React Native, and run once under Node. */
const nodeProject = {
  displayName: 'node',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/test/{domain,storage,state,files,project}/**/*.test.ts'],
  transform: { '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', platform: 'ios' } }] },
  setupFiles: [setupFastCheck],
};

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/{acceptance,adapters,components,screens}/**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', setupFastCheck],
    setupFilesAfterEnv: ['<rootDir>/test/support/setupReactNative.ts'],
  };
}

module.exports = {
  projects: [nodeProject, createPlatformProject('ios'), createPlatformProject('android')],
  // The first screen test of a run compiles the whole app.
  testTimeout: 120_000,
};
