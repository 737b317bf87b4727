const { transform } = require('jest-expo/jest-preset');

// Otherwise Expo replaces `fetch` with its native one, which is a stub under Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ESM_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'supercluster',
  'kdbush',
  'react-error-boundary',
];

module.exports = {
  preset: 'jest-expo',
  rootDir: '../..',
  roots: ['<rootDir>/tests/acceptance'],
  testEnvironment: '<rootDir>/tests/acceptance/support/environment.mjs',
  transform: {
    ...transform,
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        ...transform['\\.[jt]sx?$'][1],
        configFile: require.resolve('./babel.config.js'),
        // Screens are loaded with import(), which Jest's module system lacks.
        plugins: ['@babel/plugin-transform-dynamic-import'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ESM_PACKAGES.join('|')})`],
  moduleNameMapper: {
    // WatermelonDB's own Node driver: the same adapter and SQL as on a phone.
    '^\\./makeDispatcher$':
      '<rootDir>/node_modules/@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js',
    '^lucide-react-native/icons/(.+)$':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  setupFilesAfterEnv: ['<rootDir>/tests/acceptance/support/setup.js'],
  // The first test of a run also compiles the app.
  testTimeout: 180_000,
};
