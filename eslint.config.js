const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');

/** Top to bottom. A layer imports from its own row and the rows below, never above. */
const LAYERS = [
  ['app'],
  ['components'],
  ['stores'],
  ['widgets'],
  ['lib/services'],
  ['lib/storage'],
  ['lib/breathing', 'lib/practice', 'lib/journal', 'lib/reminders', 'lib/sync'],
  ['lib/theme', 'utils', 'types'],
];
const PLAIN_TYPESCRIPT = LAYERS[6].map((folder) => `${folder}/**`);
const REJECTED = ['formik', 'axios', 'clsx', 'lucide-react-native', 'expo-constants'];
const globalsNamed = (names) => Object.fromEntries(names.map((name) => [name, 'readonly']));

module.exports = defineConfig([
  { ignores: ['dist/', 'out/', 'ios/', 'android/', '.expo/', 'expo-env.d.ts'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(1).map((target, row) => ({
            target,
            from: LAYERS.slice(0, row + 1).flat(),
          })),
        },
      ],
      // The whole of date-fns would be bundled: Metro does not drop unused exports.
      'no-restricted-imports': ['error', { paths: [...REJECTED, 'date-fns'] }],
    },
  },
  {
    files: PLAIN_TYPESCRIPT,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [...REJECTED, 'date-fns'],
          patterns: ['react', 'react-*', 'expo', 'expo-*', '@react-*', 'zustand'],
        },
      ],
    },
  },
  {
    files: ['app/**', 'components/**'],
    ignores: ['**/*.web.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Property[key.name=/^(animation|transition)(Name|Property|Duration)$/]',
          message:
            'Reanimated dates CSS animations and transitions from a cached time, which can be seconds old and cannot be corrected. Use components/session/motion.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'tests/**', 'scripts/**'],
    languageOptions: { globals: globalsNamed(['__dirname', 'Buffer']) },
  },
  {
    files: ['tests/**'],
    languageOptions: {
      globals: globalsNamed([
        ...['jest', 'describe', 'test', 'expect', 'beforeEach', 'afterEach'],
        ...['phone', 'setTimeZone', 'expectFailures'],
      ]),
    },
  },
]);
