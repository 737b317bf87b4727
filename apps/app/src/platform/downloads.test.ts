import { expect, test } from 'vitest';

import { downloadLater, downloadsEnded, downloadUrgently } from './downloads';

test('downloads that can wait start after the urgent ones, even when one of those fails', async () => {
  const events: string[] = [];
  const download = (name: string) => async () => {
    events.push(`${name} starts`);
    await new Promise(setImmediate);
    events.push(`${name} ends`);
    if (name === 'screen') throw new Error('No signal');
  };
  downloadUrgently(download('screen'));
  downloadUrgently(download('form'));
  const ended = downloadsEnded();
  void downloadLater(download('map'));
  await ended;
  expect(events).toEqual(
    ['screen', 'form', 'map'].flatMap((name) => [`${name} starts`, `${name} ends`]),
  );
});
