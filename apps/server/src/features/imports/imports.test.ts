import { existsSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';

import { describe, expect, it } from 'vitest';

import { testServer } from '../../testing/use-test-server';
import { ADDRESS_FILE, importFile, upload } from './testing/import-file';
import { workbookFile } from './testing/workbook-file';

async function scene() {
  const server = await testServer();
  const coordinator = await server.user('coordinator');
  const requests = () =>
    server.services.database.read
      .selectFrom('requests')
      .selectAll()
      .orderBy('written_at')
      .execute();
  return { server, coordinator, requests };
}

describe('a call log', () => {
  const log = (third: string) =>
    ['reported,category,headcount,description,lat,lng']
      .concat(
        ['1', '2', third, '4', '5'].map(
          (count, at) => `2020-03-0${at + 1}T10:00Z,food,${count},No food,29.7,-95.4`,
        ),
      )
      .join('\n');

  it('names the bad row and column, and has five records once it is mended', async () => {
    const { server, coordinator, requests } = await scene();
    expect(await importFile(coordinator, 'requests', log('many'))).toMatchObject({
      state: 'finished',
      tally: { added: 4, refused: 1 },
      problems: [{ row: 4, column: 'headcount', message: '"many" is not a whole number.' }],
    });
    const again = await importFile(await server.user('coordinator'), 'requests', log('3'));
    expect(again.tally).toEqual({ added: 1, queued: 0, known: 4, refused: 0 });
    expect((await requests()).map((row) => row.headcount)).toEqual([1, 2, 3, 4, 5]);
  });

  it('keeps what the caller said private, and the time when they said it', async () => {
    const { server, coordinator, requests } = await scene();
    const file = `Hotline log\n\nDate;Time;Caller;Phone;Priority;Type;Details;Latitude;Longitude
25/08/2017;14:30;Ana Ruiz;713 555 0100;URGENT;Baby supplies;Ana is upstairs;29,712345;-95,412345`;
    const { notes } = await importFile(coordinator, 'requests', file, {
      timeZone: 'America/Chicago',
    });
    expect(notes).toContain('Times with no zone were read as America/Chicago time.');

    const path = `/api/requests/${(await requests())[0]?.id}`;
    const shown = (await server.viewer.get(path)).body;
    expect(shown).toMatchObject({ category: 'baby_supplies', urgency: 'high', lat: 29.712 });
    expect(shown.writtenAt).toBe('2017-08-25T19:30:00.000Z');
    expect(JSON.stringify(shown)).not.toMatch(/Ana|555 0100|upstairs/);
    expect((await coordinator.get(path)).body.privateDetails).toBe('Ana is upstairs');
    expect((await coordinator.get(`${path}/contact`)).body.phone).toBe('713 555 0100');
  });

  it('places an exact address, and queues whatever would be a guess', async () => {
    const { coordinator, requests } = await scene();
    await importFile(coordinator, 'addresses', ADDRESS_FILE);
    const unsure = [
      '20 Kukui St',
      '12 Pali Rd',
      'Lahaina',
      '100 Main St',
      'behind the old mill',
      '',
    ];
    const rows = ['10 kukui st', ...unsure].map((address) => `Needs water,${address},0,0`);
    const { tally } = await importFile(
      coordinator,
      'requests',
      `description,address,lat,lng\n${rows.join('\n')}`,
    );
    expect(tally).toMatchObject({ added: 1, queued: unsure.length });
    expect(await requests()).toMatchObject([{ lat: 20.871, lng: -156.671 }]);
  });

  it('takes a call off the queue when its position is added to the log', async () => {
    const { coordinator, requests } = await scene();
    const file = (point: string) => `name,description,lat,lng\nAna,Needs water,${point}`;
    await importFile(coordinator, 'requests', file(','));
    await importFile(coordinator, 'requests', file('29.7,-95.4'));
    expect((await importFile(coordinator, 'requests', file(','))).tally.known).toBe(1);
    expect((await coordinator.get('/api/intake')).body.total).toBe(0);
    expect(await requests()).toHaveLength(1);
  });

  it('takes the date order from any row that shows it, and otherwise asks', async () => {
    const { coordinator, requests } = await scene();
    const file = 'date,description,lat,lng\n01/02/2020,Needs water,1,1\n';
    const unsure = await importFile(coordinator, 'requests', file);
    expect(unsure.problems[0]?.message).toContain('"01/02/2020" either the day or the month');
    await importFile(coordinator, 'requests', `${file}13/02/2020,Needs food,1,1`, {
      timeZone: 'UTC',
    });
    expect((await requests())[0]?.written_at).toBe(Date.UTC(2020, 1, 1));
  });

  it('reports rows whose cells have slipped, and a file that breaks off', async () => {
    const { coordinator } = await scene();
    const file =
      'description,lat,lng\nWater, food,1,1\n"Boat,1,1\nOil,1,1\n"Ice",1,1\nMilk,1,1\n"Tent,1,1';
    expect(await importFile(coordinator, 'requests', file)).toMatchObject({
      state: 'stopped',
      cause: expect.stringContaining('quotation mark'),
      tally: { added: 1, refused: 2 },
    });
  });
});

describe('places', () => {
  it('are shelters by default, and are reported where their place is not known', async () => {
    const { server, coordinator } = await scene();
    await importFile(coordinator, 'addresses', ADDRESS_FILE);
    const file = workbookFile({
      Sites: [
        ['Site name', 'Kind', 'Address', 'Lat', 'Long', 'Capacity'],
        ['Gym', null, null, 20.88, -156.68, 120],
        ['Pantry', 'Distribution point', '30 Kukui St, Lahaina'],
        ['Hall', null, 'Lahaina'],
      ],
    });
    const { problems } = await importFile(coordinator, 'places', file);
    expect(problems).toMatchObject([{ row: 4, column: 'Address' }]);
    expect((await importFile(coordinator, 'places', file)).tally).toMatchObject({
      added: 0,
      known: 2,
    });
    expect((await server.viewer.get('/api/places')).body.places).toMatchObject([
      { name: 'Gym', kind: 'shelter', capacity: 120 },
      { name: 'Pantry', kind: 'distribution_point', lat: 20.873 },
    ]);
  });
});

describe('an upload', () => {
  const file = 'Haus,Nord,Ost\nTurnhalle,52.5,13.4\n';
  const columns = { name: 'Haus', lat: 'Nord', lng: 'Ost' };
  const isOnDisk = (path: string) =>
    existsSync(join(tmpdir(), `reliefmap-upload-${basename(path)}`));

  it('is previewed without being loaded, and cannot start until its columns are chosen', async () => {
    const { server, coordinator } = await scene();
    const { path } = await upload(coordinator, 'places', file);
    expect((await coordinator.post(`${path}/preview`)).body.obstacle).toContain('Haus, Nord, Ost');
    expect((await coordinator.post(`${path}/start`)).body.error.code).toBe('column_missing');
    expect((await coordinator.post(`${path}/preview`, { columns })).body).toMatchObject({
      obstacle: null,
      columns,
      rows: [{ row: 2, cells: ['Turnhalle', '52.5', '13.4'], problem: null }],
    });
    expect((await server.viewer.get('/api/places')).body.places).toEqual([]);
  });

  it('belongs to its sender, and a call log to a coordinator', async () => {
    const { server, coordinator } = await scene();
    const admin = await server.user('admin');
    const { path } = await upload(coordinator, 'places', file);
    expect((await admin.post(`${path}/preview`)).status).toBe(404);
    expect((await upload(admin, 'addresses', file)).status).toBe(200);
    expect((await upload(admin, 'requests', file)).status).toBe(403);
    expect(
      (await upload(await server.user('coordinator', { approved: false }), 'places', file)).status,
    ).toBe(403);
  });

  it('leaves no file behind after its import, another upload or a stop of the server', async () => {
    const { server, coordinator } = await scene();
    const loaded = await upload(coordinator, 'places', file);
    await coordinator.post(`${loaded.path}/start`, { columns });
    await expect.poll(() => isOnDisk(loaded.path)).toBe(false);
    const [left, last] = [
      await upload(coordinator, 'places', file),
      await upload(coordinator, 'places', file),
    ];
    expect([isOnDisk(left.path), isOnDisk(last.path)]).toEqual([false, true]);
    await server.restart();
    expect(isOnDisk(last.path)).toBe(false);
  });

  it('can be stopped, and goes on from there when imported again', async () => {
    const { coordinator } = await scene();
    const rows = Array.from({ length: 20_000 }, (_, at) => `${at},Long Road,Lahaina,20.8,-156.6`);
    const long = `number,street,city,lat,lon\n${rows.join('\n')}`;
    const { path } = await upload(coordinator, 'addresses', long);
    await coordinator.post(`${path}/start`);
    const { tally } = (await coordinator.post(`${path}/stop`)).body;
    const rest = await importFile(coordinator, 'addresses', long);
    expect(rest.tally).toMatchObject({ known: tally.added, added: rows.length - tally.added });
  });
});
