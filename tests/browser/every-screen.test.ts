import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';

import { axeFindings, doubleFontSize, overhangs, redrawn, spareWebGl } from './support/audit';
import { demoUser, PANAMA_CITY, recordIds, startDemo } from './support/demo';
import { expect, screenOf, SIZES, test } from './support/fixtures';
import { PHONE_ONLY, type Visit, VISITS } from './support/visits';

const NARROWEST = { width: 320, height: 640 };
const NOT_THE_SCREEN = /Sign in to continue|for another user type|Try again/;
/** A folder that gets a picture of each visit. */
const PICTURES = process.env.SCREENSHOTS;

test('every screen in the table is visited', () => {
  // Read as text, since the table imports React Native.
  const table = readFileSync('apps/app/src/navigation/screenTable.ts', 'utf8');
  const names = [...table.matchAll(/^ {2}(\w+): \{/gm)].map(([, name]) => name);
  const visited = Object.values(VISITS).flatMap((visits) => visits.map(({ screen }) => screen));
  expect(new Set([...visited, ...PHONE_ONLY])).toEqual(new Set(names));
});

async function arrive(page: Page, { path, press }: Visit, ids: Record<string, string>) {
  await page.goto(path.replaceAll(/\{(\w+)\}/g, (_, name) => ids[name]));
  const screen = screenOf(page);
  const busy = page.locator('[aria-busy=true]').filter({ visible: true });
  await expect(screen.locator('h1').first()).toBeAttached();
  await expect(busy).toHaveCount(0);
  await expect(screen).not.toContainText(NOT_THE_SCREEN);
  if (!press) return;
  const named = { name: press, exact: true };
  await screen.getByRole('button', named).or(screen.getByRole('radio', named)).first().click();
  await page.mouse.move(0, 0);
  await expect(busy).toHaveCount(0);
}

async function checkBothSchemes(page: Page, where: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await redrawn(page);
    expect.soft(await axeFindings(page, colorScheme), `${where}, ${colorScheme}`).toEqual([]);
    await savePicture(page, where, colorScheme);
  }
}

async function savePicture(page: Page, where: string, kind: string) {
  const path = `${PICTURES}/${where}-${page.viewportSize()?.width}-${kind}.png`;
  if (PICTURES) await page.screenshot({ path });
}

const PASSES = [
  {
    title: 'passes axe in light and dark on a phone, and fits 320 px',
    viewport: SIZES.phone,
    async check(page: Page, where: string) {
      await checkBothSchemes(page, where);
      await page.setViewportSize(NARROWEST);
      await redrawn(page);
      expect.soft(await overhangs(page), where).toEqual([]);
      await page.setViewportSize(SIZES.phone);
    },
  },
  {
    title: "fits 320 px with the browser's font size doubled",
    viewport: NARROWEST,
    prepare: doubleFontSize,
    async check(page: Page, where: string) {
      await expect(page.locator('h1:visible').first()).toHaveCSS('font-size', /^(40|56)px/);
      expect.soft(await overhangs(page), where).toEqual([]);
      await savePicture(page, where, 'large');
    },
  },
  {
    title: 'with a wide layout passes axe in light and dark',
    viewport: SIZES.desktop,
    onlyWide: !PICTURES,
    check: checkBothSchemes,
  },
];

for (const pass of PASSES) {
  test(`every screen ${pass.title}`, async ({ server, open }) => {
    test.setTimeout(900_000);
    const demo = await startDemo(server);
    const ids = await recordIds(server);

    for (const [role, visits] of Object.entries(VISITS)) {
      const as = role === 'viewer' ? undefined : await demoUser(server, role);
      const page = await open('/icon.svg', { as, viewport: pass.viewport, position: PANAMA_CITY });
      await pass.prepare?.(page);
      if (!PICTURES) await spareWebGl(page);

      for (const [index, visit] of visits.entries()) {
        if (pass.onlyWide && !visit.wide) continue;
        const where = `${role}-${String(index).padStart(2, '0')}-${visit.screen}`;
        await test.step(where, async () => {
          await arrive(page, visit, ids);
          await pass.check(page, where);
        });
      }
      await page.close();
    }
    await demo.close();
  });
}
