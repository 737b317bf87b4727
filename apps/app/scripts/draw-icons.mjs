// Draws the app's icon, a lifebuoy in a map pin, in every size and form that the platforms ask for.
import { writeFile } from 'node:fs/promises';

import { chromium } from '@playwright/test';

import { findChromium } from '../../../tests/browser/support/chromium.mjs';

const INK = '#14181f';
const RED = '#d21f2a';
const PIN = 'M50 89C41 80 21 62 21 41a29 29 0 0 1 58 0c0 21-20 39-29 48z';
const HOLE = 'M50 30a11 11 0 0 0 0 22a11 11 0 0 0 0-22z';

/** `scale` leaves the margin that a launcher's mask cuts into. */
function drawIcon({ scale = 1, ground = false, cornerRadius = 0, plain = false }) {
  const quarter = (2 * Math.PI * 16.5) / 8;
  const bands = `<circle cx="50" cy="41" r="16.5" fill="none" stroke="${RED}" stroke-width="11" stroke-dasharray="${quarter.toFixed(3)}" transform="rotate(22.5 50 41)"/><circle cx="50" cy="41" r="22" fill="none" stroke="${INK}" stroke-width="1.5"/>`;
  return [
    '<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">',
    ground ? `<rect width="100" height="100" rx="${cornerRadius}" fill="${INK}"/>` : '',
    `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">`,
    `<path d="${PIN}${HOLE}" fill="#fff" fill-rule="evenodd"/>${plain ? '' : bands}`,
    '</g></svg>\n',
  ].join('');
}

const PICTURES = [
  { file: 'assets/icon.png', size: 1024, ground: true, scale: 0.9 },
  { file: 'assets/icon-foreground.png', size: 1024, scale: 0.62 },
  { file: 'assets/icon-monochrome.png', size: 1024, scale: 0.62, plain: true },
  { file: 'assets/icon-notification.png', size: 96, scale: 1.1, plain: true },
  { file: 'web/public/icon-192.png', size: 192, ground: true, scale: 0.85 },
  { file: 'web/public/icon-512.png', size: 512, ground: true, scale: 0.85 },
];

const appFolder = `${import.meta.dirname}/..`;
await writeFile(`${appFolder}/web/public/icon.svg`, drawIcon({ ground: true, cornerRadius: 22 }));

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage();
for (const { file, size, ...form } of PICTURES) {
  await page.setViewportSize({ width: size, height: size });
  await page.setContent(`<style>*{margin:0}svg{display:block}</style>${drawIcon(form)}`);
  await page.screenshot({ path: `${appFolder}/${file}`, omitBackground: true });
}
await browser.close();
