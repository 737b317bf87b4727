import { DAY } from '@relief/domain/limits';

import type { Person } from './person';
import type { Day } from './town';

const TOMORROW_NOON = `${new Date(Date.now() + DAY).toISOString().slice(0, 10)}T12:00`;

/** The most urgent and nearest of its category. */
async function claim(pat: Person, category: string): Promise<void> {
  await pat.tap(pat.page.getByRole('button', { name: new RegExp(`^${category} · `) }).first());
  await pat.presses('Claim');
}

/** The water stands still. Supplies come in, and so does a prankster. */
export const dayFour: Day = {
  async 'a company restocks its store'(town) {
    const grocer = await town.person('company');
    await grocer.goesTo('Supplies');
    await grocer.sees(/Water for [\d,]+/);
    await grocer.picture('supplies');
    await town.countTaps('Add a store', grocer, async () => {
      await grocer.chooses('Stores');
      await grocer.presses('Add a store');
      await grocer.types('Name', 'Main Street store');
      await grocer.findsAddress('100 Main St Springfield', /^100 MAIN ST/);
      await grocer.presses('Save');
    });
    await town.countTaps('Mark a store supplied', grocer, () =>
      grocer.presses('Mark Main Street store supplied'),
    );
    await grocer.sees('Supplied just now');
    await grocer.picture('store');

    const ana = await town.person('citizen');
    await ana.goesTo('Places');
    await ana.sees('Main Street store');
    await ana.picture('places');
  },

  async 'an aid organisation ships water'(town) {
    const aid = await town.person('aid');
    await town.countTaps('Log a shipment', aid, async () => {
      await aid.goesTo('Supplies');
      await aid.sees(/Water for [\d,]+/);
      await aid.picture('supplies');
      await aid.tap(aid.page.getByRole('button', { name: /^Ship to/ }).first());
      await aid.picture('shipment');
      await aid.types('Items', 'cases of water');
      await aid.types('Quantity', '400');
      await aid.fills(aid.page.getByLabel('Expected arrival', { exact: true }), TOMORROW_NOON);
      await aid.presses('Log shipment');
    });
    await aid.sees('400 × cases of water · RiverAid');

    const grocer = await town.person('company');
    await grocer.goesTo('Supplies');
    await grocer.sees('400 × cases of water');
    await town.countTaps('Mark a shipment delivered', aid, async () => {
      await aid.chooses('Shipments');
      await aid.presses(/^400 × cases of water/);
      await aid.presses('Mark delivered');
    });
    await grocer.doesNotSee('400 × cases of water');
  },

  async 'a prankster claims all that he can, and is undone'(town) {
    const pat = await town.signUp('prankster', 'Responder');
    await pat.goesTo('Respond');
    await pat.chooses('Available');
    await claim(pat, 'Medical');
    await pat.sees('Walter Brandt');
    await pat.presses('Mark en route');
    await pat.presses('Mark fulfilled');
    await pat.confirms('Yes, it is fulfilled');
    await pat.sees('Marked as fulfilled');
    for (const category of ['Water', 'Food', 'Shelter', 'Baby supplies', 'Transport']) {
      await pat.presses('Back');
      await claim(pat, category);
      await pat.sees('You claimed this request');
    }
    await pat.presses('Back');
    await claim(pat, 'Other');
    await pat.sees('you can hold 5 requests at a time');
    await pat.picture('capped');

    const rosa = await town.person('relative');
    await rosa.goesTo('Inbox');
    await rosa.presses(/^Your request was marked fulfilled/);
    await rosa.sees('Volunteer, not verified');
    await town.countTaps('Report a responder', rosa, async () => {
      await rosa.presses('Report or block Pat');
      await rosa.chooses('Not true');
      await rosa.picture('report');
      await rosa.presses('Send report');
    });
    await rosa.sees('Report sent');
    await rosa.presses('Back');

    const noor = await town.person('administrator');
    await town.countTaps('Suspend a reported account', noor, async () => {
      await noor.goesTo('Reports');
      await noor.sees('Responder Pat');
      await noor.picture('reports');
      await noor.presses('Suspend account');
      await noor.types('Reason', 'Closed a request without going');
      await noor.confirms('Suspend account');
    });
    await rosa.sees('Nobody has claimed this yet');
    await pat.sees('Sign in');
    await pat.picture('suspended');
    const dana = await town.person('coordinator');
    await dana.goesTo('Dashboard');
    await dana.sees('8,001 requests');
  },
};
