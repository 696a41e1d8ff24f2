/** Packages that are published as ES modules, or with untransformed JSX. */
const UNTRANSPILED_PACKAGES = ['react-native[^/]*', '@react-native[^/]*', '@rneui', '@shopify/flash-list'];

module.exports = {
    preset: '@react-native/jest-preset',
    roots: ['<rootDir>/__tests__', '<rootDir>/src'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/__tests__/support/setup.ts'],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/configureTestingLibrary.ts'],
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    // With an empty cache, the first test that starts the app compiles every screen.
    testTimeout: 120_000,
};
