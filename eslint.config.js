const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const mayImport = {
  'lib/domain': [],
  'lib/db': ['lib/domain'],
  'lib/platform': ['lib/domain'],
  'lib/i18n': ['lib/domain'],
  constants: ['lib/domain'],
  'lib/actions': ['lib/domain', 'lib/db'],
  context: ['lib/domain', 'lib/db', 'lib/platform', 'lib/i18n', 'lib/actions', 'constants'],
  components: ['context', 'constants', 'lib/platform', 'lib/i18n', 'lib/domain'],
  app: ['components', 'context', 'constants', 'lib/platform', 'lib/i18n', 'lib/domain'],
};
const layers = Object.keys(mayImport);
const zones = layers.map((layer) => ({
  target: `./${layer}`,
  from: layers.filter((other) => other !== layer && !mayImport[layer].includes(other)).map((other) => `./${other}`),
}));

const tests = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];
const drawingModules = ['expo-router', 'expo-linear-gradient', 'expo-status-bar', 'expo-font'];
const SHOWN_TO_USERS =
  /^(label|title|hint|detail|message|sentence|placeholder|error|aria-label|\w+Label|accessibilityHint)$/;
const forbid = (group, message) => ({ 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] });

module.exports = defineConfig([
  { ignores: ['dist', 'dist-native', '.expo', 'android', 'ios', 'test-results', 'playwright-report'] },
  expo,
  {
    // The type checker answers these, and each would parse every imported package again.
    rules: Object.fromEntries(
      ['namespace', 'default', 'named', 'no-named-as-default', 'no-named-as-default-member'].map((rule) => [
        `import/${rule}`,
        'off',
      ]),
    ),
  },
  { files: ['*.js', 'scripts/**', ...tests], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{app,components,context,constants}/**', 'lib/i18n/**'],
    ignores: tests,
    rules: forbid(
      ['expo-*', ...drawingModules.map((name) => `!${name}`), '@react-native-async-storage/*'],
      'Device modules live in lib/platform.',
    ),
  },
  {
    files: ['lib/{domain,db,actions}/**'],
    ignores: tests,
    rules: forbid(['react', 'react-*', 'expo', 'expo-*', '@expo/*', '@react-native*'], 'This layer is pure.'),
  },
  {
    files: ['{app,components,context}/**/*.tsx'],
    ignores: tests,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: [SHOWN_TO_USERS] },
          'object-properties': { include: [SHOWN_TO_USERS] },
          callees: { exclude: ['.*'] },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
    },
  },
]);
