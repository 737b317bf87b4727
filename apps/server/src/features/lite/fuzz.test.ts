import fc from 'fast-check';
import { expect, test } from 'vitest';

import { captureLog } from '../../testing/captured-log';
import { oddValue } from '../../testing/fuzz/values';
import { playScene } from '../../testing/scene';
import { testServer } from '../../testing/use-test-server';
import { SCREENS } from './index';
import { LiteBrowser } from './testing/lite-browser';
import { validForm } from './testing/valid-form';

const SEED = Number(process.env.RELIEF_FUZZ_SEED ?? 1);
const ROUNDS = Number(process.env.RELIEF_FUZZ_ROUNDS ?? 3);
const CALLS_PER_ROUND = 4;
const PARAMETERS = ['near', 'at', 'page', 'lang', 'next', 'done'];
const MARKUP = '"><script>';

const oddText = fc.oneof(
  oddValue.map((value) => (typeof value === 'string' ? value : JSON.stringify(value))),
  fc.constantFrom(MARKUP, 'claim', 'cancel', 'contact', 'life_threatening', 'Call 217 555 0100'),
);

test(
  'no page fails, or passes on markup, on generated input',
  { timeout: ROUNDS * 60_000 },
  async () => {
    const log = captureLog();
    const server = await testServer();
    const faults: string[] = [];
    const statuses = new Set<number>();
    const { users, ids } = await playScene(server);

    for (const [index, screen] of SCREENS.entries()) {
      const path = screen.path.replace(':id', ids.requests[0]);
      const { markup } = await LiteBrowser.of(users.citizen).open(path);
      const offered = Array.from(markup.matchAll(/ name="(\w+)"/g), ([, name]) => name);
      const someOf = (names: string[]) =>
        fc.dictionary(fc.constantFrom(...names), oddText, { maxKeys: 2 });
      // Signing out would end the scene's tokens.
      const people = path.includes('/sign-')
        ? []
        : [users.citizen, users.responder, users.coordinator];
      const visits = fc.record({
        caller: fc.constantFrom(server.viewer, ...people),
        query: someOf(PARAMETERS),
        fields: someOf([...offered, 'name', 'password', 'match']),
      });
      const sampling = { seed: SEED * 1e3 + index, numRuns: ROUNDS * CALLS_PER_ROUND };
      for (const { caller, query, fields } of fc.sample(visits, sampling)) {
        const browser = LiteBrowser.of(caller);
        const address = `${path}?${new URLSearchParams(query).toString()}`;
        const pages = [await browser.open(address)];
        if (screen.submit) pages.push(await browser.post(address, { ...validForm(), ...fields }));
        for (const { response, markup: page } of pages) {
          statuses.add(response.status);
          if (response.status >= 500 || page.includes(MARKUP))
            faults.push(`${address} ${JSON.stringify(fields)}`);
        }
      }
    }

    expect({ faults, log }).toEqual({ faults: [], log: [] });
    expect([...statuses]).toEqual(expect.arrayContaining([200, 400, 403]));
  },
);
