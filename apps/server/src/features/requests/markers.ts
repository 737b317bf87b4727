import { isLive, REQUEST_STATES, type RequestState } from '@relief/domain/requests/vocabulary';

import type { Queries } from '../../db/engine';
import { scanMarkers, type MarkerSource, type MarkerWindow } from '../../db/marker-scan';
import { REQUEST_MARKER_COLUMNS, requestMarker } from './rows';

/** One state at a time, so that each scan walks `requests_by_age` in its order. */
function scan(db: Queries, state: RequestState, window: MarkerWindow) {
  const query = db.selectFrom('requests').select(REQUEST_MARKER_COLUMNS).where('state', '=', state);
  return scanMarkers(query, window, { order: ['updated_at', 'id'], toMarker: requestMarker });
}

export const requestMarkers: MarkerSource = {
  type: 'request',
  async *current(db, since) {
    for (const state of REQUEST_STATES) {
      yield* scan(db, state, { since: isLive(state) ? 0 : since });
    }
  },
  async *older(db, window, { closed }) {
    yield* scan(db, 'fulfilled', window);
    if (!closed) return;
    yield* scan(db, 'cancelled', window);
    yield* scan(db, 'expired', window);
  },
};
