import type { Page } from '@playwright/test';

import type { OpenOptions } from '../support/fixtures';
import type { Installation } from './installation';
import { Person } from './person';

const ACROSS_THE_RIVER = { lat: 39.811234, lng: -89.644321 };
const DUBAI = { lat: 25.2, lng: 55.27 };

/** Everyone in the story, and their device: a phone in Springfield, unless it says otherwise. */
const CAST = {
  administrator: { name: 'Noor Haddad', size: 'desktop' },
  coordinator: { name: 'Dana Whitlock', size: 'desktop' },
  citizen: { name: 'Ana Núñez', serviceWorkers: 'allow' },
  relative: { name: 'Rosa Ortega', position: DUBAI },
  volunteer: { name: 'Sam Reed', position: ACROSS_THE_RIVER },
  prankster: { name: 'Pat Vance' },
  company: { name: 'Prairie Grocers', size: 'desktop' },
  aid: { name: 'RiverAid Illinois' },
  researcher: { name: 'Ravi Shah', size: 'desktop' },
} satisfies Record<string, OpenOptions & { name: string }>;

/** The plain map takes over. Drawing tiles with no graphics card would take most of the time. */
function switchOffWebGl(): void {
  HTMLCanvasElement.prototype.getContext = () => null;
}

type Part = keyof typeof CAST;

/** A day's scenes by title, in order. */
export type Day = Record<string, (town: Town) => Promise<void>>;

export class Town {
  /** How many taps each main job took. */
  readonly taps: Record<string, number> = {};
  private readonly people = new Map<Part, Person>();

  constructor(
    readonly server: Installation,
    private readonly open: (path: string, options: OpenOptions) => Promise<Page>,
  ) {}

  /** Someone opens the app for the first time. */
  async newcomer(part: Part, path = '/'): Promise<Person> {
    const { name, ...device } = CAST[part];
    const page = await this.open('about:blank', device);
    await page.context().addInitScript(switchOffWebGl);
    await page.goto(path);
    const person = new Person(name, page);
    this.people.set(part, person);
    return person;
  }

  async signUp(part: Part, userType?: string): Promise<Person> {
    const person = await this.newcomer(part);
    await person.presses('Create account');
    await person.createsAccount(userType);
    return person;
  }

  /** Someone from an earlier scene opens the app again. */
  async person(part: Part): Promise<Person> {
    const person = this.people.get(part)!;
    await person.opensApp();
    return person;
  }

  async countTaps(job: string, person: Person, work: () => Promise<void>): Promise<void> {
    const before = person.taps;
    await work();
    this.taps[job] = person.taps - before;
  }

  async putDevicesAway(): Promise<void> {
    for (const { page } of this.people.values()) await page.close();
  }
}
