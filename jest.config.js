const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// Dates in tests are a walker's in Ireland, wherever the tests run.
process.env.TZ = 'Europe/Dublin';
// No address at all, so that a test that downloads boundaries cannot go on to ask Copernicus.
process.env.TOWNLAND_TERRAIN_URL = 'nowhere';

const ES_MODULES =
  'cheap-ruler|flatbush|flatqueue|polylabel|tinyqueue|pbf|quick-lru|p-retry|is-network-error|geojson-vt|@maplibre/vt-pbf|@mapbox/(vector-tile|point-geometry)';
const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/(build|dist|android|ios)/'],
  globalSetup: '<rootDir>/tests/support/globalSetup.js',
};

const inNode = {
  ...shared,
  testEnvironment: 'node',
  transform: {
    '\\.[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['@babel/preset-typescript'],
        plugins: ['@babel/plugin-transform-modules-commonjs'],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
};

const onPhone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.phone.test.ts?(x)'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/phoneSetup.js'],
  moduleNameMapper: {
    ...shared.moduleNameMapper,
    // The source, as Metro takes it. The compiled copy's gestures are not seen as worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable/index',
    '^@generated/(.*\\.json)$': '<rootDir>/build/test/district/$1',
    '^@generated/': '<rootDir>/tests/support/assetReference.js',
  },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULES}|`),
  ),
});

module.exports = {
  testTimeout: 180_000,
  projects: [
    {
      ...inNode,
      displayName: 'node',
      testMatch: ['<rootDir>/tests/**/*.test.ts'],
      testPathIgnorePatterns: ['\\.phone\\.test', '<rootDir>/tests/browser/'],
    },
    onPhone('ios'),
    onPhone('android'),
    {
      ...inNode,
      displayName: 'browser',
      testMatch: ['<rootDir>/tests/browser/*.test.ts'],
      globalSetup: '<rootDir>/tests/support/browserSetup.js',
    },
  ],
};
