const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const sharedOptions = {
  roots: ['<rootDir>/src', '<rootDir>/dev'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/dev/jest/empty-stylesheet.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
};

function createScreenProject(platform, { watchPlugins, ...preset }) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return {
    ...preset,
    ...sharedOptions,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: { ...sharedOptions.moduleNameMapper, ...preset.moduleNameMapper },
    transform: { ...preset.transform, '\\.[jt]sx?$': ['babel-jest', { caller }] },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...sharedOptions, displayName: 'unit', testMatch: ['**/*.test.ts', '!**/*.integration.test.ts'] },
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
    { ...sharedOptions, displayName: 'integration', testMatch: ['**/*.integration.test.ts'] },
  ],
};
