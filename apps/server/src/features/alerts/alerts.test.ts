import { DAY, HOUR, MINUTE } from '@relief/domain/limits';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { toIso } from '../../clock';
import { TestSocket } from '../../testing/test-socket';
import { testServer } from '../../testing/use-test-server';
import { capAlert, capInfo, loadAlerts, SENDER } from './testing/cap-file';

const HERE = 'lat=39.801&lng=-89.654';

async function scene(...files: string[]) {
  const server = await testServer();
  await loadAlerts(server, ...files);
  const list = async (query = '') =>
    (await server.viewer.must('GET', `/api/alerts?${query}`)).alerts;
  const names = async (query = '') => (await list(query)).map(({ identifier }) => identifier);
  return { server, list, names };
}

it('gives an alert to those inside it, and lists one with no shape', async () => {
  const { server, list, names } = await scene(
    capAlert({ identifier: 'polygon' }),
    capAlert({ identifier: 'circle' }, [
      capInfo({ severity: 'Minor' }, { circle: '39.89,-89.654 10' }),
    ]),
    capAlert({ identifier: 'shapeless' }, [capInfo({ severity: '' }, { polygon: '' })]),
  );
  expect(await names(HERE)).toEqual(['polygon', 'circle']);
  // 10.1 km from the circle's centre.
  expect(await names('lat=39.799&lng=-89.654')).toEqual(['polygon']);
  expect(await names('lat=-89.654&lng=39.801')).toEqual([]);
  expect(await list()).toMatchObject([
    { event: 'Flood Warning', issuer: 'River Office', hasShape: true },
    { identifier: 'circle' },
    { identifier: 'shapeless', hasShape: false, area: 'Springfield' },
  ]);
  expect((await server.viewer.get('/api/alerts?lat=39.8')).status).toBe(400);
});

it('shows only what is Actual and Public, and lets nothing else end an alert', async () => {
  const cancel = { msgType: 'Cancel', references: `${SENDER},real,x`, sent: toIso(Date.now()) };
  const { names } = await scene(
    capAlert({ identifier: 'real' }),
    ...['Test', 'Exercise', 'Draft', 'System', undefined].map((status) => capAlert({ status })),
    ...['Restricted', 'Private', undefined].map((scope) => capAlert({ scope })),
    capAlert({ msgType: 'Ack' }),
    capAlert({ ...cancel, status: 'Exercise' }),
    capAlert({ ...cancel, sender: 'another', references: 'another,real,x' }),
  );
  expect(await names()).toEqual(['real']);
});

it('lets updates and cancels supersede in any order, however often each arrives', async () => {
  const { server, names } = await scene();
  let run = 0;
  const orders = fc.array(fc.nat(3), { minLength: 1, maxLength: 6 });
  const property = fc.asyncProperty(orders, async (order) => {
    const name = (step: number) => `${run}-${step}`;
    run += 1;
    const chain = ['Alert', 'Update', 'Update', 'Cancel'].map((msgType, step) =>
      capAlert({
        msgType,
        identifier: name(step),
        sent: toIso(Date.now() - HOUR + step * MINUTE),
        references: [0, 1, 2]
          .slice(0, step)
          .map((earlier) => `${SENDER},${name(earlier)},2020-01-01T00:00:00Z`)
          .join(' '),
      }),
    );
    await loadAlerts(server, ...order.map((step) => chain[step]));
    const latest = Math.max(...order);
    const shown = (await names(HERE)).filter((identifier) => identifier.startsWith(`${run}-`));
    expect(shown).toEqual(latest === 3 ? [] : [name(latest)]);
  });
  await fc.assert(property, { seed: 8, numRuns: 30 });
});

it('keeps the latest of two messages with one identifier', async () => {
  const version = (event: string, age: number) =>
    capAlert({ identifier: 'reused', sent: toIso(Date.now() - age) }, [capInfo({ event })]);
  const { server, list } = await scene(version('Second', 2 * HOUR));
  expect(await list()).toMatchObject([{ event: 'Second' }]);
  await loadAlerts(server, version('Third', HOUR), version('First', 3 * HOUR));
  expect(await list()).toMatchObject([{ event: 'Third' }]);
});

it('starts and ends an alert by the clock, and tells viewers', async () => {
  const times = { effective: toIso(Date.now() + HOUR), expires: toIso(Date.now() + 3 * HOUR) };
  const { server, names } = await scene(
    capAlert({ identifier: 'later' }, [capInfo(times)]),
    capAlert({ identifier: 'endless' }, [capInfo({ expires: undefined, severity: 'Minor' })]),
  );
  await server.settle();
  const socket = await TestSocket.open(server.viewer);
  await socket.subscribe('alerts');
  expect(await names()).toEqual(['endless']);
  await server.advance(2 * HOUR);
  await socket.change({ type: 'alert' });
  expect(await names()).toEqual(['later', 'endless']);
  await server.advance(2 * HOUR);
  expect(await names()).toEqual(['endless']);
  await server.advance(DAY);
  expect(await names()).toEqual([]);
});

it('speaks the reader’s language where it can, about the reader’s own area', async () => {
  const { server, list } = await scene(
    capAlert({}, [
      capInfo({ language: 'de', event: 'Hochwasser' }),
      capInfo({ language: 'en-CA', event: 'Flood', severity: 'Minor' }),
      capInfo({ language: 'en-CA', event: 'Dam failure' }, { circle: '10,10 5' }),
      capInfo({ language: 'fr-CA', event: 'Inondation' }, {}),
    ]),
  );
  expect(await list(`${HERE}&language=fr-FR`)).toMatchObject([{ event: 'Inondation' }]);
  const [alert] = await list(`${HERE}&language=ar`);
  expect(alert).toMatchObject({ event: 'Flood', language: 'en-CA' });
  const { parts } = await server.viewer.must('GET', `/api/alerts/${alert.id}`);
  expect(parts).toMatchObject([
    { event: 'Dam failure' },
    { instruction: 'Move to higher ground.' },
  ]);
});

it('finds and draws shapes across the date line', async () => {
  const { server, names } = await scene(
    capAlert({ identifier: 'polygon' }, [
      capInfo({}, { polygon: '-18,179 -18,-179 -16,-179 -16,179' }),
    ]),
    capAlert({ identifier: 'circle' }, [capInfo({}, { circle: '52,179.9 50' })]),
  );
  expect(await names('lat=-17&lng=-179.5')).toEqual(['polygon']);
  expect(await names('lat=-17&lng=180')).toEqual(['polygon']);
  expect(await names('lat=-17&lng=0')).toEqual([]);
  expect(await names('lat=52&lng=-179.6')).toEqual(['circle']);
  const { outlines } = await server.viewer.must(
    'GET',
    '/api/alert-outlines?bbox=-179.5,-20,-170,0',
  );
  expect(outlines.map(({ corners }) => corners.join(' '))).toEqual([
    '-18,179 -18,181 -16,181 -16,179',
  ]);
});

it('keeps a reply small however ragged the shape, and draws no all-clear', async () => {
  const ragged = Array.from({ length: 20_000 }, (_, index) => {
    const [turn, reach] = [(index / 10_000) * Math.PI, 1 + 0.01 * Math.sin(index / 2)];
    return `${(reach * Math.sin(turn)).toFixed(6)},${(reach * Math.cos(turn)).toFixed(6)}`;
  });
  const { server } = await scene(
    capAlert({}, [capInfo({}, { polygon: ragged.join(' ') })]),
    capAlert({}, [capInfo({ responseType: 'AllClear' }, { circle: '0,0 50' })]),
  );
  const { outlines } = await server.viewer.must('GET', '/api/alert-outlines?bbox=-1,-1,1,1');
  expect(outlines).toHaveLength(1);
  expect(JSON.stringify(outlines).length).toBeLessThan(25_000);
});
