import { BOTH_SIZES, button, row, step, tab } from './support/coordinator';
import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

for (const size of BOTH_SIZES) {
  test(`a duplicate is suggested, sent anyway, merged and reposted (${size})`, async ({
    server,
    open,
  }) => {
    const [neighbour, reporter, coordinator, responder] = await Promise.all([
      server.user(),
      server.user(),
      server.user('coordinator'),
      server.user('responder', { name: 'Sam' }),
    ]);
    const first = await neighbour.askForHelp({ address: '1 Secret Street' });
    await server.settle();

    const phone = await open('/requests/new', { as: reporter });
    await phone.getByRole('radio', { name: 'Water' }).click();
    const suggestions = phone.getByRole('group', { name: 'Already asked for near here' });
    await expect(suggestions).toContainText(first.reference);
    await expect(suggestions).not.toContainText('Secret');
    await suggestions.scrollIntoViewIfNeeded();
    await saveScreenshots(phone, 'similar');
    await phone.getByRole('textbox', { name: /^What/ }).fill('The house next door has no water.');
    await button(phone, 'Send request').click();
    await expect(screenOf(phone)).toContainText('Nobody has claimed this yet');

    const page = await open('/dashboard', { as: coordinator, size });
    await tab(page, 'Duplicates 1').click();
    await row(page, 'Water.*Same place').click();
    await expect(screenOf(page)).toContainText('The house next door has no water.');
    await saveScreenshots(page, 'pair');
    await button(page, new RegExp(`^Keep ${first.reference}`)).click();
    await expect(screenOf(page)).toContainText('No likely duplicates');

    await step(responder, first, 'claim', 'en-route');
    await expect(screenOf(phone)).toContainText(first.reference);
    await expect(screenOf(phone)).toContainText('Sam is on the way');
    await button(phone, 'Repost').click();
    await expect(screenOf(phone)).toContainText('Nobody has claimed this yet');
    await tab(page, 'Queue').click();
    await expect(row(page, 'Water · 1 person')).toBeVisible();
    await expect(tab(page, 'Duplicates')).toBeVisible();
  });
}

test('two households at one address can both be kept', async ({ server, open }) => {
  await (await server.user()).askForHelp();
  await (await server.user()).askForHelp({ headcount: 9 });
  const page = await open('/dashboard', { as: await server.user('coordinator'), size: 'desktop' });
  await tab(page, 'Duplicates 1').click();
  await row(page, 'Water.*Same place').click();
  await button(page, /^Keep \w{3}-/)
    .first()
    .click();
  await expect(page.getByRole('dialog')).toContainText('The request you keep asks for less');
  await button(page, 'Go back').click();
  await button(page, 'Not duplicates: keep both').click();
  await expect(screenOf(page)).toContainText('No likely duplicates');
  await tab(page, 'Queue').click();
  await expect(screenOf(page)).toContainText('2 requests');
});
