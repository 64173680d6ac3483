const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each layer of `src/` with the layers that it may import, besides itself. */
const CORE_LAYERS = ['rules', 'data', 'types'];
const UI_LAYERS = ['components', 'hooks', 'theme', 'stores', ...CORE_LAYERS];
const ALLOWED_IMPORTS = {
  navigation: ['screens', ...UI_LAYERS],
  screens: UI_LAYERS,
  components: UI_LAYERS,
  hooks: ['theme', 'stores', ...CORE_LAYERS],
  theme: ['types'],
  stores: ['storage', ...CORE_LAYERS],
  storage: CORE_LAYERS,
  rules: ['data', 'types'],
  data: ['types'],
  services: ['types'],
  types: [],
};

const LAYER_ZONES = Object.entries(ALLOWED_IMPORTS).flatMap(([layer, allowedLayers]) => [
  {
    target: `./src/${layer}`,
    from: './src',
    except: [...new Set([layer, ...allowedLayers])].map((name) => `./${name}`),
  },
  { target: `./src/${layer}`, from: './dev' },
]);

/** Their index modules add megabytes of code or assets to the bundle. */
const INDEX_IMPORTS = [
  'date-fns',
  '@expo/vector-icons',
  '@expo-google-fonts/lora',
  '@expo-google-fonts/plus-jakarta-sans',
].map((name) => ({ name, message: 'Import the single module that you need.' }));

const CAPABILITY_MESSAGE = 'Only src/services imports a device or network capability.';
const CAPABILITY_IMPORTS = {
  paths: [
    ...INDEX_IMPORTS,
    {
      name: 'react-native',
      importNames: ['AccessibilityInfo', 'Alert', 'AppState', 'Linking', 'Share', 'Vibration'],
      message: CAPABILITY_MESSAGE,
    },
  ],
  patterns: [
    {
      group: [
        'axios',
        'expo-*',
        '!expo-font',
        '!expo-linear-gradient',
        '!expo-status-bar',
        '@react-native-async-storage/*',
        '@react-native-community/datetimepicker',
        'react-native-view-shot',
      ],
      message: CAPABILITY_MESSAGE,
    },
  ],
};

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
].map((entry) => ({ ...entry, message: 'Hermes lacks this, although Node has it.' }));

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/.expo/', 'src/types/api.generated.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // TypeScript reports these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['App.tsx', 'index.ts', 'src/**'],
    ignores: ['src/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...LAYER_ZONES,
            { target: './App.tsx', from: ['./dev', './src/services'] },
            { target: './index.ts', from: './dev' },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-imports': ['error', CAPABILITY_IMPORTS],
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['index.ts', 'src/services/**'],
    rules: { 'no-restricted-imports': ['error', { paths: INDEX_IMPORTS }] },
  },
  {
    files: ['src/rules/**', 'src/storage/**', 'src/stores/**', 'src/data/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: INDEX_IMPORTS,
          patterns: [...CAPABILITY_IMPORTS.patterns, { group: ['react', 'react-*', '@react-*'] }],
        },
      ],
    },
  },
]);
