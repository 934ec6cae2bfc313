const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  '@gorhom',
  '@iternio',
  '@noble',
  'uniwind',
  'jose',
  'polylabel',
  'tinyqueue',
  'rbush',
  'quickselect',
  'robust-predicates',
];
const FOLDERS = '<rootDir>/{src,adapters,demo,dev,packages,modules,plugins,scripts,test}/**';
const NATIVE_TESTS = [`${FOLDERS}/*.test.tsx`, `${FOLDERS}/*.native.test.ts`];

const shared = {
  moduleNameMapper: { '\\.css$': '<rootDir>/test/jest/no-styles.js', '^@/(.*)$': '<rootDir>/src/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${ESM_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const logic = {
  ...shared,
  displayName: 'logic',
  testEnvironment: 'node',
  testMatch: [`${FOLDERS}/*.test.ts`],
  testPathIgnorePatterns: ['\\.native\\.test\\.ts$', '<rootDir>/test/captures/', '<rootDir>/test/sync/'],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: NATIVE_TESTS,
  testEnvironment: '<rootDir>/test/jest/environment.js',
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/jest/native-modules.js'],
});

module.exports = { projects: [logic, phone('ios'), phone('android')], testTimeout: 180_000 };
