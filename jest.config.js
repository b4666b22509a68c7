const iosProject = {
  preset: 'jest-expo',
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/scripts'],
  testMatch: ['**/*.test.{js,ts,tsx}'],
  moduleNameMapper: {
    // Only the Node build reaches the loopback HTTP servers that tests start.
    '^axios$': '<rootDir>/node_modules/axios/dist/node/axios.cjs',
    // The CommonJS build loads native modules that the preset does not mock.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/dev/jest/setup.js'],
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@?expo|@gorhom|@shopify/flash-list|@formatjs|standard-navigation))',
  ],
};

const androidProject = {
  ...iosProject,
  displayName: 'android',
  preset: 'jest-expo/android',
  testMatch: ['<rootDir>/src/device/productionEntry.test.tsx'],
};

module.exports = { testTimeout: 30_000, projects: [iosProject, androidProject] };
