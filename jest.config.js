const ESM_PACKAGES =
  '@?react-native[^/]*|@react-navigation|standard-navigation|@op-engineering|@exodus|htmlparser2|entities|dom[^/]*|postal-mime';
const transformIgnorePatterns = [`node_modules/(?!(${ESM_PACKAGES})/)`];

const NODE_BABEL_OPTIONS = {
  configFile: false,
  presets: [
    ['@babel/preset-env', { targets: { node: 'current' } }],
    '@babel/preset-typescript',
  ],
};

module.exports = {
  testTimeout: 60000,
  projects: [
    {
      displayName: 'logic',
      testMatch: ['<rootDir>/test/**/*.test.ts'],
      testEnvironment: '<rootDir>/test/support/TimeZoneEnvironment.js',
      transform: {
        '\\.m?[jt]s$': ['babel-jest', NODE_BABEL_OPTIONS],
      },
      transformIgnorePatterns,
    },
    {
      displayName: 'components',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/test/**/*.test.tsx'],
      transform: {
        // Metro resolves `import()` itself, so the preset leaves it as it is.
        '/src/store/imports/.+\\.ts$': ['babel-jest', NODE_BABEL_OPTIONS],
      },
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setupComponents.ts'],
      transformIgnorePatterns,
    },
  ],
};
