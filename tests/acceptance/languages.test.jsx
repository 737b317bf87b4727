import { screen } from '@testing-library/react-native';
import { I18nManager } from 'react-native';

import { launchApp, press } from './support/phone';

test('a phone changes language at once, and direction at its next start', async () => {
  const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
  launchApp();
  await press('Language: English');
  await press(/Français/, 'radio');
  await screen.findByText('Langue');
  expect(screen.queryByText(/Fermez complètement/)).toBeNull();

  await press(/العربية/, 'radio');
  await screen.findByText(/أغلق التطبيق تمامًا/);
  expect(forceRTL).toHaveBeenLastCalledWith(true);
});
