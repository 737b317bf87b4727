import AxeBuilder from '@axe-core/playwright';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

const NARROWEST = { width: 320, height: 640 };
const LONG_WORD = 'Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch';

test('the screens of the main loop pass axe and fit 320 px, in light and dark', async ({
  server,
  open,
}) => {
  const sam = await server.user('responder', { name: LONG_WORD });
  const maria = await server.user('citizen');
  await sam.goOnDuty();
  const words = {
    description: `Stuck at ${LONG_WORD}`,
    privateDetails: LONG_WORD,
    address: LONG_WORD,
  };
  const job = await maria.askForHelp({
    category: 'animal_rescue',
    urgency: 'life_threatening',
    headcount: 500,
    ...words,
  });
  await maria.askForHelp({ category: 'baby_supplies', urgency: 'life_threatening' });
  await sam.must('POST', `/api/requests/${job.id}/claim`);
  await sam.must('POST', `/api/requests/${job.id}/messages`, {
    id: crypto.randomUUID(),
    body: LONG_WORD,
  });
  const status = await maria.postStatus({ preset: 'going_to_rally_point', note: LONG_WORD });
  const citizen = await open('/my-posts', { as: maria, viewport: NARROWEST });
  const responder = await open('/respond', { as: sam, viewport: NARROWEST });

  const visits = [
    ['my-posts', citizen, '/my-posts', 'Current'],
    ['post-status', citizen, '/statuses/new', 'Your location'],
    ['new-request', citizen, '/requests/new', 'Your location'],
    ['request', citizen, `/requests/${job.id}`, 'History'],
    ['messages', citizen, `/requests/${job.id}/messages`, LONG_WORD],
    ['status', citizen, `/statuses/${status.id}`, LONG_WORD],
    ['responder', citizen, `/responders/${sam.id}`, 'Baby supplies'],
    ['respond', responder, '/respond', 'Baby supplies'],
  ] as const;
  for (const [index, [name, page, path, landmark]] of visits.entries()) {
    await page.goto(path);
    await expect(screenOf(page)).toContainText(landmark);
    await saveScreenshots(page, `narrow-${name}`);
    await page.emulateMedia({ colorScheme: index % 2 ? 'dark' : 'light' });

    const { violations } = await new AxeBuilder({ page })
      .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
      .analyze();
    expect
      .soft(
        violations.map(({ id, nodes }) => [id, nodes[0].html]),
        name,
      )
      .toEqual([]);
    const overhanging = await screenOf(page)
      .locator('[dir=auto]')
      .evaluateAll((texts) =>
        texts
          .filter((text) => text.getBoundingClientRect().right > innerWidth)
          .map((text) => text.textContent),
      );
    expect.soft(overhanging, name).toEqual([]);
  }
});
