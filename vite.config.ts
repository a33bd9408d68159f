import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig, mergeConfig, type ConfigEnv, type UserConfig } from 'vite';
import { fonts } from './web/plugins/fonts.ts';
import { offline } from './web/plugins/offline.ts';
import { precompress } from './web/plugins/precompress.ts';
import { worklets } from './web/plugins/worklets.ts';

// React Native libraries ship their browser code as `.web` files, and some leave JSX in `.js`.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const moduleTypes = { '.js': 'jsx' } as const;

/** What it takes to run the app's source in a browser, whichever entry starts it. */
export function browserConfig({ command }: ConfigEnv): UserConfig {
  return {
    plugins: [worklets(), react(), fonts()],
    define: { __DEV__: JSON.stringify(command === 'serve'), global: 'globalThis' },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions,
      // Leaves out `jsnext:main`, which would load a second Moment that has no locales.
      mainFields: ['browser', 'module', 'main'],
    },
    optimizeDeps: { rolldownOptions: { moduleTypes, resolve: { extensions } } },
    build: { emptyOutDir: true, chunkSizeWarningLimit: 2000, rolldownOptions: { moduleTypes } },
  };
}

export default defineConfig(env =>
  mergeConfig(browserConfig(env), {
    root: path.join(import.meta.dirname, 'web'),
    plugins: [offline(), precompress()],
    build: { outDir: '../dist/web' },
  }),
);
