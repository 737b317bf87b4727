import { startDemo } from './support/demo';
import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

const WORKPLACES = {
  Citizen: '/map',
  Responder: '/respond',
  Coordinator: '/dashboard',
  Company: '/supplies',
  'Aid organization': '/supplies',
  Researcher: '/history',
  Administrator: '/admin',
};

test("the demo is labelled throughout, and one tap opens a role's own screen", async ({
  server,
  open,
}) => {
  const app = await startDemo(server);
  const page = await open('/', { size: 'desktop', position: null });
  const label = page.getByText('Demo: every person and request here is made up');
  await expect(label).toBeVisible();
  await saveScreenshots(page, 'demo-welcome');

  for (const [role, path] of Object.entries(WORKPLACES)) {
    await screenOf(page).getByRole('button', { name: role, exact: true }).click();
    await expect(page).toHaveURL(path);
    await expect(label).toBeVisible();
    await page.getByRole('tab', { name: 'Menu' }).click();
  }
  await saveScreenshots(page, 'demo-menu');
  await page.setViewportSize({ width: 360, height: 760 });
  await screenOf(page).getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/welcome');
  await saveScreenshots(page, 'demo-welcome');
  await page.close();
  await app.close();
});

test('a real server shows nothing of the demo', async ({ open }) => {
  const page = await open('/sign-in');
  await page.waitForLoadState('networkidle');
  await expect(page.getByRole('button', { name: 'Create account' })).toBeVisible();
  await expect(page.getByText(/demo/i)).toHaveCount(0);
});
