import { fileURLToPath } from 'node:url';
import { defineConfig, transformWithOxc } from 'vite';
import svgr from 'vite-plugin-svgr';

// React Native libraries ship their browser implementations as `.web.js`.
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' };

/** Vite parses JSX only in `.jsx` files; React Native keeps it in `.js`. */
function createJsxPlugin() {
  return {
    name: 'jsx-in-js',
    enforce: 'pre',
    transform: {
      filter: { id: { include: /\.js$/, exclude: [/node_modules/, /^\0/] } },
      handler: (code, id) =>
        transformWithOxc(code, id, {
          lang: 'jsx',
          jsx: { runtime: 'automatic' },
        }),
    },
  };
}

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  };
  return {
    root: fileURLToPath(new URL('.', import.meta.url)),
    plugins: [createJsxPlugin(), svgr({ include: '**/*.svg' })],
    define,
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        resolve: { extensions: EXTENSIONS },
        transform: { define },
      },
    },
    build: {
      chunkSizeWarningLimit: 4000,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        // react-native-web's 'use client' directives apply only to server rendering.
        checks: { moduleLevelDirective: false },
      },
    },
  };
});
