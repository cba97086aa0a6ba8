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
];
