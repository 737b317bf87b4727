import { CATEGORIES, URGENCIES } from '@relief/domain/requests/vocabulary';

import { chunks } from '../../../db/chunks';
import { requestBody } from '../../../testing/test-caller';
import type { TestServer } from '../../../testing/test-server';
import type { TestUser } from '../../../testing/test-users';
import { createRequests } from '../../requests/index';

const PER_ROW = 250;
/** About 110 m, so that no two are taken for duplicates. */
const SPACING_DEGREES = 0.001;

/** Open requests on a grid around Springfield, for callers numbered from 0, through the real command. */
export async function askForCrowd(server: TestServer, coordinator: TestUser, count: number) {
  const author = await server.services.authenticate(coordinator.token);
  if (!author) throw new Error('The coordinator is not signed in');
  const inputs = Array.from({ length: count }, (_, index) => ({
    ...requestBody(),
    category: CATEGORIES[index % CATEGORIES.length] ?? 'other',
    urgency: URGENCIES[index % 3] ?? 'low',
    lat: 39.7 + Math.floor(index / PER_ROW) * SPACING_DEGREES,
    lng: -89.78 + (index % PER_ROW) * SPACING_DEGREES,
    onBehalfOf: { name: `Caller #${index}.` },
  }));
  for (const some of chunks(inputs)) {
    const submissions = some.map((input) => ({ author, input }));
    await server.services.database.write((tx) => createRequests(tx, submissions));
  }
  await server.settle();
}
