import type { Queries } from '../../db/engine';
import { scanMarkers, type MarkerSource, type MarkerWindow } from '../../db/marker-scan';
import { selectStatuses } from './commands';
import { statusMarker } from './view';

function scan(db: Queries, window: MarkerWindow) {
  const query = selectStatuses(db).where('replaced_at', 'is', null);
  return scanMarkers(query, window, { order: ['written_at', 'id'], toMarker: statusMarker });
}

export const statusMarkers: MarkerSource = {
  type: 'status',
  current: (db, since) => scan(db, { since }),
  older: scan,
};
