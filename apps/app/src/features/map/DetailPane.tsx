import type { Marker } from '@relief/domain/live/change';

import { PlacePane } from '../places';
import { RequestPane } from '../requests';
import { ResponderPane } from '../responders';
import { StatusPane } from '../statuses';

const PANES = {
  request: RequestPane,
  status: StatusPane,
  responder: ResponderPane,
  place: PlacePane,
};

interface DetailPaneProps {
  marker: Pick<Marker, 'type' | 'id'>;
  onClose: () => void;
}

export function DetailPane({ marker, onClose }: DetailPaneProps) {
  const Pane = PANES[marker.type];
  return <Pane key={marker.id} id={marker.id} onClose={onClose} />;
}
