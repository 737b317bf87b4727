import type { Point } from '@relief/domain/geo/point';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState } from 'react';

import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { QueryState } from '../../ui/QueryState';
import { RequestRow } from '../../ui/RequestRow';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { Stack } from '../../ui/Stack';
import { NEARBY_RADIUS_KM, useNearbyRequests } from './useNearbyRequests';

interface NearbyRequestsProps {
  around: Point;
  selectedId: string | undefined;
  onOpen: (requestId: string) => void;
  page?: number;
}

/** One page of the list, followed by the next once it is asked for. */
export function NearbyRequests({ page = 0, ...props }: NearbyRequestsProps) {
  const t = useT();
  const format = useFormat();
  const query = useNearbyRequests(props.around, page);
  const [showsNext, setShowsNext] = useState(false);
  if (!query.data) return <QueryState query={query} />;

  const { requests, more } = query.data;
  return (
    <>
      {page === 0 && <SavedCopyNotice query={query} />}
      {page === 0 && requests.length === 0 && (
        <EmptyState
          icon={CircleCheck}
          title={t('responders.nearbyEmptyTitle', { distance: format.number(NEARBY_RADIUS_KM) })}
          message={t('responders.nearbyEmptyMessage')}
        />
      )}
      {requests.map((request) => (
        <RequestRow
          key={request.id}
          request={request}
          note={format.age(request.since ?? request.at)}
          detail={format.km(request.distanceKm)}
          selected={request.id === props.selectedId}
          onPress={() => props.onOpen(request.id)}
        />
      ))}
      {more && showsNext && <NearbyRequests {...props} page={page + 1} />}
      {more && !showsNext && (
        <Stack padded>
          <Button variant="secondary" label={t('ui.showMore')} onPress={() => setShowsNext(true)} />
        </Stack>
      )}
    </>
  );
}
