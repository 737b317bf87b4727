import type { Point } from '@relief/domain/geo/point';
import type { Marker } from '@relief/domain/live/change';

import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { IconTile } from '../../ui/Icon';
import { joinFacts } from '../../ui/joinFacts';
import { ListRow } from '../../ui/ListRow';
import { lookOf, type MarkerLook } from '../../ui/map/mapItem';
import { PLACE_ICONS, PRESET_ICONS, RESPONDER_ICONS } from '../../ui/meanings';
import { RESPONDER_COLORS } from '../../ui/palette';
import { RequestRow } from '../../ui/RequestRow';
import { distanceTo, sourceOf, stateOf, timeOf, titleOf } from './describeMarker';

function Tile({ look }: { look: Exclude<MarkerLook, { type: 'request' }> }) {
  if (look.type === 'responder') {
    return (
      <IconTile round icon={RESPONDER_ICONS[look.status]} fill={RESPONDER_COLORS[look.status]} />
    );
  }
  return (
    <IconTile icon={look.type === 'status' ? PRESET_ICONS[look.preset] : PLACE_ICONS[look.kind]} />
  );
}

interface MarkerRowProps {
  marker: Marker;
  /** Distances are measured from here. */
  position: Point | null;
  selected?: boolean;
  onPress: () => void;
}

export function MarkerRow({ marker, position, ...row }: MarkerRowProps) {
  const t = useT();
  const format = useFormat();
  const look = lookOf(marker);
  const km = distanceTo(marker, position);
  const shared = {
    ...row,
    testID: 'marker-row',
    detail: km === undefined ? undefined : format.km(km),
  };
  const age = format.age(timeOf(marker));

  if (look.type === 'request') {
    const flag = marker.state === 'open' ? undefined : stateOf(marker, t);
    return <RequestRow {...shared} request={marker} note={age} flag={flag} />;
  }
  return (
    <ListRow
      {...shared}
      leading={<Tile look={look} />}
      title={titleOf(marker, t)}
      subtitle={joinFacts(look.type !== 'responder' && sourceOf(marker, t), age)}
    />
  );
}
