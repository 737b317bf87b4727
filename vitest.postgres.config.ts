import { defineConfig } from 'vitest/config';

import { deadlines, WORKERS } from './vitest.config.ts';

/** The server's tests once more on PostgreSQL, and those that only make sense there. */
export default defineConfig({
  test: {
    name: 'postgres',
    include: ['apps/server/src/**/*.test.ts', 'tests/**/*.postgres.test.ts'],
    globalSetup: ['tests/setup/fresh-build.ts', 'tests/setup/postgres.ts'],
    ...WORKERS,
    ...deadlines(2),
  },
});
