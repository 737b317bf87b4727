import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { installableApp } from './web/installableApp';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
/** `x.web.ts` wins over `x.ts`, here and inside React Native libraries. */
const extensions = [...SOURCE_EXTENSIONS.map((end) => `.web${end}`), ...SOURCE_EXTENSIONS, '.json'];
/** burnt publishes JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

const DEVELOPMENT_SERVER = 'http://127.0.0.1:8080';

export default defineConfig(({ mode }) => ({
  root: `${import.meta.dirname}/web`,
  plugins: [react(), installableApp()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: `${import.meta.dirname}/../../dist/web`,
    emptyOutDir: true,
    reportCompressedSize: false,
    // The map library is one large chunk, loaded after the first screen.
    chunkSizeWarningLimit: 1500,
    rolldownOptions: { moduleTypes },
  },
  server: {
    proxy: { '^/(api|geocode|health|lite|tiles)': { target: DEVELOPMENT_SERVER, ws: true } },
  },
}));
