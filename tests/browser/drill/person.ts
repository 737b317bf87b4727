import type { Locator, Page } from '@playwright/test';
import { TEST_PASSWORD } from '@relief/server/testing/test-users';

import { expect, saveScreenshots, screenOf } from '../support/fixtures';

type Words = string | RegExp;

/** Someone at a device of their own, who can only tap, type and read. */
export class Person {
  /** Entering a field counts as one. */
  taps = 0;

  constructor(
    readonly name: string,
    public page: Page,
  ) {}

  /** Starts the app anew, with all that the device has kept. */
  async opensApp(): Promise<void> {
    this.page = await this.page.context().newPage();
    await this.page.goto('/');
  }

  async tap(target: Locator): Promise<void> {
    this.taps += 1;
    await target.click();
  }

  presses = (name: Words) => this.tap(this.page.getByRole('button', { name, exact: true }));
  chooses = (name: Words) => this.tap(this.page.getByRole('radio', { name, exact: true }));
  ticks = (name: Words) => this.tap(this.page.getByRole('checkbox', { name, exact: true }));

  /** Presses a button of the dialog in front. */
  confirms = (name: Words) =>
    this.tap(this.page.getByRole('dialog').getByRole('button', { name, exact: true }));

  goesTo = (section: string) =>
    this.tap(this.page.getByRole('tab', { name: new RegExp(`^${section}`) }));

  async opensFromMenu(entry: string): Promise<void> {
    await this.goesTo('Menu');
    await this.presses(entry);
  }

  async fills(field: Locator, text: string): Promise<void> {
    this.taps += 1;
    await field.fill(text);
  }

  types = (name: Words, text: string) =>
    this.fills(this.page.getByRole('textbox', { name, exact: true }), text);

  async findsAddress(text: string, match: RegExp): Promise<void> {
    await this.types('Address', text);
    await this.presses(match);
  }

  sees = (words: Words) => expect(screenOf(this.page)).toContainText(words);
  doesNotSee = (words: Words) => expect(screenOf(this.page)).not.toContainText(words);
  picture = (name: string) => saveScreenshots(this.page, `drill-${name}`);
  hasSignal = (isOn: boolean) => this.page.context().setOffline(!isOn);

  /** On the form for a new account. */
  async createsAccount(userType?: string, phone?: string): Promise<void> {
    await this.types('Name', this.name);
    await this.types('Password', TEST_PASSWORD);
    if (userType) await this.chooses(userType);
    if (phone) await this.types('Phone number (optional)', phone);
    await this.presses('Create account');
    await expect(this.page).not.toHaveURL(/sign-up/);
  }
}
