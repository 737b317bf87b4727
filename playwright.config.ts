import { defineConfig } from '@playwright/test';

import { findChromium } from './tests/browser/support/chromium.mjs';

/** Chromium reads one such list, so this one also names what Playwright's own would turn off. */
const UNUSED_FEATURES = [
  // The address bar's hidden pages cost a second of CPU for each new window.
  'WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup',
  'InitialWebUI,WebUIReloadButton,PreloadTopChromeWebUI',
  'AimEnabled,LensOverlay,MediaRouter,NetworkTimeServiceQuerying,OptimizationHints',
  'PreconnectToSearch,HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,PaintHolding',
  'AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose',
];

function launchWith(graphics: string) {
  const args = [
    graphics,
    `--disable-features=${UNUSED_FEATURES.join(',')}`,
    '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
  ];
  return { launchOptions: { executablePath: findChromium(), args } };
}

/** WebGL with no graphics card is slow, so other tests get the app's plain map, except for pictures. */
const ABOUT_THE_MAP = /\/(every-screen|map|tiles|location|events|offline|main-loop)\.test\.ts$/;
const SOFTWARE_WEBGL = '--enable-unsafe-swiftshader';

export default defineConfig({
  testDir: 'tests/browser',
  globalSetup: './tests/browser/support/build.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  // Deadlines only end a test that hangs, so they leave room for a slow, busy machine.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: { actionTimeout: 30_000, locale: 'en-US', timezoneId: 'America/Chicago' },
  projects: [
    { name: 'webgl', testMatch: ABOUT_THE_MAP, use: launchWith(SOFTWARE_WEBGL) },
    {
      name: 'plain',
      testIgnore: ABOUT_THE_MAP,
      use: launchWith(process.env.SCREENSHOTS ? SOFTWARE_WEBGL : '--disable-3d-apis'),
    },
  ],
});
