import { expect, saveScreenshots, screenOf, test } from './support/fixtures';
import { button, dragBy, drawnMap } from './support/map';

for (const size of ['phone', 'desktop'] as const) {
  test(`a coordinator starts an event on the map and closes it, on a ${size}`, async ({
    server,
    open,
  }) => {
    const citizen = await server.user();
    const page = await open('/events', { as: await server.user('coordinator'), size });
    await expect(screenOf(page)).toContainText('No events yet');
    await button(page, 'New event').click();
    await page.getByRole('textbox', { name: 'Name' }).fill('Sangamon flood');
    await page.getByRole('radio', { name: 'Flood' }).click();
    await button(page, 'Start event').click();
    await expect(screenOf(page)).toContainText('Choose the area on the map');

    await page.getByRole('textbox', { name: 'Find a town' }).fill('Springfield IL');
    await button(page, /^Springfield, IL/i)
      .first()
      .click();
    await expect(screenOf(page)).toContainText('50 × 50 km');
    await drawnMap(page);
    await dragBy(page, button(page, /^South-east corner/), 30, 0);
    await expect(screenOf(page)).toContainText(/(5[1-9]|6\d) × 50 km/);
    await saveScreenshots(page, 'new-event');
    await button(page, 'Start event').click();
    await expect(button(page, /^Sangamon flood, Flood/)).toBeVisible();
    await saveScreenshots(page, 'events');
    const [event] = (await server.viewer.get('/api/events')).body.events;
    expect((await citizen.askForHelp()).eventId).toBe(event.id);

    await button(page, 'Close Sangamon flood').click();
    await button(page, 'Close event').click();
    await expect(screenOf(page).getByRole('heading', { name: 'Closed' })).toBeVisible();
    expect((await citizen.askForHelp()).eventId).toBeNull();
  });
}
