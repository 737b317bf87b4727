import { screen, waitFor } from '@testing-library/react-native';

import { device } from './support/device';
import { launchApp, newId, press, server } from './support/phone';

test('check 10: an exported event has no names, and coordinates to 2 decimal places', async () => {
  const event = { id: newId(), name: 'Spring flood', kind: 'flood', bbox: [-90, 39, -89, 40] };
  await (await server.user('coordinator')).must('POST', '/api/events', event);
  const citizen = await server.user('citizen', { name: 'Ana Ruiz' });
  const request = await citizen.askForHelp({ description: 'Ana and Luis are on the roof.' });
  launchApp({ as: await server.user('researcher') });
  await press('History', 'tab');
  await screen.findByText(/^Spring flood/);
  await press('Export requests (CSV)');

  await waitFor(() => expect(device.sharedFiles).toHaveLength(1));
  const [{ text }] = device.sharedFiles;
  const [header, ...rows] = text
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  const records = rows.map((row) => Object.fromEntries(header.map((name, at) => [name, row[at]])));
  expect(records).toMatchObject([{ category: 'water', lat: '39.80', lng: '-89.65' }]);
  for (const secret of ['Ana', 'Ruiz', 'Luis', citizen.id, request.id]) {
    expect(text).not.toContain(secret);
  }
});
