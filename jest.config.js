// These ship JSX, Flow, ES modules or font files only.
const untranspiled = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@bam.tech',
  '@maplibre',
  '@expo-google-fonts',
  'gifted-charts-core',
  'nanoid',
  'standard-navigation',
]

module.exports = {
  preset: '@react-native/jest-preset',
  cacheDirectory: '<rootDir>/.cache/jest',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/{src,test/app}/**/*.test.{ts,tsx}'],
  testTimeout: 600_000,
  // Most of a first run goes on compiling React Native, which several workers would each do.
  maxWorkers: 1,
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/support/native-modules.ts',
    '<rootDir>/test/support/seed-properties.ts',
    '<rootDir>/test/support/hermes-limits.ts',
  ],
}
