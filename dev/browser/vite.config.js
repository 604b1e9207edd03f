import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import { defineConfig } from 'vite';

const PROJECT_ROOT = path.resolve(import.meta.dirname, '../..');

// Libraries ship `.web.*` files; the app has none.
const EXTENSIONS = [
  '.web.mjs',
  '.web.js',
  '.web.ts',
  '.web.tsx',
  '.mjs',
  '.js',
  '.jsx',
  '.ts',
  '.tsx',
  '.json',
];
const MODULE_TYPES = { '.js': 'jsx' };

/** Runs the worklets plugin over the app's animated files, as babel.config.cjs does for the phone. */
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: { id: /\/App\/.*\.jsx?$/, code: 'react-native-reanimated' },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      }),
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode !== 'production'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    publicDir: path.join(PROJECT_ROOT, 'build/assets'),
    plugins: [workletsPlugin, react()],
    define,
    // Metro honours `__esModule` in CommonJS packages such as the slider; this makes Vite do the same.
    legacy: { inconsistentCjsInterop: true },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    optimizeDeps: {
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        transform: { define },
      },
    },
    server: { port: 5173, strictPort: true },
    build: {
      outDir: path.join(PROJECT_ROOT, 'build/preview'),
      emptyOutDir: true,
      chunkSizeWarningLimit: 4000,
      rolldownOptions: { moduleTypes: MODULE_TYPES },
    },
  };
});
