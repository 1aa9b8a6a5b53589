import { transformAsync } from '@babel/core';
import tailwindcss from 'tailwindcss';
import { defineConfig } from 'vite';
import { rnw } from 'vite-plugin-rnw';

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';

/** Vite's dependency optimizer skips Babel, and these packages ship uncompiled worklets. */
const compileDependencyWorklets = {
  name: 'compile-dependency-worklets',
  transform: {
    filter: {
      id: /node_modules\/(react-native-gesture-handler|@gorhom\/bottom-sheet)\/.*\.js$/,
    },
    async handler(code: string, filename: string) {
      const result = await transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: [WORKLETS_PLUGIN],
      });
      return result?.code ?? null;
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  cacheDir: '../node_modules/.vite',
  plugins: [
    rnw({
      jsxImportSource: 'nativewind',
      babel: { plugins: [WORKLETS_PLUGIN] },
    }),
  ],
  optimizeDeps: { rolldownOptions: { plugins: [compileDependencyWorklets] } },
  css: { postcss: { plugins: [tailwindcss()] } },
  server: { host: '127.0.0.1' },
  preview: { host: '127.0.0.1' },
  build: {
    outDir: '../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
  },
});
