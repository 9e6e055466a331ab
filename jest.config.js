const ESM_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  '@scure',
  '@noble',
  'victory',
  'uuid',
  'fast-check',
  'pure-rand',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dist/', '<rootDir>/dev/dist/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${ESM_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

const buildPhoneProject = (platform) => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  setupFiles: ['<rootDir>/__tests__/support/phoneSetup.ts'],
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: ['<rootDir>/__tests__/sync/'],
});

module.exports = {
  // The first screen test of a cold run transforms every module of the app.
  testTimeout: 300_000,
  projects: [
    buildPhoneProject('ios'),
    buildPhoneProject('android'),
    {
      // The app's services against the real server and PostgreSQL.
      ...sharedConfig,
      displayName: 'sync',
      testEnvironment: 'node',
      transform: {
        '\\.[jt]sx?$': [
          'babel-jest',
          { caller: { name: 'metro', platform: 'web', isServer: true } },
        ],
      },
      globalSetup: '<rootDir>/__tests__/support/startServer.ts',
      globalTeardown: '<rootDir>/__tests__/support/stopServer.ts',
      testMatch: ['<rootDir>/__tests__/sync/**/*.test.ts'],
    },
  ],
};
