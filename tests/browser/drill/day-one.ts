import type { Day } from './town';

/** The river is rising. */
export const dayOne: Day = {
  async 'the administrator sets up an empty server'(town) {
    const noor = await town.newcomer('administrator', await town.server.printedSetupLink());
    await town.countTaps('Become the administrator', noor, async () => {
      await noor.presses('Create account');
      await noor.createsAccount();
      await noor.presses('Make me the administrator');
    });
    await noor.presses(/^Emergency number/);
    await noor.types('Emergency number', '911');
    await noor.presses('Save');

    await town.countTaps('Start an event', noor, async () => {
      await noor.presses(/^First event/);
      await noor.types('Name', 'Sangamon flood');
      await noor.chooses('Flood');
      await noor.types('Find a town', 'Springfield IL');
      await noor.tap(noor.page.getByRole('button', { name: /^Springfield, IL/i }).first());
      await noor.sees('50 × 50 km');
      await noor.presses('Start event');
    });
    await noor.sees(/Emergency number.*Done.*First event.*Done/);
    await noor.picture('set-up');
  },

  async 'staff and suppliers sign up, and are approved'(town) {
    await (await town.signUp('company', 'Company')).page.close();
    await (await town.signUp('aid', 'Aid organization')).page.close();
    const dana = await town.signUp('coordinator', 'Coordinator');
    await dana.goesTo('Dashboard');
    await dana.sees('Pending approval');

    const noor = await town.person('administrator');
    await noor.goesTo('Inbox');
    await noor.presses(/^A new account is waiting for your approval/);
    await noor.sees('Prairie Grocers');
    await noor.picture('approvals');
    for (const name of ['Prairie Grocers', 'RiverAid Illinois', dana.name]) {
      await town.countTaps('Approve an account', noor, async () => {
        await noor.presses(`Approve ${name}`);
        await noor.confirms('Approve');
      });
    }
    await noor.sees('Nobody is waiting for approval');
    await dana.sees('New requests appear here as they come in');
    await dana.picture('empty-dashboard');
  },

  async 'a volunteer with a boat goes on duty'(town) {
    const sam = await town.signUp('volunteer', 'Responder');
    await town.countTaps('Go on duty with a boat', sam, async () => {
      await sam.goesTo('Respond');
      await sam.chooses('Available');
      await sam.sees('No open requests within 50 km');
      await sam.presses('What you have');
      await sam.ticks('Boat');
      await sam.types('Free seats', '6');
      await sam.confirms('Save');
    });
    await sam.sees('Boat · 6 seats');
    await sam.picture('on-duty');
  },
};
