import { expect } from '../support/fixtures';
import { waitUntilInstalled } from '../support/offline';
import type { Day } from './town';

/** The water is in the streets, and the masts are down. */
export const dayTwo: Day = {
  async 'a citizen with no signal and no account asks for help'(town) {
    const ana = await town.newcomer('citizen');
    await waitUntilInstalled(ana.page);
    await ana.hasSignal(false);
    await ana.page.reload();

    await town.countTaps('Ask for rescue with no signal or account', ana, async () => {
      await ana.presses('Write a request to send later');
      await ana.sees('Your location');
      await ana.chooses('Transport');
      await ana.chooses('Life-threatening');
      await ana.presses('Add: Trapped by water.');
      await ana.picture('asking');
      await ana.presses('Save on this device');
      await expect(ana.page.getByRole('dialog')).toContainText('Not monitored');
      await ana.picture('notice');
      await ana.confirms(/^I understand/);
    });
    await ana.sees('Not sent yet, so nobody can see it');
    await ana.picture('unsent');

    await ana.hasSignal(true);
    await town.countTaps('Create an account and send it', ana, async () => {
      await ana.presses('Create an account to send it');
      await ana.createsAccount(undefined, '217 555 0142');
      await ana.presses('It is mine, send it');
    });
    await ana.sees('Nobody has claimed this yet');
    await ana.picture('sent');
  },

  async 'the volunteer fetches her'(town) {
    const sam = await town.person('volunteer');
    await town.countTaps('Find and claim a request', sam, async () => {
      await sam.goesTo('Respond');
      await sam.presses(/^Transport · 1 person, Life-threatening/);
      await sam.presses('Claim');
    });
    await sam.presses('Show phone number');
    await sam.sees('217 555 0142');
    await sam.picture('claimed');
    await sam.presses('Mark en route');

    const ana = await town.person('citizen');
    await ana.sees(/Your request.*A responder is on the way/);
    await ana.picture('citizen-returns');
    await town.countTaps('See who is coming', ana, () => ana.presses(/^Your request/));
    await ana.presses('Message Sam');
    await ana.types('Write a message', 'Upstairs, blue door.');
    await ana.presses('Send');
    await ana.presses('Back');
    await sam.presses('Message');
    await sam.sees('Upstairs, blue door.');
    await sam.presses('Back');

    await town.countTaps('Mark a request fulfilled', sam, async () => {
      await sam.presses('Mark fulfilled');
      await sam.confirms('Yes, it is fulfilled');
    });
    await sam.sees('Marked as fulfilled');
    await sam.picture('fulfilled');
    await ana.presses('Yes, help came');
    await ana.sees('Ana confirmed that help came');
  },

  async 'a relative far away looks for her'(town) {
    const rosa = await town.signUp('relative');
    await town.countTaps('Search for a relative', rosa, async () => {
      await rosa.opensFromMenu('Family');
      await rosa.types('Their full name', 'ana nunes');
      await rosa.presses('Search');
    });
    await rosa.sees('This says nothing about how they are');

    const ana = await town.person('citizen');
    await town.countTaps('Say "Safe"', ana, async () => {
      await ana.presses('Post status');
      await ana.sees('Your location');
      await ana.presses('Post: Safe');
    });
    await ana.picture('safe');
    await town.countTaps('Let family find me', ana, async () => {
      await ana.opensFromMenu('Family');
      await ana.chooses('Let family find me');
      await ana.picture('be-found');
      await ana.types('Name to be found by', ana.name);
      await ana.presses('Let people find me');
    });
    await ana.sees('You can be found as Ana Núñez');

    await rosa.presses('Search');
    await rosa.sees(/Ana Núñez.*Safe.*near Springfield/);
    await rosa.picture('found');
    await rosa.presses('Follow Ana Núñez');
    await ana.sees(/Following you.*Rosa/);
  },

  async 'the relative asks for a neighbour'(town) {
    const rosa = await town.person('relative');
    await town.countTaps('Ask for someone else', rosa, async () => {
      await rosa.presses('Ask for help');
      await rosa.chooses('For someone else');
      await rosa.types('Their name', 'Walter Brandt');
      await rosa.chooses('Medical');
      await rosa.chooses('Life-threatening');
      await rosa.findsAddress('100 Main St Springfield', /^100 MAIN ST/);
      await rosa.presses('Add: Out of medicine.');
      await rosa.presses('Send request');
      await rosa.confirms(/^I understand/);
    });
    await rosa.sees(/Nobody has claimed this yet.*Walter Brandt.*100 MAIN ST/);
    await rosa.picture('for-neighbour');
  },
};
