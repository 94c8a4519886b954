const UNCOMPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  'gifted-charts-core',
  '@exodus/bytes',
];

function createProject(platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    testMatch,
    resolver: '<rootDir>/tests/support/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/tests/support/setup.js'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transformIgnorePatterns: [`/node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')}))`],
  };
}

module.exports = {
  testTimeout: 60_000,
  // The default leaves one core idle, which on two cores means a single worker.
  maxWorkers: '100%',
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Screens and services have platform branches; the other modules do not.
    createProject('android', ['**/*.test.tsx', '**/services/*.test.ts']),
  ],
};
