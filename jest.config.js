const ES_MODULE_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  'p-limit',
  'pbf',
  'yocto-queue',
  'htmlparser2',
  'dom(handler|utils|elementtype|-serializer)',
  'entities',
  'eld/',
  'franc',
  'trigram-utils',
  'n-gram',
  'collapse-white-space',
];

module.exports = {
  preset: 'jest-expo/ios',
  resolver: 'react-native-worklets/jest/resolver',
  // eld exports only to `import`, and Babel turns that into `require`.
  moduleNameMapper: { '^eld/(.+)$': '<rootDir>/node_modules/eld/src/entries/static.$1.js' },
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setUpJest.js'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
  testTimeout: 60_000,
};
