import { test as base, expect, type BrowserContextOptions, type Page } from '@playwright/test';
import type { Point } from '@relief/domain/geo/point';
import type { SettingsInput } from '@relief/server/settings';
import { startTestServer, type TestServer } from '@relief/server/testing/test-server';
import type { TestUser } from '@relief/server/testing/test-users';

import { signedInStorage } from './session';

export { expect };

export const SIZES = { phone: { width: 360, height: 760 }, desktop: { width: 1440, height: 900 } };

/** Where the server's test posts are, unless they say otherwise. */
export const SPRINGFIELD: Point = { lat: 39.801234, lng: -89.654321 };

const LOCAL_ADDRESS = /^(data:|blob:|(http|ws)s?:\/\/(127\.0\.0\.1|localhost)[:/])/;

const FAULT_IN_CONSOLE = /Content Security Policy|^Caused on /;

export interface OpenOptions extends BrowserContextOptions {
  /** From `server.user(role)`. Without one the page is signed out. */
  as?: TestUser;
  size?: keyof typeof SIZES;
  /** The device's position. Null is a device that has not allowed it. */
  position?: Point | null;
}

interface Fixtures {
  /** Set with `test.use({ settings: { … } })`. */
  settings: SettingsInput;
  /** The real server, empty for each test, with a clock that `advance` moves. */
  server: TestServer;
  /** Opens a path on a device of its own. Call it once for each person in the story. */
  open: (path: string, options?: OpenOptions) => Promise<Page>;
}

export const test = base.extend<Fixtures>({
  settings: [{}, { option: true }],

  async server({ settings }, provide) {
    const server = await startTestServer(settings);
    await provide(server);
    await server.close();
  },

  async open({ browser, server }, provide, testInfo) {
    const pages: Page[] = [];
    const faults: string[] = [];

    await provide(async (path, { as, size = 'phone', position = SPRINGFIELD, ...rest } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        viewport: SIZES[size],
        serviceWorkers: 'block',
        storageState: as && signedInStorage(server.url, as),
        ...(position && {
          permissions: ['geolocation'],
          geolocation: { latitude: position.lat, longitude: position.lng, accuracy: 12 },
        }),
        ...rest,
      });
      context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
      context.on('request', (request) => {
        if (!LOCAL_ADDRESS.test(request.url())) faults.push(`Called ${request.url()}`);
      });
      context.on('console', (message) => {
        if (FAULT_IN_CONSOLE.test(message.text())) faults.push(message.text());
      });
      // React reports an error that it recovered from as the cause of one of its own.
      await context.addInitScript(() =>
        addEventListener('error', ({ error }) => {
          if (error?.cause) console.error(`Caused on ${location.pathname} by ${error.cause.stack}`);
        }),
      );
      const page = await context.newPage();
      pages.push(page);
      await page.goto(path);
      return page;
    });

    for (const [index, page] of pages.entries()) {
      if (testInfo.status !== testInfo.expectedStatus && !page.isClosed()) {
        await page.screenshot({ path: testInfo.outputPath(`failure-${index}.png`) });
      }
      await page.context().close();
    }
    expect(faults, 'uncaught errors, and calls to anything but this machine').toEqual([]);
  },
});

/** The screen in front. Those behind it stay in the page, hidden, and can hold the same words. */
export function screenOf(page: Page) {
  return page.getByRole('main');
}

/** Saves `NAME-WIDTH-light.png` and `-dark.png` in `SCREENSHOTS`, when that names a folder. */
export async function saveScreenshots(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (!folder) return;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Time for the map to draw again. Nothing is asserted on these pictures.
    await page.waitForTimeout(700);
    await page.screenshot({
      path: `${folder}/${name}-${page.viewportSize()?.width}-${colorScheme}.png`,
    });
  }
}
