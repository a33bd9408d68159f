import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

/** Without Reanimated's Babel plugin, animations stand still and report no error. */
export function worklets(): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /worklet|reanimated|gesture-handler/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code ? { code: result.code, map: result.map } : null;
      },
    },
  };
}
