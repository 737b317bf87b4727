import { PERIODS } from '@relief/domain/limits';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';
import { fillRequest } from './support/request-form';
import { button, choice, DESCRIPTION, field, requestsOf } from './support/requests';

const DOWN_THE_ROAD = { lat: 39.811234, lng: -89.644321 };

/** Sooner than a poll could bring it, so it came by the socket. */
const PUSHED = { timeout: PERIODS.polling - 5000 };

test('a request is posted, claimed, marked en route and fulfilled before three people', async ({
  server,
  open,
}) => {
  const maria = await server.user('citizen', { name: 'Maria Lopez', phone: '217 555 0142' });
  const citizen = await open('/map', { as: maria });
  const responder = await open('/respond', {
    as: await server.user('responder', { name: 'Sam Reed' }),
    position: DOWN_THE_ROAD,
  });
  const viewer = await open('/map', { size: 'desktop' });
  await choice(responder, 'Available').click();
  await expect(screenOf(responder)).toContainText('No open requests within 50 km');

  await button(citizen, 'Ask for help').click();
  await expect(screenOf(citizen)).toContainText('Your location');
  await saveScreenshots(citizen, 'new-request');
  await fillRequest(citizen, DESCRIPTION);
  await field(citizen, 'How many people?').fill('4');
  await field(citizen, /^Details for the responder/).fill('Upstairs, blue door.');
  await saveScreenshots(citizen, 'new-request-filled');
  await button(citizen, 'Send request').click();
  await expect(screenOf(citizen)).toContainText('Nobody has claimed this yet');
  await saveScreenshots(citizen, 'request-open');

  await viewer.getByRole('button', { name: /^Water · 4 people, High/ }).click();
  await expect(screenOf(viewer)).toContainText(DESCRIPTION);
  await responder.getByRole('button', { name: /^Water · 4 people, High.*1\.4 km/ }).click();
  await expect(screenOf(responder)).toContainText(DESCRIPTION);
  await expect(screenOf(responder)).not.toContainText('blue door');
  await saveScreenshots(responder, 'request-claimable');

  // The second half of a double tap, which lands just as the claim has gone through.
  await button(responder, 'Claim').evaluate((control: HTMLElement) => {
    const page = control.closest('main');
    new MutationObserver((_changes, observer) => {
      if (!page.textContent.includes('You claimed this request')) return;
      observer.disconnect();
      control.click();
    }).observe(page, { subtree: true, childList: true, characterData: true });
  });
  await button(responder, 'Claim').click();
  await expect(screenOf(responder)).toContainText('Upstairs, blue door.');
  await expect(screenOf(citizen)).toContainText('Sam claimed this request');
  await expect(screenOf(citizen)).toContainText('Volunteer, not verified');
  await expect(screenOf(viewer)).toContainText('Sam claimed this request');
  await saveScreenshots(responder, 'request-held');

  await button(responder, 'Mark en route').click();
  await expect(screenOf(citizen)).toContainText('Sam is on the way');
  await expect(screenOf(viewer)).toContainText('Sam is on the way');
  await expect(screenOf(viewer)).not.toContainText('blue door');
  await saveScreenshots(citizen, 'request-en-route');
  await saveScreenshots(viewer, 'request-viewer');

  await button(responder, 'Mark fulfilled').click();
  await button(responder, 'Yes, it is fulfilled').click();
  await expect(screenOf(viewer)).toContainText('Marked as fulfilled');
  await expect(screenOf(responder)).not.toContainText('blue door');
  await expect(screenOf(citizen)).toContainText('Did help come?');
  await saveScreenshots(citizen, 'request-fulfilled');
  await button(citizen, 'Yes, help came').click();
  await expect(screenOf(citizen)).toContainText('Maria confirmed that help came');
  expect(await requestsOf(maria)).toMatchObject([{ state: 'fulfilled', outcome: 'helped' }]);
});

test("check 4: a claim reaches the citizen's screen with no refresh", async ({ server, open }) => {
  const owner = await server.user('citizen');
  const { id } = await owner.askForHelp();
  await server.settle();
  const citizen = await open(`/requests/${id}`, { as: owner });
  const responder = await open('/map', {
    as: await server.user('responder', { name: 'Sam Reed' }),
  });
  await expect(screenOf(citizen)).toContainText('Nobody has claimed this yet');
  await button(responder, /^Water/).click();
  await button(responder, 'Details').click();

  await button(responder, 'Claim').click();

  await expect(screenOf(citizen)).toContainText('Sam claimed this request', PUSHED);
  expect(await requestsOf(owner)).toMatchObject([{ state: 'claimed' }]);
});

test('check 5: of two claims at once, one wins and the other sees "already claimed"', async ({
  server,
  open,
}) => {
  const { id } = await (await server.user('citizen')).askForHelp();
  const pages = [
    await open(`/requests/${id}`, { as: await server.user('responder') }),
    await open(`/requests/${id}`, { as: await server.user('responder') }),
  ];
  // Both claims are held back until both are made, so that neither screen learns of the other first.
  const held = [];
  for (const page of pages) await page.route('**/claim', (call) => void held.push(call));
  for (const page of pages) await button(page, 'Claim').click();
  await expect.poll(() => held.length).toBe(2);

  await Promise.all(held.map((call) => call.continue()));

  const outcomes = () =>
    Promise.all(
      pages.map(
        async (page) =>
          /You claimed this request|already claimed/.exec(await screenOf(page).innerText())?.[0] ??
          '',
      ),
    );
  await expect
    .poll(async () => (await outcomes()).sort())
    .toEqual(['You claimed this request', 'already claimed']);
  await saveScreenshots(pages[(await outcomes()).indexOf('already claimed')], 'already-claimed');
});
