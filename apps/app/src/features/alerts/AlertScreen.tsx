import type { AlertOutline } from '@relief/domain/alerts/alert';
import { boxOfPoints } from '@relief/domain/geo/box';
import { wrapLongitude } from '@relief/domain/geo/point';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { Fragment, useMemo } from 'react';

import { useNow } from '../../data/useNow';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { DetailFrame, MapSlot } from '../../ui/DetailFrame';
import { EmptyState } from '../../ui/EmptyState';
import { MapView } from '../../ui/map/MapView';
import { QueryState } from '../../ui/QueryState';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { Divider } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsWide } from '../../ui/useIsWide';
import { useDevicePosition } from '../location';
import { AlertPartView } from './AlertPartView';
import { lastsAt, toAreas } from './describeAlert';
import { useAlert } from './queries';

const MAP_HEIGHT = 240;

function AlertMap({ outlines }: { outlines: AlertOutline[] }) {
  const t = useT();
  const isWide = useIsWide();
  const { position } = useDevicePosition();
  const areas = useMemo(() => toAreas(outlines), [outlines]);
  const corners = areas.flatMap(({ outline }) =>
    outline.map(({ lat, lng }) => ({ lat, lng: wrapLongitude(lng) })),
  );
  return (
    <MapView
      still={!isWide}
      height={isWide ? undefined : MAP_HEIGHT}
      label={t('alerts.mapLabel')}
      areas={areas}
      here={position}
      focus={{ box: boxOfPoints(corners) }}
    />
  );
}

function AlertDetail({ query }: { query: ReturnType<typeof useAlert> }) {
  const t = useT();
  const { replace } = useNavigator();
  const now = useNow();
  if (!query.data && query.failure?.kind !== 'refused') return <QueryState query={query} />;

  const parts = query.data?.parts.filter(lastsAt(now)) ?? [];
  if (parts.length === 0) {
    const action = { label: t('alerts.seeAll'), onPress: () => replace('Alerts') };
    return <EmptyState icon={Megaphone} title={t('alerts.ended')} action={action} />;
  }
  return (
    <>
      {parts.map((part, index) => (
        <Fragment key={index}>
          <AlertPartView part={part} map={index === 0 && <MapSlot />} />
          <Divider />
        </Fragment>
      ))}
      <Text variant="small" muted>
        {t('alerts.relayed')}
      </Text>
    </>
  );
}

export default function AlertScreen({ id }: { id: string }) {
  const t = useT();
  const query = useAlert(id, { live: true });
  const now = useNow();
  const outlines = query.data?.parts.some(lastsAt(now)) ? query.data.outlines : [];
  return (
    <DetailFrame
      title={t('alerts.one')}
      map={outlines.length > 0 && <AlertMap outlines={outlines} />}
      banner={<SavedCopyNotice query={query} />}
    >
      <AlertDetail query={query} />
    </DetailFrame>
  );
}
