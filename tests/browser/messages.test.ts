import type { Page } from '@playwright/test';
import type { TestServer } from '@relief/server/testing/test-server';

import { expect, saveScreenshots, screenOf, test } from './support/fixtures';
import { button, field } from './support/requests';

async function claimedRequest(server: TestServer) {
  const maria = await server.user('citizen', { name: 'Maria Lopez', phone: '+1 217 555 0142' });
  const sam = await server.user('responder', { name: 'Sam Reed' });
  const { id } = await maria.askForHelp();
  await sam.must('POST', `/api/requests/${id}/claim`);
  return { maria, sam, path: `/requests/${id}` };
}

async function say(page: Page, text: string) {
  await field(page, 'Write a message').fill(text);
  await button(page, 'Send').click();
}

test('a thread is live, waits offline, shows who joins and ends with the claim', async ({
  server,
  open,
}) => {
  const { maria, sam, path } = await claimedRequest(server);
  const citizen = await open(path, { as: maria });
  const responder = await open(`${path}/messages`, { as: sam });
  await button(citizen, 'Message Sam').click();
  await expect(screenOf(citizen)).toContainText('No messages yet');
  await saveScreenshots(citizen, 'messages-empty');

  await say(responder, 'Ten minutes away. Is the road open?');
  await expect(citizen.getByRole('log')).toContainText('Is the road open?');

  const coordinator = await open(`${path}/messages`, {
    as: await server.user('coordinator', { name: 'Jo Park' }),
    size: 'desktop',
  });
  await button(coordinator, 'Join').click();
  await expect(coordinator.getByRole('log')).toContainText('Is the road open?');
  await expect(citizen.getByRole('log')).toContainText('Jo (Coordinator) joined');

  await citizen.context().setOffline(true);
  await say(citizen, 'Come by the bridge.');
  await expect(citizen.getByRole('log')).toContainText('Saved on this device, not sent yet');
  await saveScreenshots(citizen, 'messages');
  await citizen.context().setOffline(false);
  await expect(responder.getByRole('log')).toContainText('Come by the bridge.');
  await saveScreenshots(coordinator, 'messages');

  await button(citizen, 'Back').click();
  await button(citizen, 'Release the claim').click();
  await button(citizen, 'Release').click();
  await expect(screenOf(responder)).toContainText('This conversation is private');
  await expect(screenOf(responder)).not.toContainText('Come by the bridge.');
});

test('the owner sees who read the phone number, and can withhold it', async ({ server, open }) => {
  const { maria, sam, path } = await claimedRequest(server);
  const citizen = await open(path, { as: maria });
  const responder = await open(path, { as: sam });
  await expect(screenOf(citizen)).toContainText('Only Sam can see your phone number.');

  await button(responder, 'Show phone number').click();
  await expect(screenOf(responder)).toContainText('+1 217 555 0142');
  await expect(button(responder, 'Call')).toBeVisible();
  await expect(citizen.getByText(/^Sam looked at the number/)).toHaveCount(1);
  await saveScreenshots(responder, 'phone');

  await citizen.getByRole('switch', { name: 'Share the phone number' }).click();
  await expect(screenOf(responder)).toContainText('No phone number is shared');
  await expect(screenOf(responder)).not.toContainText('555 0142');
  await saveScreenshots(citizen, 'phone-withheld');
});

test('a neighbour offers help, is let in from that point on, and can be blocked', async ({
  server,
  open,
}) => {
  const { maria, path } = await claimedRequest(server);
  await maria.must('POST', `/api${path}/messages`, {
    id: crypto.randomUUID(),
    body: 'The key is under the mat.',
  });
  const citizen = await open(path, { as: maria });
  const neighbour = await open(path, { as: await server.user('citizen', { name: 'Lee Chan' }) });

  await button(neighbour, 'Offer help').click();
  await field(neighbour, 'What can you do?').fill('I have twenty litres next door.');
  await saveScreenshots(neighbour, 'offer-dialog');
  await button(neighbour, 'Send offer').click();
  await expect(screenOf(citizen)).toContainText('I have twenty litres next door.');
  await saveScreenshots(citizen, 'offer');
  await button(citizen, 'Let in Lee').click();

  await button(neighbour, 'Message').click();
  await say(neighbour, 'On my way over.');
  await expect(neighbour.getByRole('log')).toContainText('Sent');
  await expect(neighbour.getByRole('log')).not.toContainText('under the mat');

  await button(citizen, 'Block Lee').click();
  await expect(screenOf(neighbour)).toContainText('This conversation is private');
});
