import type { Page } from '@playwright/test';
import type { TestUser } from '@relief/server/testing/test-users';

import { screenOf } from './fixtures';

export const BOTH_SIZES = ['desktop', 'phone'] as const;

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** The row of a list whose label starts with these words. */
export const row = (page: Page, start: string) =>
  screenOf(page).getByRole('button', {
    name: new RegExp(`^${start}.*, <?\\d+ (min|h|day)`),
  });

export const tab = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** Returns to the list on a phone, and to the overview on a wide screen. */
export const closeDetail = (page: Page) => button(page, 'Close').click();

export async function step(caller: TestUser, request: { id: string }, ...actions: string[]) {
  for (const action of actions) await caller.must('POST', `/api/requests/${request.id}/${action}`);
}
