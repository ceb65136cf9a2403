const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  'expo[^/]*',
  '@expo[^/]*',
  'lucide-react-native',
  'standard-navigation',
];

const sharedConfig = {
  roots: ['<rootDir>/mobile', '<rootDir>/dev'],
  testEnvironment: '<rootDir>/dev/testing/environment.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/mobile/src/$1', '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

function createTransform(platform) {
  const options = {
    configFile: require.resolve('./mobile/babel.config.js'),
    caller: { name: 'metro', bundler: 'metro', platform },
  };
  return { '\\.m?[jt]sx?$': ['babel-jest', options] };
}

/** `*.test.tsx` files render the app, once under each phone preset. */
function createPhoneProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.test.tsx'],
    testEnvironmentOptions: { customExportConditions: ['require', 'react-native'] },
    resolver: 'react-native-worklets/jest/resolver.js',
    transform: createTransform(platform),
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testMatch: ['**/*.test.ts'],
      transform: createTransform('ios'),
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};
