import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

// These libraries ship JSX in .js files, or worklets that need their Babel plugin.
const UNCOMPILED_LIBRARY =
  /node_modules\/react-native-(reanimated|worklets|gesture-handler|draggable-flatlist|progress|calendars|swipe-gestures)\/.*\.js$/;
const APP_SOURCE = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;

const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

/** Runs the Babel plugins that Metro runs for the phone. */
function createBabelPlugin(): Plugin {
  return {
    name: 'babel',
    enforce: 'pre',
    transform: {
      filter: { id: [UNCOMPILED_LIBRARY, APP_SOURCE] },
      async handler(code, id) {
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          presets: ['@babel/preset-typescript'],
          plugins: [
            ...(APP_SOURCE.test(id) ? ['babel-plugin-react-compiler'] : []),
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
  plugins: [createBabelPlugin(), react()],
  define: { global: 'globalThis', __DEV__: mode !== 'production' },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: { plugins: [createBabelPlugin()], resolve: { extensions: EXTENSIONS } },
  },
  build: {
    outDir: '../dist/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { checks: { bundlerTimings: false } },
  },
}));
