import { HOUR, PERIODS } from '@relief/domain/limits';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';
import { button, choice, field, requestsOf } from './support/requests';

test('check 11: after 72 h untouched a request is expired and off the map, and can be reposted', async ({
  server,
  open,
}) => {
  const owner = await server.user('citizen');
  const { id, waitingSince } = await owner.askForHelp();
  await server.settle();
  const citizen = await open(`/requests/${id}`, { as: owner });
  const viewer = await open('/map');
  const markers = button(viewer, /^Water · 4 people/);
  await expect(markers).toHaveCount(1);

  await server.advance(PERIODS.requestExpiry);

  await expect(screenOf(citizen)).toContainText('This request has expired');
  await expect(markers).toHaveCount(0);
  await saveScreenshots(citizen, 'request-expired');
  await button(citizen, 'Repost').click();
  await expect(screenOf(citizen)).toContainText('Open for 3 days');
  await expect(markers).toHaveCount(1);
  expect((await requestsOf(owner))[0]).toMatchObject({ state: 'open', repostOf: id, waitingSince });
});

test('the owner is warned at 48 h, and Still needed starts the time again', async ({
  server,
  open,
}) => {
  const owner = await server.user('citizen');
  const { id } = await owner.askForHelp();
  await server.advance(PERIODS.requestWarning + HOUR / 2);
  const page = await open(`/requests/${id}`, { as: owner });
  await expect(screenOf(page)).toContainText('This request expires in 23 h');
  await saveScreenshots(page, 'request-expiring');

  await button(page, 'Still needed').click();

  await expect(screenOf(page)).toContainText('said it is still needed');
  await expect(screenOf(page)).not.toContainText('This request expires');
});

test('an edit leaves the pin alone and repeats the notice; a cancellation takes a reason', async ({
  server,
  open,
}) => {
  const owner = await server.user('citizen');
  const { id, lat, lng } = await owner.askForHelp();
  const page = await open(`/requests/${id}`, { as: owner, position: { lat: 41.88, lng: -87.63 } });

  await button(page, 'Edit').click();
  await button(page, 'One more').click();
  await page.goBack();
  await expect(page.getByRole('dialog')).toContainText('Leave without saving?');
  await button(page, 'Go back').click();
  await expect(page).toHaveURL(`/requests/${id}/edit`);
  await choice(page, 'Life-threatening').click();
  await button(page, 'Save changes').click();
  await button(page, 'I understand, post it').click();
  await expect(screenOf(page)).toContainText('edited the request');
  await expect(page.getByRole('heading', { name: 'Water · 5 people' })).toBeVisible();
  await saveScreenshots(page, 'request-edited');

  await button(page, 'Cancel request').click();
  await choice(page, 'Got help elsewhere').click();
  await saveScreenshots(page, 'request-cancel');
  await button(page, 'Yes, cancel it').click();
  await expect(screenOf(page)).toContainText('This request was cancelled');
  expect(await requestsOf(owner)).toMatchObject([
    { headcount: 5, urgency: 'life_threatening', lat, lng, cancelReason: 'got_help_elsewhere' },
  ]);
});

test('"Help did not arrive" posts the request again', async ({ server, open }) => {
  const [owner, responder] = [await server.user('citizen'), await server.user('responder')];
  const { id } = await owner.askForHelp();
  await responder.must('POST', `/api/requests/${id}/claim`);
  await responder.must('POST', `/api/requests/${id}/fulfil`);
  const page = await open(`/requests/${id}`, { as: owner });

  await button(page, 'Help did not arrive').click();

  await expect(screenOf(page)).toContainText('Nobody has claimed this yet');
  expect((await requestsOf(owner))[0]).toMatchObject({ state: 'open', repostOf: id });
});

test('an eleventh request stays on the device with the reason, and can be edited and sent', async ({
  server,
  open,
}) => {
  const owner = await server.user('citizen');
  const earlier = await Promise.all(Array.from({ length: 10 }, () => owner.askForHelp()));
  const page = await open('/requests/new', { as: owner });
  await choice(page, 'Food').click();
  await button(page, 'Add: No food left.').click();
  await expect(screenOf(page)).toContainText('Your location');
  await button(page, 'Send request').click();
  await expect(screenOf(page)).toContainText('You already have 10 open requests');
  await saveScreenshots(page, 'request-refused');

  await owner.must('POST', `/api/requests/${earlier[0].id}/cancel`);
  await button(page, 'Edit').click();
  await field(page, 'How many people?').fill('3');
  await button(page, 'Save changes').click();

  await expect(screenOf(page)).toContainText('Nobody has claimed this yet');
  expect((await requestsOf(owner))[0]).toMatchObject({ category: 'food', headcount: 3 });
});
