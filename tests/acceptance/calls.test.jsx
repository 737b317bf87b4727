import { screen } from '@testing-library/react-native';

import { launchApp, press, server, type } from './support/phone';

test('a call is taken, and its reference is shown above an empty form', async () => {
  const coordinator = await server.user('coordinator');
  launchApp({ as: coordinator, path: 'take-a-call' });
  await type('Their name', 'Rosa');
  await type('Address', '9.98, 76.28');
  await press('Water', 'radio');
  await type('What is happening?', 'No drinking water.');
  await press('Save and take the next call');

  await screen.findByText('Read this reference back to Rosa');
  const [request] = (await coordinator.must('GET', '/api/me/requests')).requests;
  expect(request).toMatchObject({ lat: 9.98, lng: 76.28 });
  expect(screen.getByText(request.reference)).toBeVisible();
  expect(screen.getByLabelText('Their name')).toHaveDisplayValue('');
});
