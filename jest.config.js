const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'd3-[^/]*',
  'immer',
  'react-redux',
  'uuid',
];

const sharedConfig = {
  transform: { '\\.(mjs|[jt]sx?)$': 'babel-jest' },
  // victory-native requires the ES builds, whose transformation takes minutes. The CommonJS builds need none.
  moduleNameMapper: { '^(victory[^/]*)/es$': '$1' },
  setupFilesAfterEnv: ['<rootDir>/test/setupTimers.ts'],
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 240_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    // Rules and the data layer, without the cost of loading React Native.
    { ...sharedConfig, displayName: 'node', testEnvironment: 'node', testMatch: ['<rootDir>/**/*.test.ts'] },
    {
      ...sharedConfig,
      displayName: 'ios',
      preset: '@react-native/jest-preset',
      setupFiles: ['<rootDir>/test/setupReactNative.ts', '@shopify/flash-list/jestSetup'],
      testMatch: ['<rootDir>/**/*.test.tsx'],
    },
  ],
};
