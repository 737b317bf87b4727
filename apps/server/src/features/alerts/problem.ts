import type { AlertProblem } from '@relief/domain/alerts/alert';

/** A fault of the file or of the other server, as opposed to one of ours. */
export class Unreadable extends Error {
  constructor(readonly problem: AlertProblem) {
    super(problem);
  }
}
