import type { Queries } from '../../db/engine';
import { scanMarkers, type MarkerSource, type MarkerWindow } from '../../db/marker-scan';
import { responderMarker } from './view';

function scan(db: Queries, window: MarkerWindow) {
  const query = db.selectFrom('responders').selectAll();
  return scanMarkers(query, window, {
    order: ['updated_at', 'user_id'],
    toMarker: responderMarker,
  });
}

export const responderMarkers: MarkerSource = {
  type: 'responder',
  current: (db, since) => scan(db, { since }),
  older: scan,
};
