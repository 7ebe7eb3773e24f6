const importPlugin = require('eslint-plugin-import-x');
const lingui = require('eslint-plugin-lingui');
const reactHooks = require('eslint-plugin-react-hooks');
const { readdirSync } = require('node:fs');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

/** The directories that each directory of src/ may import, besides itself. */
const MIDDLE_LAYERS = ['ui', 'store', 'services', 'recognition', 'pack', 'i18n', 'domain'];
const FEATURE_DEPENDENCIES = ['components', 'hooks', 'navigation/routes.ts', ...MIDDLE_LAYERS];
const ALLOWED_IMPORTS = {
  domain: [],
  i18n: ['domain'],
  recognition: ['domain'],
  ui: ['domain', 'i18n'],
  pack: ['domain', 'recognition', 'services'],
  store: ['domain', 'services'],
  services: ['domain', 'recognition', 'pack'],
  adapters: ['domain', 'services', 'recognition', 'pack', 'ui/fonts.ts'],
  hooks: ['navigation/routes.ts', ...MIDDLE_LAYERS],
  components: FEATURE_DEPENDENCIES,
  ...Object.fromEntries(
    readdirSync(`${__dirname}/src/features`).map((name) => [
      `features/${name}`,
      FEATURE_DEPENDENCIES,
    ]),
  ),
};

const IMPORT_ZONES = [
  { target: ['./src', './index.ts'], from: ['./dev', './test', './tools', './server', './bench'] },
  { target: './server', from: ['./dev', './test'] },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowed]) => ({
    target: `./src/${directory}`,
    from: './src',
    except: [...new Set([directory, ...allowed])].map((name) => `./${name}`),
  })),
];

const DEVICE_MODULES = {
  regex:
    '^(expo-(?!font$|image$)|@react-native-community/|react-native-(fast-tflite|compressor)$|node:)',
  message: 'Only src/adapters imports device modules.',
};

const RAW_CONTROLS = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Pressable', 'TouchableOpacity', 'Button', 'Alert', 'Linking'],
  message: 'Use src/ui, whose controls require a label, or a service.',
};

const MISSING_IN_HERMES = [
  ...['toSorted', 'fromBase64', 'toBase64'].map((property) => ({ property })),
  ...['DisplayNames', 'ListFormat', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((entry) => ({ ...entry, message: 'Hermes does not implement it.' }));

const BROWSER_GLOBALS = ['document', 'navigator', 'localStorage', 'WebAssembly', '__DEV__'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

module.exports = typescript.config(
  { ignores: ['build', 'dist', 'ios', 'android', 'screenshots', 'dev/browser/public', '**/.expo'] },
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'max-lines': ['error', 300],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro resolves assets and lazily evaluated modules through require.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['{src,server}/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importPlugin },
    settings: {
      'import-x/resolver-next': [importPlugin.createNodeResolver({ extensions: ['.ts', '.tsx'] })],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/adapters/**'],
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS, ...NETWORK_GLOBALS],
      'no-restricted-imports': ['error', { patterns: [DEVICE_MODULES] }],
    },
  },
  {
    files: ['src/{features,components,navigation,startup}/**/*.tsx'],
    ignores: TEST_FILES,
    plugins: { lingui },
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEVICE_MODULES], paths: [RAW_CONTROLS] }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'JSXText[value=/[A-Za-z]{2}/]:not(JSXElement[openingElement.name.name="Trans"] JSXText)',
          message: 'Translate visible text with Lingui.',
        },
        {
          selector:
            'JSXAttribute[name.name=/^(aria-label|label|title|subtitle|message)$/] > Literal',
          message: 'Translate visible text with Lingui.',
        },
      ],
      'lingui/t-call-in-function': 'error',
      'lingui/no-expression-in-message': 'error',
    },
  },
);
