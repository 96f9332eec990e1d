const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/{acceptance,e2e,screenshots,support}/**'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MESSAGE = 'Tidemark makes no network calls.';
const LOCAL_DATE_MESSAGE = 'Hermes caches the time zone for Date. Use src/domain/time instead.';
const LOCAL_DATE_METHODS =
  '/^((get|set)(FullYear|Month|Date|Day|Hours|Minutes|Seconds|TimezoneOffset)|to(Locale)?(Date|Time)String)$/';

/** Each layer may import only the layers after it. */
const LAYERS = [
  ['src/screens', 'src/navigation'],
  ['src/layouts', 'src/components', 'src/hooks'],
  ['src/stores'],
  ['src/services'],
  ['src/database'],
  ['src/platform'],
  ['src/lib'],
  ['src/domain'],
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: LAYERS.slice(0, index + 1).flat(),
}));

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'src/uniwind-env.d.ts'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { eqeqeq: 'error', 'import/order': ['error', { alphabetize: { order: 'asc' } }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...['window', 'document', 'globalThis', 'global', '__DEV__'],
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `MemberExpression[property.name=${LOCAL_DATE_METHODS}]`,
          message: LOCAL_DATE_MESSAGE,
        },
        {
          selector: 'NewExpression[callee.name="Date"][arguments.length!=1]',
          message: LOCAL_DATE_MESSAGE,
        },
        {
          selector:
            'Identifier[name=/^(download|upload|create(Download|Upload))(File)?(Async|Task)$/]',
          message: NETWORK_MESSAGE,
        },
        { selector: 'Identifier[name=/PushToken/]', message: NETWORK_MESSAGE },
        { selector: 'ImportDeclaration[source.value="expo/fetch"]', message: NETWORK_MESSAGE },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: LAYERS.slice(0, 3).flat(), from: 'src/database' },
            { target: ['src', 'index.ts'], from: ['dev', 'test'] },
            { target: [...LAYERS.slice(0, 5).flat(), 'src/App.tsx'], from: 'src/platform/expo' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{domain,database,services}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo', 'expo-*'] },
      ],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time from Clock or a parameter.' },
      ],
    },
  },
]);
