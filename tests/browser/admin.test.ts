import { randomUUID } from 'node:crypto';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

for (const size of ['phone', 'desktop'] as const) {
  test(`an administrator sets up, approves, resets and suspends (${size})`, async ({
    server,
    open,
  }) => {
    const researcher = await server.user('researcher', { name: 'Ravi Shah', approved: false });
    await researcher.must('POST', '/api/feedback', {
      id: randomUUID(),
      kind: 'idea',
      body: 'Add boats',
    });
    const waiting = await open('/history', { as: researcher });
    await expect(screenOf(waiting)).toContainText(/pending approval/i);

    const page = await open('/admin', { as: await server.user('admin'), size });
    const press = (name: string | RegExp) =>
      page.getByRole('button', { name, exact: true }).click();
    const show = (name: string) => page.getByRole('radio', { name }).click();
    await press(/^Emergency number/);
    await page.getByRole('textbox', { name: 'Emergency number' }).fill('112');
    await press('Save');
    await expect(page.getByRole('button', { name: /^Emergency number.*112.*Done/ })).toBeVisible();
    await saveScreenshots(page, 'admin-setup');

    await show('Approvals');
    await saveScreenshots(page, 'admin-approvals');
    await press('Approve Ravi Shah');
    await press('Approve');
    await expect(screenOf(page)).toContainText('Nobody is waiting');
    await expect(screenOf(waiting)).toContainText('No events yet');

    await show('Accounts');
    await page.getByRole('textbox', { name: 'Search by sign-in name' }).fill('ravi');
    await press(/^Ravi Shah/);
    await saveScreenshots(page, 'admin-account');
    await press('Reset password');
    await press('Reset password');
    await expect(page.getByTestId('recovery-code')).toHaveText(/^\w{4}(-\w{4}){3}$/);
    await page.keyboard.press('Escape');
    await press(/^Ravi Shah/);
    await press('Suspend');
    await page.getByRole('textbox', { name: 'Reason (optional)' }).fill('Not who they said');
    await press('Suspend');
    await expect(screenOf(page)).toContainText('Suspended');

    await show('Feedback');
    await expect(screenOf(page)).toContainText('Add boats');
    await show('Audit log');
    await expect(screenOf(page)).toContainText(/Account suspended · Ravi Shah.*Not who they said/);
    await saveScreenshots(page, 'admin-audit');
  });
}
