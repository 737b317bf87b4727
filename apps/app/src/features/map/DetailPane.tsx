import type { Marker } from '@relief/domain/live/change';

import { RequestPane } from '../requests';
import { ResponderPane } from '../responders';
import { StatusPane } from '../statuses';

const PANES = { request: RequestPane, status: StatusPane, responder: ResponderPane };

/** Markers of other types get the info window. */
export function hasDetailPane(marker: Marker): marker is Marker & { type: keyof typeof PANES } {
  return marker.type in PANES;
}

export function DetailPane({ marker, onClose }: { marker: Marker; onClose: () => void }) {
  if (!hasDetailPane(marker)) return null;
  const Pane = PANES[marker.type];
  return <Pane key={marker.id} id={marker.id} onClose={onClose} />;
}
