import type { FilteredFields } from '@relief/domain/map/filter';
import { isLive, urgencyRank } from '@relief/domain/requests/vocabulary';

/** All that a filter reads of a marker, but its time. Markers that are alike in it share one. */
export interface Traits extends FilteredFields {
  readonly index: number;
  /** A live request's urgency, from 0; -1 for everything else. */
  readonly rank: number;
}

const known: Traits[] = [];
const byKey = new Map<string, Traits>();

export function traitsOf({ type, state, category, urgency, eventId }: FilteredFields): Traits {
  const key = `${type} ${state} ${category} ${urgency} ${eventId}`;
  let traits = byKey.get(key);
  if (!traits) {
    const rank = urgency && isLive(state) ? urgencyRank(urgency) : -1;
    traits = { type, state, category, urgency, eventId, rank, index: known.length };
    known.push(traits);
    byKey.set(key, traits);
  }
  return traits;
}

export const traitsAt = (index: number) => known[index] as Traits;

/** Works something out once for each set of traits, so that a scan need only look it up. */
export class TraitsTable<Value> {
  private readonly values: Value[] = [];

  constructor(private readonly workOut: (traits: Traits) => Value) {}

  /** By `index`, for all traits so far. */
  current(): readonly Value[] {
    const { values } = this;
    while (values.length < known.length) values.push(this.workOut(traitsAt(values.length)));
    return values;
  }
}
