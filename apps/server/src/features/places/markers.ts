import { scanMarkers, type MarkerSource } from '../../db/marker-scan';
import { selectPlaces } from './commands';
import { placeMarker } from './view';

export const placeMarkers: MarkerSource = {
  type: 'place',
  current: (db) =>
    scanMarkers(
      selectPlaces(db),
      { since: 0 },
      { order: ['confirmed_at', 'id'], toMarker: placeMarker },
    ),
};
