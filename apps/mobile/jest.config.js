/** These ship untranspiled, in addition to the packages that jest-expo knows of. */
const untranspiled = ['@shopify/flash-list', '@formatjs', '@hookform'];

function projectFor(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);

  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
    moduleNameMapper: {
      '^lucide-react-native/icons/': '<rootDir>/test/support/icon-stub.ts',
    },
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${untranspiled.join('|')}|`),
    ),
  };
}

module.exports = {
  projects: ['ios', 'android'].map(projectFor),
  // The default leaves a core idle, which on two cores doubles the time.
  maxWorkers: '100%',
  // The first test of a cold run also compiles the app.
  testTimeout: 120_000,
};
