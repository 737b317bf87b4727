import { VitePWA } from 'vite-plugin-pwa';

/** Pages and files that the server makes itself. Every other address opens the app. */
const SERVER_PATHS = /^\/(api|geocode|health|metrics|lite|tiles|basemap)(\/|\?|$)/;

/**
 * The web app manifest and a Workbox service worker. The worker holds the app's own files and no
 * replies of the API: those are private, and the app's offline cache knows when to drop them.
 */
export function installableApp() {
  return VitePWA({
    injectRegister: false,
    manifest: {
      name: 'Relief Map',
      short_name: 'Relief Map',
      description: 'Ask for help, offer it and see where it is needed.',
      theme_color: '#14181f',
      background_color: '#ffffff',
      icons: [192, 512].map((size) => ({
        src: `/icon-${size}.png`,
        sizes: `${size}x${size}`,
        type: 'image/png',
      })),
    },
    includeManifestIcons: false,
    workbox: {
      globPatterns: ['index.html', 'icon.svg', 'assets/**/*.{js,mjs,css,svg,png}'],
      globIgnores: ['assets/languages/*'],
      maximumFileSizeToCacheInBytes: 4_000_000,
      inlineWorkboxRuntime: true,
      // An installed app may never close all its windows, which a new version would wait for.
      skipWaiting: true,
      clientsClaim: true,
      navigateFallbackDenylist: [SERVER_PATHS],
      runtimeCaching: [
        {
          urlPattern: /\/assets\/languages\//,
          handler: 'NetworkFirst',
          options: {
            cacheName: 'languages',
            networkTimeoutSeconds: 3,
            // Kept without its hash, so that a new version that first runs offline has words too.
            plugins: [
              {
                cacheKeyWillBeUsed: ({ request }) =>
                  Promise.resolve(request.url.replace(/\.[\w-]+\.js$/, '.js')),
              },
            ],
          },
        },
        {
          urlPattern: /\/basemap\//,
          handler: 'CacheFirst',
          options: {
            cacheName: 'basemap',
            // A full device gives up map tiles before anything else.
            expiration: { maxEntries: 200, purgeOnQuotaError: true },
          },
        },
      ],
    },
  });
}
