const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import only those after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'lib', 'constants', 'contract'];
const APP = LAYERS.filter((layer) => layer !== 'contract');
const TESTS = ['test/**', '**/__tests__/**'];

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: 'device', from: ['app', 'components', 'hooks'] },
  { target: [...LAYERS, 'createApp.tsx'], from: ['device', 'backend'] },
  { target: 'backend', from: [...APP, 'device'] },
  { target: [...LAYERS, 'backend', 'device', 'index.ts', 'createApp.tsx'], from: ['dev', 'test'] },
];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.cache', 'ios', 'android', 'test-results']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // The compiler and the tests find these, and the rules parse every dependency to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { ignores: TESTS, rules: { 'import/no-restricted-paths': ['error', { zones }] } },
  {
    files: [...APP, 'device', 'contract/src/rules'].map((folder) => `${folder}/**/*.{ts,tsx}`),
    ignores: TESTS,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          paths: [
            '@expo/vector-icons',
            '@expo-google-fonts/sora',
            'date-fns',
            'date-fns/locale',
            'react-native-calendars',
          ].map((name) => ({
            name,
            allowTypeImports: true,
            message: 'Import by path. The root puts the whole package in the bundle.',
          })),
          patterns: [
            {
              group: ['zod', '**/schemas/*'],
              allowTypeImports: true,
              message: 'The app takes schemas as types only.',
            },
          ],
        },
      ],
    },
  },
);
