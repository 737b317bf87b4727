import {
  CATEGORIES,
  REQUEST_STATES,
  URGENCIES,
  type Category,
  type RequestState,
  type Urgency,
} from '@relief/domain/requests/vocabulary';

import { firstPlace, withoutFirst, type Bucket, type Choice } from './bucket';
import type { Entry } from './entry';
import { Tally } from './tally';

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

/** A tally of requests that also counts by state, urgency and category. */
export class RequestTally extends Tally {
  private readonly counters = NO_COUNTS.slice();

  override add(entry: Entry): void {
    super.add(entry);
    const category = placeOf(entry.category);
    this.raise(category, 1);
    this.raise(HEADCOUNTS + category, entry.headcount);
    this.raise(placeOf(entry.urgency), 1);
    this.raise(placeOf(entry.state), 1);
  }

  override addChosen(bucket: Bucket, choice: Choice): void {
    for (let rest = choice; rest !== 0; rest = withoutFirst(rest)) {
      this.add(bucket.entryAt(firstPlace(rest)));
    }
  }

  override merge(other: this): void {
    super.merge(other);
    for (let place = 0; place < NO_COUNTS.length; place++) {
      this.raise(place, other.counters[place] ?? 0);
    }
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
    this.counters[place] = (this.counters[place] ?? 0) + amount;
  }
}
