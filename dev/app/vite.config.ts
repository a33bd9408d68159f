import { defineConfig, mergeConfig } from 'vite';
import { browserConfig } from '../../vite.config.ts';

export default defineConfig(env =>
  mergeConfig(browserConfig(env), {
    root: import.meta.dirname,
    build: { outDir: '../../dist/dev' },
  }),
);
