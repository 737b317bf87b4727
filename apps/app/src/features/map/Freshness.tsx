import CloudOff from 'lucide-react-native/icons/cloud-off';

import { useConnection } from '../../data/useConnection';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Notice } from '../../ui/Notice';
import type { LiveMapData } from './useMarkerList';

/** Says so when the markers are not live: how old they are, or why there are none. */
export function Freshness({ live, banner }: { live: LiveMapData; banner?: boolean }) {
  const t = useT();
  const format = useFormat();
  const { online } = useConnection();
  const { updatedAt, failure } = live;
  if (online && !failure) return null;
  const message =
    updatedAt === undefined
      ? t('map.unreachable')
      : t('map.lastUpdated', { time: format.dateTime(new Date(updatedAt).toISOString()) });
  return <Notice banner={banner} icon={CloudOff} message={message} />;
}
