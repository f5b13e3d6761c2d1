import antfu from '@antfu/eslint-config';
import { groupBy } from 'es-toolkit';

// The lint plugins call Object.groupBy, which Node 20 lacks.
Object.groupBy ??= (items, getKey) => groupBy([...items], getKey);

const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

// A module may import only from the levels after its own.
const LAYER_LEVELS = [['app'], ['features'], ['components', 'stores'], ['lib'], ['domain']];
const FEATURE_LEVELS = [['audits'], ['summary'], ['spaces'], ['fixtures', 'controls'], ['photos'], ['settings'], ['sync'], ['auth']];

const parentImports = { regex: '^\\.\\./', message: 'Import from another directory through the @/ alias.' };
const devImports = { regex: '^@dev/', message: 'Only tests may import from dev/.' };
const firebaseImports = { regex: '^@?firebase(/|$)', message: 'Only src/lib/firebase may import the Firebase SDK.' };
const platformImports = {
  regex: '^(@expo|@react-|expo|react)',
  allowTypeImports: true,
  message: 'This directory must load in plain Node, without React, React Native or Expo.',
};

function getUpstreamImports(levels, name, aliasPrefix) {
  const levelIndex = levels.findIndex(level => level.includes(name));
  return levels.slice(0, levelIndex + 1).flat().filter(otherName => otherName !== name).map(otherName => ({
    regex: `^${aliasPrefix}${otherName}/`,
    message: `Imports point one way: ${levels.map(level => level.join(', ')).join(' → ')}.`,
  }));
}

function getLayerRestrictions(layer) {
  return getUpstreamImports(LAYER_LEVELS, layer, '@/');
}

// A later block replaces an earlier block's patterns, so each block lists all that apply to its files.
function restrictImports(directory, patterns) {
  return {
    files: [`src/${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [parentImports, devImports, ...patterns] }] },
  };
}

export default antfu(
  {
    react: { reactCompiler: true },
    typescript: true,
    // Its fixes introduce built-ins that Hermes lacks.
    e18e: false,
    markdown: false,
    stylistic: { indent: 2, quotes: 'single', semi: true },
    ignores: ['uniwind-types.d.ts'],
  },
  {
    rules: {
      // Expo inlines settings only where they are read from the global process.env.
      'node/prefer-global/process': ['error', 'always'],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      'ts/consistent-type-definitions': ['error', 'type'],
      'ts/no-explicit-any': 'error',
      // Reports the syntax for which React Compiler would silently skip a component.
      'react-hooks/todo': 'error',
    },
  },
  {
    // Module augmentation merges interfaces only.
    files: ['**/*.d.ts'],
    rules: { 'ts/consistent-type-definitions': 'off' },
  },
  {
    files: ['src/**'],
    rules: {
      'no-restricted-globals': ['error', '__DEV__', 'document', 'localStorage', 'navigator', 'window'],
      'no-restricted-properties': ['error', ...['toReversed', 'toSorted', 'toSpliced'].map(property => ({ property, message: 'Hermes lacks this method.' }))],
      'no-restricted-syntax': [
        'error',
        'TSEnumDeclaration[const=true]',
        'TSExportAssignment',
        { selector: 'JSXAttribute[name.name="aria-live"]', message: 'iOS has no live regions. Use AlertText.' },
        {
          selector: 'JSXOpeningElement[name.name=/^(ActivityIndicator|Switch|.*ScrollView)$/] > JSXAttribute[name.name="aria-label"]',
          message: 'React Native ignores aria-label on this component. Use accessibilityLabel.',
        },
      ],
    },
  },
  ...LAYER_LEVELS.flat().map(layer => restrictImports(layer, [...getLayerRestrictions(layer), firebaseImports])),
  ...FEATURE_LEVELS.flat().map(feature => restrictImports(`features/${feature}`, [
    ...getLayerRestrictions('features'),
    ...getUpstreamImports(FEATURE_LEVELS, feature, '@/features/'),
    firebaseImports,
  ])),
  restrictImports('lib/firebase', getLayerRestrictions('lib')),
  restrictImports('lib/{database,sync}', [...getLayerRestrictions('lib'), firebaseImports, platformImports]),
  restrictImports('domain', [...getLayerRestrictions('domain'), firebaseImports, platformImports]),
  {
    files: ['dev/scripts/**'],
    rules: { 'no-console': 'off' },
  },
);
