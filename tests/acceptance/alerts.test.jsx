import { addFeed, startAgency } from '@relief/server/features/alerts/testing/agency';
import { screen } from '@testing-library/react-native';

import { launchApp, press, server, SPRINGFIELD } from './support/phone';

const feed = () => `<feed><entry><alert>
  <identifier>1</identifier><sender>duty@agency.test</sender>
  <sent>${new Date(server.now()).toISOString()}</sent>
  <status>Actual</status><msgType>Alert</msgType><scope>Public</scope>
  <info>
    <event>Flood Warning</event><severity>Severe</severity><senderName>River Office</senderName>
    <instruction>Move to higher ground.</instruction>
    <area><circle>${SPRINGFIELD.lat},${SPRINGFIELD.lng} 5</circle></area>
  </info>
</alert></entry></feed>`;

test('someone inside an official alert is told, and reads what to do', async () => {
  const agency = await startAgency(server);
  agency.pages.set('/feed', feed());
  await addFeed(await server.user('admin'), `${agency.url}/feed`);
  await server.advance(0);
  await server.services.alertFeeds.idle();
  agency.close();

  launchApp({ as: await server.user('citizen') });
  expect(await screen.findByText('River Office')).toBeOnTheScreen();
  await press('Read');
  expect(await screen.findByText('Move to higher ground.')).toBeOnTheScreen();
});
