import type { Page } from '@playwright/test';

import { expect, screenOf, test } from './support/fixtures';
import { goOffline, openTab, waitUntilInstalled } from './support/offline';

function keptLanguages(page: Page): Promise<string[]> {
  return page.evaluate(async () => {
    const kept = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return kept.flat().flatMap(({ url }) => /\/languages\/(\w+)/.exec(url)?.[1] ?? []);
  });
}

test('the app follows the device, keeps only that language, and has it offline', async ({
  server,
  open,
}) => {
  const page = await open('/sign-in', { locale: 'es-MX', serviceWorkers: 'allow' });
  await page.getByRole('textbox', { name: 'Nombre' }).fill('Nadie');
  await page.getByLabel('Contraseña', { exact: true }).fill('no es la correcta');
  const reply = page.waitForResponse((response) => response.request().method() === 'POST');
  await screenOf(page).getByRole('button', { name: 'Iniciar sesión' }).click();
  const { error } = await (await reply).json();
  expect(error.message).toBe('El nombre y la contraseña no coinciden.');
  await expect(screenOf(page)).toContainText(error.message);

  await waitUntilInstalled(page);
  await expect.poll(() => keptLanguages(page)).toEqual(['es']);
  await goOffline(page.context(), server);
  const reopened = await openTab(page.context(), '/welcome');
  await reopened.getByRole('button', { name: 'Idioma: Español' }).click();
  await reopened.getByRole('radio', { name: 'Français' }).click();
  await expect(reopened.getByText('No se pudo cargar ese idioma.')).toBeVisible();
  await expect(reopened.getByRole('radio', { name: 'El del dispositivo' })).toBeChecked();
});

test('choosing Arabic mirrors the screen at once, and the choice is kept', async ({ open }) => {
  const page = await open('/menu');
  const sideOf = async (tab: string) => {
    const box = await page.getByRole('navigation').getByText(tab, { exact: true }).boundingBox();
    return box.x < page.viewportSize().width / 2 ? 'left' : 'right';
  };
  expect(await sideOf('Map')).toBe('left');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();
  await page.getByRole('button', { name: 'تم', exact: true }).click();
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  expect(await sideOf('الخريطة')).toBe('right');

  await page.reload();
  await expect(page.locator('html')).toHaveAttribute('lang', 'ar');
  await page.getByRole('button', { name: 'اللغة' }).click();
  await page.getByRole('radio', { name: 'لغة هذا الجهاز' }).click();
  await expect(page.getByRole('radio', { name: 'Same as this device' })).toBeChecked();
  await expect(page.locator('html')).toHaveAttribute('dir', 'ltr');
});
