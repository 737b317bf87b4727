import { HOUR, MINUTE } from '@relief/domain/limits';

import { BOTH_SIZES, button, closeDetail, row, step, tab } from './support/coordinator';
import { expect, saveScreenshots, screenOf, test } from './support/fixtures';

for (const size of BOTH_SIZES) {
  test(`everyone in danger is listed for follow-up, and each is dealt with (${size})`, async ({
    server,
    open,
  }) => {
    const [owner, injured, responder, coordinator] = await Promise.all([
      server.user(),
      server.user('citizen', { name: 'Mina' }),
      server.user('responder', { name: 'Sam' }),
      server.user('coordinator'),
    ]);
    await owner.askForHelp({ category: 'shelter' });
    await server.advance(72 * HOUR);
    await responder.goOnDuty();
    await step(responder, await owner.askForHelp({ category: 'food' }), 'claim', 'fulfil');
    const missed = await owner.askForHelp({ category: 'water' });
    await step(responder, missed, 'claim', 'fulfil');
    await owner.must('POST', `/api/requests/${missed.id}/outcome`, { outcome: 'not_arrived' });
    await injured.postStatus({ preset: 'injured', note: 'Cut leg' });
    const rescue = await owner.askForHelp({ category: 'transport', urgency: 'life_threatening' });
    await step(responder, rescue, 'claim');

    const page = await open('/dashboard', { as: coordinator, size });
    await tab(page, 'Follow up 4').click();
    await server.advance(30 * MINUTE);
    await expect(row(page, 'Transport')).toContainText('No progress');
    await expect(row(page, 'Shelter')).toContainText('Expired');
    await expect(row(page, 'Food')).toContainText('Not confirmed');
    await expect(row(page, 'Water')).toContainText('Nobody came');
    await saveScreenshots(page, 'follow-ups');

    await row(page, 'Injured, Mina').click();
    await button(page, 'Open a request for them').click();
    await saveScreenshots(page, 'status-request');
    await button(page, 'Send request').click();
    await button(page, 'Assign to Sam').click();
    await expect(screenOf(page)).toContainText('Offered to Sam');
    expect((await injured.get('/api/me/requests')).body.requests).toMatchObject([
      { category: 'medical' },
    ]);
    await closeDetail(page);

    await row(page, 'Shelter').click();
    await expect(button(page, 'Post it again for them')).toBeVisible();
    await saveScreenshots(page, 'expired');
    await button(page, 'Post it again for them').click();
    await expect(button(page, 'Assign to Sam')).toBeVisible();
    await closeDetail(page);

    await row(page, 'Transport').click();
    await button(page, 'Remind me in 30 min').click();
    await expect(button(page, 'Remind me in 30 min')).toBeHidden();
    await closeDetail(page);
    for (const category of ['Food', 'Water']) {
      await row(page, category).click();
      await button(page, 'Clear from follow-up').click();
      await page.getByRole('dialog').getByRole('button', { name: 'Clear from follow-up' }).click();
      await expect(button(page, 'Clear from follow-up')).toHaveCount(0);
      await closeDetail(page);
    }
    await expect(screenOf(page)).toContainText('Nobody to follow up');

    for (const name of ['Ana', 'Bo']) await coordinator.askForHelp({ onBehalfOf: { name } });
    await server.advance(48 * HOUR);
    await page.goto('/inbox');
    await page.getByText('Calls taken for other people expire').last().click();
    await expect(screenOf(page)).toContainText('Calls about to expire: 2');
    await saveScreenshots(page, 'expiring-calls');
    await button(page, 'All still needed').click();
    await page.getByRole('dialog').getByRole('button', { name: 'All still needed' }).click();
    await expect(page.getByText('Calls kept on the map: 2').first()).toBeVisible();
    await expect(button(page, 'All still needed')).toHaveCount(0);
  });
}
