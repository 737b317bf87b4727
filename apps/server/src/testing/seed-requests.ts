import { newRequestSchema } from '@relief/domain/requests/routes';

import { chunks } from '../db/chunks';
import { createRequests } from '../features/requests/index';
import { requestBody } from './test-caller';
import type { TestServer } from './test-server';

/** Many open requests at once, through the real command, as calls that a coordinator took. */
export async function seedRequests(
  server: TestServer,
  count: number,
  fieldsOf: (number: number) => object = () => ({}),
): Promise<string[]> {
  const { authenticate, database } = server.services;
  const author = await authenticate((await server.user('coordinator')).token);
  if (!author) throw new Error('The coordinator is not signed in');
  const submissions = Array.from({ length: count }, (_, number) => ({
    author,
    input: newRequestSchema.parse(
      requestBody({ onBehalfOf: { name: 'Ann' }, ...fieldsOf(number) }),
    ),
  }));
  for (const some of chunks(submissions)) await database.write((tx) => createRequests(tx, some));
  return submissions.map(({ input }) => input.id);
}
