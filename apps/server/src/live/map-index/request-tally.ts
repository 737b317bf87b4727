import {
  CATEGORIES,
  REQUEST_STATES,
  URGENCIES,
  type Category,
  type RequestState,
  type Urgency,
} from '@relief/domain/requests/vocabulary';

import type { Bucket, Choice } from './bucket';
import type { Sum } from './tally';
import { TraitsTable } from './traits';

export interface RequestCounts {
  count: number;
  /** People, summed over the requests. */
  headcount: number;
  byState: Record<RequestState, number>;
  byUrgency: Record<Urgency, number>;
  byCategory: Record<Category, number>;
  headcountByCategory: Record<Category, number>;
}

/** No word is in two of the lists, so one row of counters serves all three. */
const WORDS: readonly (string | undefined)[] = [...CATEGORIES, ...URGENCIES, ...REQUEST_STATES];
const PLACE = new Map(WORDS.map((word, place) => [word, place]));
const placeOf = (word: string | undefined) => PLACE.get(word) ?? 0;

/** Headcounts by category follow the counts of requests. */
const HEADCOUNTS = WORDS.length;
const NO_COUNTS = Array.from({ length: HEADCOUNTS + CATEGORIES.length }, () => 0);

type Places = Record<'category' | 'people' | 'urgency' | 'state', number>;
const placesByTraits = new TraitsTable<Places>((traits) => ({
  category: placeOf(traits.category),
  people: HEADCOUNTS + placeOf(traits.category),
  urgency: placeOf(traits.urgency),
  state: placeOf(traits.state),
}));

/** Counts requests by state, urgency and category. */
export class RequestTally implements Sum {
  count = 0;
  private readonly counters = NO_COUNTS.slice();

  addChosen(bucket: Bucket, choice: Choice): void {
    this.count += choice.length;
    const places = placesByTraits.current();
    for (const place of choice) {
      const { category, people, urgency, state } = places[bucket.traits[place] as number] as Places;
      this.raise(category, 1);
      this.raise(people, bucket.headcounts[place] as number);
      this.raise(urgency, 1);
      this.raise(state, 1);
    }
  }

  merge(other: this): void {
    this.count += other.count;
    const { counters } = other;
    for (let place = 0; place < counters.length; place++)
      this.raise(place, counters[place] as number);
  }

  toCounts(): RequestCounts {
    const read = <Word extends string>(words: readonly Word[], offset = 0) => {
      const counts = {} as Record<Word, number>;
      for (const word of words) counts[word] = this.counters[offset + placeOf(word)] ?? 0;
      return counts;
    };
    return {
      count: this.count,
      headcount: this.counters.slice(HEADCOUNTS).reduce((sum, people) => sum + people),
      byState: read(REQUEST_STATES),
      byUrgency: read(URGENCIES),
      byCategory: read(CATEGORIES),
      headcountByCategory: read(CATEGORIES, HEADCOUNTS),
    };
  }

  private raise(place: number, amount: number): void {
    this.counters[place] = (this.counters[place] as number) + amount;
  }
}
