import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Every rule of axe in the light scheme; only contrast can differ in the dark one. */
const RULES = {
  dark: { runOnly: ['color-contrast'] },
  light: { rules: { 'target-size': { enabled: true } } },
};

export async function axeFindings(page: Page, colorScheme: keyof typeof RULES): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The app has no frames, which is all that the slower mode is for.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], ...RULES[colorScheme] })
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes
      // A marker has to be where its place is, even under another. The list is its equal.
      .filter(({ html }) => id !== 'target-size' || !html.includes('map-marker'))
      .slice(0, 2)
      .map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
  );
}

/** Lets the app answer a change of scheme or size. */
export async function redrawn(page: Page): Promise<void> {
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** Leaves the plain map in place except on Map itself, since WebGL in software is slow. */
export async function spareWebGl(page: Page): Promise<void> {
  await page.addInitScript(() => {
    if (location.pathname !== '/map')
      HTMLCanvasElement.prototype.getContext = new Proxy(
        Reflect.get(HTMLCanvasElement.prototype, 'getContext'),
        {
          apply: (get, canvas, input) =>
            input[0] === '2d' ? Reflect.apply(get, canvas, input) : null,
        },
      );
  });
}

/** What scrolls sideways, and the text and fields that reach past the window. Maps may. */
export function overhangs(page: Page): Promise<string[]> {
  return page.evaluate(() =>
    [...document.querySelectorAll<HTMLElement>('body *')]
      .filter((element) => element.checkVisibility() && !element.closest('[data-testid$=-map]'))
      .filter((element) => {
        if (element.matches('[dir=auto], input, textarea')) {
          const { left, right } = element.getBoundingClientRect();
          return left < -1 || right > innerWidth + 1;
        }
        const scrolls = ['auto', 'scroll'].includes(getComputedStyle(element).overflowX);
        return scrolls && element.scrollWidth > element.clientWidth + 1;
      })
      .map((element) => (element.ariaLabel ?? element.textContent).slice(0, 60)),
  );
}

/** As "Font size" in the browser's settings does, for the pages loaded from now on. */
export async function doubleFontSize(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('Page.enable');
  await session.send('Page.setFontSizes', { fontSizes: { standard: 32, fixed: 26 } });
}
