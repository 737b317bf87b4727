import { randomBytes } from 'node:crypto';

import { MINUTE } from '@relief/domain/limits';
import { describe, expect, it } from 'vitest';

import { TestCaller } from '../../testing/test-caller';
import { TEST_PASSWORD } from '../../testing/test-users';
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

  it('is reported as empty when it has only column names', async () => {
    const { coordinator } = await scene();
    const report = await importFile(coordinator, 'requests', 'description,lat,lng\n');
    expect(JSON.stringify(report)).toContain('The file has no rows');
  });

  it('never stores a phone number that a spreadsheet has altered', async () => {
    const { coordinator, requests } = await scene();
    const file = (...rows: string[]) => ['id;phone;description;GPS', ...rows].join('\n');
    const altered = file('7.0;7135550103.0;No food;29.7, -95.4', '8;4.47701E+11;Wet;29.7, -95.4');
    const { problems } = await importFile(coordinator, 'requests', altered);
    expect(problems).toMatchObject([{ row: 3, column: 'phone' }]);

    await importFile(coordinator, 'requests', file('7;7135550103;No food;29.7, -95.4'));
    expect((await requests()).map((row) => row.behalf_phone)).toEqual(['7135550103']);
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

  it('is erased after its import, another upload, half an hour, or its sender', async () => {
    const { server, coordinator } = await scene();
    async function kept() {
      await server.advance(0);
      const pieces = server.services.database.read.selectFrom('upload_pieces').select('upload_id');
      return (await pieces.execute()).map(({ upload_id: id }) => `/api/imports/${id}`);
    }
    await importFile(coordinator, 'places', file, { columns });
    expect(await kept()).toEqual([]);

    await upload(coordinator, 'places', file);
    const last = await upload(coordinator, 'places', file);
    expect(await kept()).toEqual([last.path]);
    await server.advance(31 * MINUTE);
    expect(await kept()).toEqual([]);

    await upload(coordinator, 'places', file);
    await coordinator.must('DELETE', '/api/me', { password: TEST_PASSWORD });
    expect(await kept()).toEqual([]);
  });

  it('is previewed, started and followed through any server, however many pieces it has', async () => {
    const { server, coordinator } = await scene();
    const other = new TestCaller((await testServer(server.settings)).url, coordinator.token);
    const rows = Array.from({ length: 30 }, (_, at) => [
      `Hall ${at}`,
      1,
      2,
      randomBytes(20_000).toString('hex'),
    ]);
    const table = [['name', 'lat', 'lng', 'remarks'], ...rows];

    for (const content of [workbookFile({ Halls: table }), table.join('\n')]) {
      const { path } = await upload(coordinator, 'places', content);
      expect((await other.must('POST', `${path}/preview`)).rows).toHaveLength(5);
      await Promise.all([other, coordinator].map((via) => via.must('POST', `${path}/start`)));
      await expect.poll(async () => (await other.get(path)).body.state).toBe('finished');
      const { tally } = await coordinator.must('GET', path);
      expect(tally.added + tally.known).toBe(30);
    }
  });

  it('is shown as stopped when the server that was loading it has died', async () => {
    const { server, coordinator } = await scene();
    const { path } = await upload(coordinator, 'places', file);
    await server.services.database.write(({ db }) =>
      db.updateTable('uploads').set({ state: 'running' }).execute(),
    );
    await server.advance(3 * MINUTE);
    expect(await coordinator.must('GET', path)).toMatchObject({
      state: 'stopped',
      cause: 'The import was stopped.',
    });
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
