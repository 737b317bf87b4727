import { readFile } from 'node:fs/promises';

import { TEST_PASSWORD } from '@relief/server/testing/test-users';
import { parse } from 'csv-parse/sync';

import { expect } from '../support/fixtures';
import { CALLS_ON_THE_MAP } from './call-log';
import type { Day } from './town';

/** Ana, Walter, Ben and Edith, and Ana again. */
const OTHER_REQUESTS = 5;

/** The water goes down. */
export const dayFive: Day = {
  async 'the server dies, and is restored from its backup'(town) {
    const [dana, ana] = [await town.person('coordinator'), await town.person('citizen')];
    await dana.goesTo('Dashboard');
    await dana.sees('8,001 requests');
    await town.server.backUp();
    await town.server.die();

    await town.countTaps('Ask for water', ana, async () => {
      await ana.presses('Ask for help');
      await ana.sees('Your location');
      await ana.chooses('Water');
      await ana.presses('Add: No drinking water.');
      await ana.presses(/^(Send request|Save and send when online)$/);
    });
    await ana.sees('Not sent yet, so nobody can see it');
    await ana.picture('server-down');
    await dana.picture('server-down');

    await town.server.restore();
    await town.server.start();
    // Devices wait longer and longer between tries, so that they do not all return at once.
    const afterRetry = { timeout: 120_000 };
    await expect(ana.page.getByText('Nobody has claimed this yet')).toBeVisible(afterRetry);
    await expect(dana.page.getByText('8,002 requests')).toBeVisible(afterRetry);
  },

  async 'the citizen deletes her account'(town) {
    const [ana, rosa] = [await town.person('citizen'), await town.person('relative')];
    await rosa.opensFromMenu('Family');
    await rosa.sees('Ana Núñez');
    await town.countTaps('Delete an account', ana, async () => {
      await ana.opensFromMenu('Delete account');
      await ana.sees('Nobody will come for them');
      await ana.types('Your password, to confirm', TEST_PASSWORD);
      await ana.presses('Delete my account');
    });
    await ana.presses('Sign in');
    await ana.types('Name', ana.name);
    await ana.types('Password', TEST_PASSWORD);
    await ana.page.keyboard.press('Enter');
    await ana.sees('That name and password do not match');
    await rosa.doesNotSee('Ana Núñez');
  },

  async 'the event is closed, and a researcher exports it'(town) {
    const dana = await town.person('coordinator');
    await dana.goesTo('Events');
    await dana.presses('Close Sangamon flood');
    await dana.picture('closing');
    await dana.confirms('Close event');
    await dana.sees('Closed');

    const ravi = await town.signUp('researcher', 'Researcher');
    const download = ravi.page.waitForEvent('download', { timeout: 90_000 });
    await town.countTaps('Export an event', ravi, async () => {
      await ravi.goesTo('History');
      await ravi.sees(/8,005\s*Requests/);
      await ravi.picture('history');
      await ravi.presses('Export requests (CSV)');
    });
    const csv = await readFile(await (await download).path(), 'utf8');
    const rows: Record<string, string>[] = parse(csv, { columns: true });
    expect(rows).toHaveLength(CALLS_ON_THE_MAP + OTHER_REQUESTS);
    expect(rows.filter(({ state }) => state === 'fulfilled')).toHaveLength(3);
    expect(rows.filter(({ lat, lng }) => !/^39\.\d\d -89\.\d\d$/.test(`${lat} ${lng}`))).toEqual(
      [],
    );
    expect(csv).not.toMatch(/Ana|Walter|Edith|Caller|MAIN ST|555|oxygen/);
  },
};
