const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'nativewind',
];

// The platforms differ in the device adapters and the sheets, so Android runs those and the driver's screens.
const TEST_PATTERNS = {
  ios: ['**/*.test.{ts,tsx}'],
  android: [
    '**/src/app.test.tsx',
    '**/src/{components,device,navigation,tracking}/**/*.test.{ts,tsx}',
    '**/src/features/{auth,entries,location,my-trips,photos,sync}/**/*.test.{ts,tsx}',
  ],
};

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testMatch: TEST_PATTERNS[platform],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/empty-module.ts',
      // Metro also reads the source. In the CommonJS build, worklets capture and enumerate all of react-native.
      '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = { projects: ['ios', 'android'].map(createProject), maxWorkers: '100%', testTimeout: 60_000 };
