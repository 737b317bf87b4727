import AxeBuilder from '@axe-core/playwright';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

const VISITS = [
  ['welcome', 'Continue as viewer'],
  ['sign-in', 'Forgot your password?'],
  ['sign-up', 'User type'],
  ['recover', 'Recovery code'],
  ['location-permission', 'Not now'],
  ['menu', 'Delete account'],
  ['inbox', 'A responder claimed your request'],
  ['profile', 'Display name'],
  ['feedback', 'Your message'],
  ['delete-account', 'This cannot be undone'],
] as const;

test('the account, menu and inbox screens pass axe, narrow and wide', async ({ server, open }) => {
  const citizen = await server.user('citizen');
  const { id } = await citizen.askForHelp();
  await (await server.user('responder')).must('POST', `/api/requests/${id}/claim`);
  const narrow = await open('/menu', { as: citizen, viewport: { width: 320, height: 640 } });
  const wide = await open('/menu', { as: citizen, size: 'desktop', colorScheme: 'dark' });
  const visits = [
    ...VISITS.map((visit) => [narrow, ...visit] as const),
    [wide, 'menu', 'Delete account'] as const,
  ];

  for (const [page, path, landmark] of visits) {
    await page.goto(`/${path}`);
    await expect(screenOf(page)).toContainText(landmark);
    const { violations } = await new AxeBuilder({ page }).analyze();
    expect
      .soft(
        violations.map(({ id: rule, nodes }) => [rule, nodes[0].html]),
        path,
      )
      .toEqual([]);
    await saveScreenshots(page, `narrow-${path}`);
  }
});
