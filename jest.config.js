const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const UNCOMPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  'expo',
  'react-freeze',
  'react-native',
  'standard-navigation',
  'uniwind',
];

const sharedOptions = {
  moduleNameMapper: {
    '\\.css$': '<rootDir>/dev/jest/empty-stylesheet.js',
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@dev/(.*)$': '<rootDir>/dev/$1',
  },
};

const nodeTransform = { '\\.[jt]s$': ['babel-jest', { caller: { name: 'metro', bundler: 'jest', isServer: true } }] };

function createScreenProject(platform, { watchPlugins, ...preset }) {
  const caller = { name: 'metro', bundler: 'jest', platform };
  return {
    ...preset,
    ...sharedOptions,
    displayName: platform,
    testMatch: ['**/*.test.tsx'],
    moduleNameMapper: { ...sharedOptions.moduleNameMapper, ...preset.moduleNameMapper },
    resolver: '<rootDir>/dev/jest/resolver.js',
    setupFiles: [...preset.setupFiles, '<rootDir>/dev/jest/native-module-mocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/dev/jest/screen-test-setup.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`, ...preset.transformIgnorePatterns.slice(1)],
    transform: {
      // As in Metro, React Compiler processes the app's code and not its packages.
      '/node_modules/.+\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, isNodeModule: true } }],
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, supportsReactCompiler: true } }],
    },
  };
}

module.exports = {
  maxWorkers: '100%',
  testTimeout: 60_000,
  projects: [
    { ...sharedOptions, displayName: 'unit', transform: nodeTransform, testMatch: ['**/*.test.ts', '!**/*.integration.test.ts'] },
    createScreenProject('ios', iosPreset),
    createScreenProject('android', androidPreset),
    { ...sharedOptions, displayName: 'integration', transform: nodeTransform, testMatch: ['**/*.integration.test.ts'] },
  ],
};
