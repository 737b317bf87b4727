import type { Page } from '@playwright/test';

/** Fills in the open New request form with as little as it needs. The place is the device's. */
export async function fillRequest(page: Page, description: string): Promise<void> {
  await page.getByRole('radio', { name: 'Water' }).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await page.getByRole('textbox', { name: 'What is happening?' }).fill(description);
}

/** Waits for the device's position, then presses the main button, whichever wording it has. */
export async function submitRequest(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Change the location' }).waitFor();
  await page.getByRole('button', { name: /^(Send request|Save and send|Save on this)/ }).click();
}
