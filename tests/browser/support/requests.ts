import type { Page } from '@playwright/test';
import type { TestUser } from '@relief/server/testing/test-users';

export const DESCRIPTION = 'No drinking water since Tuesday.';

export function button(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

export function choice(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export function field(page: Page, name: string | RegExp) {
  return page.getByRole('textbox', { name });
}

export async function requestsOf(user: TestUser) {
  return (await user.must('GET', '/api/me/requests')).requests;
}
