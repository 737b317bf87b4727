import { expect, type Locator, type Page } from '@playwright/test';

/** The ground in the light scheme. */
export const COLORS = { land: '#F6F6F3', water: '#BFDBF0', road: '#FFFFFF', label: '#565F6D' };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** The markers of the map in front. */
export const markersOf = (page: Page) =>
  page.getByRole('main').getByTestId('map-marker').filter({ visible: true });

/** Waits until MapLibre has taken over from the plain map, and has drawn all of its tiles. */
export async function drawnMap(page: Page): Promise<Locator> {
  const map = page.getByRole('main').getByTestId('browser-map').filter({ visible: true });
  await expect(map).toHaveAttribute('data-drawn', 'true', { timeout: 60_000 });
  return map;
}

export async function dragBy(
  page: Page,
  handle: Locator,
  right: number,
  down: number,
): Promise<void> {
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + right, y + height / 2 + down, { steps: 4 });
  await page.mouse.up();
}

/** The share of the map's picture that is within so many levels of a `#rrggbb` colour. */
export async function shareOfColor(map: Locator, color: string, levels = 3): Promise<number> {
  const style = '[data-testid=map-marker], [role=button], .maplibregl-ctrl { visibility: hidden }';
  const png = (await map.screenshot({ style })).toString('base64');
  return map.page().evaluate(
    async ({ encoded, hex, tolerance }) => {
      const wanted = [1, 3, 5].map((start) => Number.parseInt(hex.slice(start, start + 2), 16));
      const bytes = Uint8Array.from(atob(encoded), (letter) => letter.charCodeAt(0));
      const image = await createImageBitmap(new Blob([bytes]));
      const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d')!;
      canvas.drawImage(image, 0, 0);
      const { data } = canvas.getImageData(0, 0, image.width, image.height);
      let matching = 0;
      for (let at = 0; at < data.length; at += 4) {
        if (wanted.every((level, channel) => Math.abs(data[at + channel] - level) <= tolerance))
          matching += 1;
      }
      return matching / (image.width * image.height);
    },
    { encoded: png, hex: color, tolerance: levels },
  );
}
