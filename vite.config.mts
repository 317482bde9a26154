import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

/** The `.web` extensions resolve the libraries' own files; the app has none. */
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
const APP_SOURCES = /^(?!.*node_modules).*\.tsx?$/;
const WORKLET_LIBRARIES =
  /node_modules\/react-native-(reanimated|gesture-handler)\/.*\.js$/;

/** Applies the worklets Babel plugin, as Metro does for the phone. */
function createWorkletsPlugin(pathPattern: RegExp) {
  return {
    name: 'worklets',
    async transform(code: string, path: string) {
      if (
        !pathPattern.test(path) ||
        !/worklet|reanimated|gesture-handler/.test(code)
      ) {
        return null;
      }
      const result = await transformAsync(code, {
        filename: path,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
        parserOpts: { plugins: ['jsx'] },
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: 'dev',
  plugins: [
    react(),
    createWorkletsPlugin(APP_SOURCES),
    createWorkletsPlugin(WORKLET_LIBRARIES),
  ],
  // React Native libraries read both globals.
  define: {
    __DEV__: JSON.stringify(mode !== 'production'),
    global: 'globalThis',
  },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions,
  },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      plugins: [createWorkletsPlugin(WORKLET_LIBRARIES)],
    },
  },
  build: {
    outDir: '../dist',
    emptyOutDir: true,
    chunkSizeWarningLimit: 3000,
    rolldownOptions: {
      checks: { bundlerTimings: false },
      // tesseract.js requests its language data by file name.
      output: { assetFileNames: 'assets/[name][extname]' },
    },
  },
}));
