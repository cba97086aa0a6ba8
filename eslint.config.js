import reactNativeConfig from '@react-native/eslint-config/flat';
import importPlugin from 'eslint-plugin-import-x';
import globals from 'globals';

/** Files under `target` may not import from any directory in `from`. */
const FORBIDDEN_IMPORTS = [
  { target: ['App.js', 'src'], from: ['dev', 'test', 'bench', 'server'] },
  {
    target: 'server/src',
    from: ['dev', 'test', 'bench', 'src', 'server/test'],
  },
  { target: 'rules/src', from: ['dev', 'test', 'bench', 'src', 'server'] },
  { target: 'dev/demo', from: ['test', 'bench', 'server', 'dev/preview'] },
  { target: ['src/screens', 'src/navigation'], from: ['src/sync', 'src/api'] },
  {
    target: ['src/components', 'src/theme', 'src/utils', 'src/device'],
    from: ['src/screens', 'src/navigation', 'src/store', 'src/sync', 'src/api'],
  },
  {
    target: ['src/store', 'src/sync', 'src/api'],
    from: ['src/screens', 'src/navigation', 'src/components'],
  },
  { target: ['src/sync', 'src/api'], from: 'src/store' },
  { target: 'src/api', from: 'src/sync' },
];

const APP_FILES = ['index.js', 'App.js', 'src/**/*.js'];

/** Files that run on Hermes. Node and Chromium accept code that Hermes does not. */
const PHONE_FILES = [...APP_FILES, 'rules/src/**/*.js', 'dev/demo/**/*.js'];

const UNAVAILABLE_MESSAGE = 'It is not available in React Native on Hermes.';

const UNAVAILABLE_GLOBALS = [
  '__dirname',
  'alert',
  'Atomics',
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'indexedDB',
  'Iterator',
  'localStorage',
  'location',
  'navigator',
  'sessionStorage',
  'SharedArrayBuffer',
  'structuredClone',
  'Temporal',
  'TextDecoder',
  'window',
].map(name => ({ name, message: UNAVAILABLE_MESSAGE }));

const UNAVAILABLE_STATIC_MEMBERS = Object.entries({
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['try'],
  RegExp: ['escape'],
  URL: ['canParse', 'parse'],
}).flatMap(([object, properties]) =>
  properties.map(property => ({
    object,
    property,
    message: UNAVAILABLE_MESSAGE,
  })),
);

const UNAVAILABLE_METHOD_CALLS = [
  {
    selector: 'CallExpression[callee.property.name="toSorted"]',
    message: 'Hermes lacks toSorted. Use [...array].sort().',
  },
  {
    selector: 'CallExpression[callee.property.name="formatToParts"]',
    message: 'Hermes returns incorrect parts on iOS. Use format().',
  },
  {
    selector:
      'CallExpression[callee.object.name!="z"][callee.property.name=/^(union|intersection|difference|symmetricDifference|isSubsetOf|isSupersetOf|isDisjointFrom)$/]',
    message: 'Hermes lacks the Set composition methods.',
  },
  {
    selector:
      'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/] > MemberExpression.callee > CallExpression.object[callee.object.name!="Object"][callee.property.name=/^(keys|values|entries|matchAll)$/]',
    message:
      'Hermes lacks iterator helpers. Spread the iterator into an array.',
  },
];

const COLOR_LITERALS = [
  'Literal[value=/^#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$/i]',
  'Literal[value=/(rgb|hsl)a?[(]|px #[0-9a-f]{3}/i]',
  'TemplateElement[value.raw=/(rgb|hsl)a?[(]|px #[0-9a-f]{3}/i]',
  'JSXAttribute[name.name=/^(fill|stroke|color|.+Color)$/] > Literal[value=/^(white|black|gr[ae]y|red|green|blue|yellow|orange)$/]',
].map(selector => ({ selector, message: 'Import the color from src/theme.' }));

export default [
  { ignores: ['android/', 'ios/', 'build/'] },
  ...reactNativeConfig,
  {
    files: ['**/*.js', '**/*.cjs'],
    plugins: { 'import-x': importPlugin },
    settings: { 'import-x/ignore': ['node_modules', '\\.svg$'] },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: FORBIDDEN_IMPORTS }],
      'react-native/no-color-literals': 'error',
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: [
      '*.config.*',
      '{bench,dev,scripts,server,test}/**',
      'rules/test/**',
    ],
    ignores: ['dev/demo/**'],
    languageOptions: { globals: { ...globals.es2024, ...globals.node } },
  },
  {
    files: ['dev/preview/**', 'test/{browser,screens}/**', 'bench/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: PHONE_FILES,
    languageOptions: { globals: { performance: 'readonly' } },
    rules: {
      'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
      'no-restricted-properties': ['error', ...UNAVAILABLE_STATIC_MEMBERS],
      'no-restricted-syntax': ['error', ...UNAVAILABLE_METHOD_CALLS],
      'import-x/no-nodejs-modules': 'error',
      'no-restricted-imports': [
        'error',
        'react-dom',
        'react-native-web',
        // Metro does not tree-shake, so a root import bundles the whole library.
        { name: 'date-fns', message: 'Import from date-fns/<function>.' },
        {
          name: 'date-fns/locale',
          message: 'Import from date-fns/locale/<locale>.',
        },
        {
          name: 'lucide-react-native',
          message: 'Import from lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...UNAVAILABLE_METHOD_CALLS,
        ...COLOR_LITERALS,
      ],
    },
  },
];
