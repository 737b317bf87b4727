import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { installableApp } from './web/installableApp.mts';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js'];
/** `x.web.ts` wins over `x.ts`, here and inside React Native libraries. */
const extensions = [...SOURCE_EXTENSIONS.map((end) => `.web${end}`), ...SOURCE_EXTENSIONS, '.json'];
/** burnt publishes JSX in `.js` files. */
const moduleTypes = { '.js': 'jsx' } as const;

const alias = [
  { find: 'react-native', replacement: 'react-native-web' },
  // Its CommonJS build requires all of react-native-web, which would then load with the first screen.
  { find: /^@shopify\/flash-list$/, replacement: '@shopify/flash-list/src/FlashList.ts' },
  // The same icons as plain SVG, which keeps react-native-svg out of the first download.
  { find: /^lucide-react-native\/icons\/(.+)/, replacement: 'lucide-react/dist/esm/icons/$1.mjs' },
];

/**
 * Left alone, each icon or control that two screens share is a file, and a screen takes dozens of
 * round trips. These small parts travel as one.
 */
const CHUNK_GROUPS = [
  { name: 'start', tags: ['$initial' as const] },
  {
    name: 'parts',
    test: /lucide-react|packages[/\\]domain[/\\]|src[/\\](data|ui)[/\\]\w+\.tsx?$/,
    minShareCount: 2,
  },
];

const DEVELOPMENT_SERVER = 'http://127.0.0.1:8080';

export default defineConfig(({ mode }) => ({
  root: `${import.meta.dirname}/web`,
  plugins: [react(), installableApp()],
  define: { __DEV__: mode === 'development', global: 'globalThis' },
  resolve: { alias, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  build: {
    outDir: `${import.meta.dirname}/../../dist/web`,
    emptyOutDir: true,
    // Read by `npm run check:size`.
    manifest: true,
    reportCompressedSize: false,
    // The map library is one large chunk, loaded after the first screen.
    chunkSizeWarningLimit: 1500,
    rolldownOptions: {
      moduleTypes,
      output: {
        codeSplitting: { groups: CHUNK_GROUPS },
        // The service worker finds languages by their folder.
        chunkFileNames: ({ facadeModuleId }) =>
          facadeModuleId?.includes('/messages/locales/')
            ? 'assets/languages/[name].[hash].js'
            : 'assets/[name]-[hash].js',
      },
    },
  },
  server: {
    proxy: { '^/(api|geocode|health|lite|tiles)': { target: DEVELOPMENT_SERVER, ws: true } },
  },
}));
