import type { IntakeSource } from '@relief/domain/intake/routes';
import type { Category } from '@relief/domain/requests/vocabulary';

/** A closed entry keeps its id and nothing personal, so that importing it again adds nothing. */
export interface IntakeEntryRow {
  id: string;
  source: IntakeSource;
  state: 'waiting' | 'placed' | 'dismissed';
  /** Texts with the same sender are kept together while the entry waits. */
  sender: string | null;
  /** Given to someone who texted, and kept for their request. */
  reference: string | null;
  name: string | null;
  phone: string | null;
  /** JSON: `{ body, at }[]`. */
  texts: string;
  address: string | null;
  /** JSON: a geocoder match. */
  suggestion: string | null;
  category: Category;
  /** The position in `URGENCIES`, for sorting. */
  urgency_rank: number;
  headcount: number;
  written_at: number;
}
