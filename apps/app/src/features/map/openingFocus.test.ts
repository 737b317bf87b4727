import { boxContains } from '@relief/domain/geo/box';
import { expect, test } from 'vitest';

import { openingFocus } from './openingFocus';

const HOUSTON = { lat: 29.76, lng: -95.37 };
const KATY = { lat: 29.79, lng: -95.82 };
const DUBAI = { lat: 25.2, lng: 55.27 };
const KOCHI = { lat: 9.98, lng: 76.28 };
const flood = { active: true, bbox: [75, 9, 77, 11] };

function shows(focus, point): boolean {
  return boxContains(focus.box, point);
}

test('opens on the user and the posts near them', () => {
  const focus = openingFocus(HOUSTON, [flood], [KATY, KOCHI]);
  expect([HOUSTON, KATY, KOCHI].map((point) => shows(focus, point))).toEqual([true, true, false]);
});

test('opens on the active event for a user who is far from every post', () => {
  const focus = openingFocus(DUBAI, [flood], [KATY, KOCHI]);
  expect([DUBAI, KATY, KOCHI].map((point) => shows(focus, point))).toEqual([false, false, true]);
});

test('a stray post does not zoom the map out from where nearly all the others are', () => {
  const focus = openingFocus(null, [], [DUBAI, { ...HOUSTON, count: 400 }, KATY]);
  expect([HOUSTON, KATY, DUBAI].map((point) => shows(focus, point))).toEqual([true, true, false]);
});

test('with no posts it opens on the user, else the event, else nowhere in particular', () => {
  expect(shows(openingFocus(DUBAI, [flood], []), DUBAI)).toBe(true);
  expect(openingFocus(null, [flood], [])).toEqual({ box: flood.bbox });
  expect(openingFocus(null, [{ ...flood, active: false }], [])).toBeUndefined();
});

test('a cluster is framed by all that it holds, and a user inside it sees their own streets', () => {
  const crowd = { lat: 29.7, lng: -95.5, count: 3000, bbox: [-96, 29.4, -95, 30.1] };
  expect(shows(openingFocus(null, [], [crowd]), KATY)).toBe(true);
  const focus = openingFocus(HOUSTON, [], [crowd]);
  expect([HOUSTON, KATY].map((point) => shows(focus, point))).toEqual([true, false]);
});
