import { expect } from '../support/fixtures';
import { callLog } from './call-log';
import type { Person } from './person';
import type { Day } from './town';

async function findInQueue(dana: Person, words: string): Promise<void> {
  await dana.types('Search', words);
  await dana.page.keyboard.press('Enter');
  await dana.sees(`For ${words}`);
}

/** The crest. The hotline has taken 8,000 calls overnight. */
export const dayThree: Day = {
  async "the coordinator loads the hotline's log"(town) {
    const dana = await town.person('coordinator');
    await town.countTaps('Load a call log', dana, async () => {
      await dana.opensFromMenu('Import a table');
      const chooser = dana.page.waitForEvent('filechooser');
      await dana.presses('Choose a file');
      const file = { name: 'hotline.csv', mimeType: 'text/csv', buffer: callLog() };
      await (await chooser).setFiles(file);
      await dana.sees('First rows');
      await dana.presses('Import');
    });
    await expect(dana.page.getByText('The import is complete.')).toBeVisible({ timeout: 180_000 });
    await dana.picture('imported');

    await dana.goesTo('Dashboard');
    await dana.sees('8,001 requests');
    await dana.picture('dashboard');
    await town.countTaps('Put a call with no place on the map', dana, async () => {
      await dana.chooses('Needs a location 1');
      await dana.picture('needs-location');
      await dana.presses(/^Medical · 2 people/);
      await dana.sees('Father needs oxygen');
      await dana.picture('needs-location-entry');
      await dana.presses('Confirm this spot');
      await dana.presses('Put on the map');
    });
    await dana.sees('Nobody is waiting for a location');
    await dana.chooses('Queue');
    await dana.sees('8,002 requests');
  },

  async 'she takes a call, and assigns it to the boat'(town) {
    const [dana, sam] = [await town.person('coordinator'), await town.person('volunteer')];
    await dana.goesTo('Take a call');
    await town.countTaps('Take a call', dana, async () => {
      await dana.types('Their name', 'Edith Moss');
      await dana.types(/^Number/, '217 555 0177');
      await dana.types('Address', '39.815, -89.641');
      await dana.chooses('Transport');
      await dana.chooses('High');
      await dana.ticks('Reachable only by boat');
      await dana.types('What is happening?', 'Water is at the first-floor windows.');
      await dana.presses('Save and take the next call');
    });
    await dana.sees(/Read this reference back to Edith Moss\w{3}-\w{3}/);
    await dana.picture('call');

    await dana.goesTo('Dashboard');
    await town.countTaps('Find a request among 8,000 and assign it', dana, async () => {
      await findInQueue(dana, 'Edith Moss');
      await dana.picture('assigning');
      await dana.presses('Assign to Sam');
    });
    await sam.goesTo('Respond');
    await sam.sees('Assigned to you');
    await sam.picture('assigned');
    await town.countTaps('Accept an assignment', sam, () => sam.presses('Accept'));
    await dana.sees('Accepted by Sam');
    await sam.presses('Mark en route');
    await sam.presses('Mark fulfilled');
    await sam.confirms('Yes, it is fulfilled');
    await dana.sees('Marked as fulfilled');
  },

  async 'she sends a crew that has only a radio'(town) {
    const dana = await town.person('coordinator');
    await dana.goesTo('Dashboard');
    await findInQueue(dana, 'Ben Ito');
    await town.countTaps('Send a crew with no phone', dana, async () => {
      await dana.presses('Send a crew with no phone');
      await dana.confirms('The crew has it');
    });
    await dana.sees('A crew claimed this request');
    await dana.picture('crew');
    await dana.presses('Mark en route');
    await dana.presses('Mark fulfilled');
    await dana.confirms('Yes, it is fulfilled');
    await dana.sees('Marked as fulfilled');
  },
};
