import { defaultExclude, defineConfig } from 'vitest/config';

/** A deadline only ends a test that hangs, so it leaves room for a slow, busy machine. */
export function deadlines(testMinutes: number) {
  const timeout = testMinutes * 60_000;
  return { testTimeout: timeout, hookTimeout: timeout, expect: { poll: { timeout: 30_000 } } };
}

/** Each test starts its own server and no module is mocked, so files can share loaded code. */
export const WORKERS = { isolate: false, maxWorkers: '100%' };

const exclude = [...defaultExclude, '**/*.postgres.test.ts'];

/** A folder under `tests/` whose tests may spawn the built program. */
function suite(name: string, testMinutes: number) {
  const include = [`tests/${name}/**/*.test.ts`];
  const globalSetup = 'tests/setup/fresh-build.ts';
  return { test: { name, include, exclude, globalSetup, ...WORKERS, ...deadlines(testMinutes) } };
}

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          ...WORKERS,
          include: ['{packages/*/src,apps/*/src,scripts,bench}/**/*.test.ts'],
          exclude,
          ...deadlines(1),
        },
      },
      suite('operations', 2),
      suite('faults', 5),
      suite('data', 10),
      suite('package', 15),
    ],
  },
});
