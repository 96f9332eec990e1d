const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = [
  'standard-navigation',
  'heroui-native',
  'uniwind',
  'lucide-react-native',
  'gifted-charts-core',
  '@shopify/flash-list',
];

const PHONE_TESTS = ['<rootDir>/test/acceptance/', '<rootDir>/src/platform/expo/'];

function createBaseConfig(platform) {
  const caller = { name: 'metro', bundler: 'metro', platform };
  return {
    transform: {
      '\\.([jt]sx?|mjs)$': ['babel-jest', { presets: ['expo/internal/babel-preset'], caller }],
    },
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/emptyStylesheet.js',
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
    },
  };
}

function createPhoneProject(platform) {
  const [packagePattern, ...otherPatterns] = transformIgnorePatterns;
  return {
    ...createBaseConfig(platform),
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhone.ts'],
    testMatch: PHONE_TESTS.map((directory) => `${directory}**/*.test.{ts,tsx}`),
    transformIgnorePatterns: [
      packagePattern.replace('(?!(', `(?!(${UNTRANSPILED_PACKAGES.join('|')}|`),
      ...otherPatterns,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...createBaseConfig('ios'),
      displayName: 'unit',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', ...PHONE_TESTS],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
