import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// These libraries ship JSX in .js files, or worklets that need their Babel plugin.
const UNCOMPILED_LIBRARY =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|progress)\/.*\.js$/;
const APP_SOURCE = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: { id: [UNCOMPILED_LIBRARY, APP_SOURCE] },
      async handler(code, id) {
        if (APP_SOURCE.test(id) && !code.includes('react-native-reanimated')) {
          return null;
        }
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          presets: ['@babel/preset-typescript'],
          plugins: [
            ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
            'react-native-worklets/plugin',
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [compileWorklets(), react()],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: { plugins: [compileWorklets()], resolve: { extensions: EXTENSIONS } },
  },
  build: { outDir: '../dist/preview', emptyOutDir: true, chunkSizeWarningLimit: 4000 },
}));
