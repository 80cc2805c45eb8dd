import { fileURLToPath } from 'node:url';

import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { createPdfPlugin } from './server/pdfPlugin.mts';

// Only libraries have `.web.*` files.
const extensions = ['.web.tsx', '.web.ts', '.web.mjs', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.jsx', '.json'];

// react-native-calendar-picker ships JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ command }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  clearScreen: false,
  plugins: [react(), createPdfPlugin()],
  define: { global: 'globalThis', __DEV__: JSON.stringify(command === 'serve') },
  resolve: { alias: [{ find: /^react-native$/, replacement: 'react-native-web' }], extensions },
  optimizeDeps: {
    // With a cached result Vite skips its import scan, then reloads the page when a lazy screen needs a new module.
    force: true,
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  worker: { format: 'es' },
  server: { host: '127.0.0.1', cors: false, warmup: { clientFiles: ['./main.tsx'] } },
  build: {
    outDir: 'build',
    reportCompressedSize: false,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes },
  },
}));
