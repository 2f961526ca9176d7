/** Libraries that ship as source or as ES modules. */
const UNCOMPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
];

/** The screens and the device services, once as each phone runs them. */
module.exports = {
  testTimeout: 60_000,
  // Vitest has the other half. On two cores, one process then runs both presets.
  maxWorkers: '50%',
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx'],
    modulePathIgnorePatterns: ['<rootDir>/.cache', '<rootDir>/dist'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
    transform: {
      '\\.[jt]sx?$': ['<rootDir>/scripts/lib/jestTransform.js', { platform }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED.join('|')})`],
  })),
};
