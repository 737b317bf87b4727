import type { Actor } from './auth/actor';
import type { UserRow } from './db/rows/core';
import type { RequestRow } from './db/rows/requests';
import type { StatusRow } from './db/rows/statuses';

/** What one feature tells the others, without knowing them. `actor` is null for the system. */
export interface Announcements {
  accountChanged: { before: UserRow; after: UserRow; actor: Actor | null };
  /** Announced before the profile is erased. */
  accountDeleted: { user: UserRow };
  requestChanged: { before: RequestRow; after: RequestRow; actor: Actor | null };
  /** The status became its author's current one. */
  statusPosted: { status: StatusRow };
  /** Both users are locked. Whatever joins the two must end. */
  userBlocked: { blocker: Actor; blockedId: string };
}

/** A reaction that throws refuses the whole command. */
export type Reactions<Context> = {
  [Name in keyof Announcements]?: (tx: Context, fact: Announcements[Name]) => Promise<void>;
};
