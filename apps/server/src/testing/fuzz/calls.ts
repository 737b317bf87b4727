import type { Route } from '@relief/domain/route';
import fc from 'fast-check';

import type { Scene } from '../scene';
import type { TestCaller } from '../test-caller';
import { TEST_PASSWORD } from '../test-users';
import { inputsFor, type Hints } from './values';

export function sceneHints({ ids, users }: Scene, cursor: string): Hints {
  const [request] = ids.requests ?? [];
  const values: Record<string, unknown[] | undefined> = {
    lat: [39.8, 39.81, 90, -90],
    lng: [-89.65, -89.64, 180, -180],
    bbox: ['-90,39,-89,40', '170,-90,-170,90', '0,0,0,0', '-540,-90,540,90'],
    zoom: [0, 3.5, 12, 30],
    page: [0, 1],
    age: [1, 24],
    radiusKm: [1, 50],
    channel: ['map:all', 'map:none', `request:${request}`, `user:${users.citizen.id}`, 'user:\0'],
    cursor: [cursor, `${cursor}0`, cursor.replace(/\d+$/, '0')],
    token: Object.values(users).map(({ token }) => token),
    password: [TEST_PASSWORD],
    phone: ['+1 217 555 0100'],
    address: ['100 Main St, Springfield IL', 'Houston'],
    timeZone: ['UTC', 'Pacific/Honolulu'],
    eventId: ids.events,
    requestId: ids.requests,
    requestIds: ids.requests,
    duplicateOf: ids.requests,
    responderId: ids.responders,
    userId: ids.users,
  };
  return (field) => (Object.hasOwn(values, field) ? values[field] : undefined);
}

/** `/api/requests/:id/claim` → `requests`, and so does `/api/requests`. */
export function collectionOf({ path }: Route): string {
  return (/(\w+)\/:/.exec(path) ?? /(\w+)$/.exec(path))?.[1] ?? '';
}

function asText(value: unknown): string {
  return typeof value === 'string' ? Buffer.from(value).toString() : (JSON.stringify(value) ?? '');
}

function addressOf(route: Route, params: unknown, query: unknown): string {
  const path = route.path.replace(
    /:(\w+)/g,
    (_, name: string) => encodeURIComponent(asText(Object(params)[name])) || '%20',
  );
  const pairs = Object.entries(Object(query)).map(([name, value]): [string, string] => [
    name,
    asText(value),
  ]);
  return `${path}?${new URLSearchParams(pairs).toString()}`;
}

/** Calls to one route, mostly by those who may make them and about records that exist. */
export function callsTo(route: Route, scene: Scene, viewer: TestCaller, hints: Hints) {
  const { users, ids } = scene;
  const { citizen, responder, coordinator } = users;
  const { access } = route;
  const entitled =
    typeof access === 'string'
      ? [citizen, responder, coordinator]
      : access.map((role) => users[role]);
  const existing = ids[collectionOf(route)];
  return fc
    .record({
      caller: fc.oneof(
        { weight: 4, arbitrary: fc.constantFrom<TestCaller>(...entitled) },
        { weight: 1, arbitrary: fc.constantFrom(viewer, ...Object.values(users)) },
      ),
      params: inputsFor(route.params, (field) => (field === 'id' ? existing : undefined)),
      query: inputsFor(route.query, hints),
      body: inputsFor(route.body, hints),
    })
    .map(({ caller, params, query, body }) => ({
      caller,
      address: addressOf(route, params, query),
      body,
    }));
}
