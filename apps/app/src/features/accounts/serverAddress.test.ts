import { expect, test } from 'vitest';

import { toServerOrigin } from './serverAddress';

test.each([
  ['Relief.Example.org', 'https://relief.example.org'],
  [' https://relief.example.org/map?x=1 ', 'https://relief.example.org'],
  ['192.168.4.1:8080', 'http://192.168.4.1:8080'],
  ['shelter.local:8080/', 'http://shelter.local:8080'],
  ['https://192.168.4.1', 'https://192.168.4.1'],
])('reads "%s" as %s', (typed, origin) => {
  expect(toServerOrigin(typed)).toBe(origin);
});

test.each(['', 'two words', 'ftp://example.org', 'https://relief.example.org@other.example'])(
  'refuses "%s"',
  (typed) => {
    expect(toServerOrigin(typed)).toBeUndefined();
  },
);
