import { listNearbyRequestsRoute } from '@relief/domain/map/routes';
import { useState } from 'react';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';
import { RequestRow } from '../../ui/RequestRow';
import { NothingOpen } from './AreaList';
import { requestChangesIn, scopeQuery, type Scope } from './scope';

interface RequestListProps {
  scope: Scope;
  selectedId: string | undefined;
  onOpen: (requestId: string) => void;
}

export function RequestList({ scope, selectedId, onOpen }: RequestListProps) {
  const format = useFormat();
  const [page, turnTo] = useState(0);
  const query = useRouteQuery(
    listNearbyRequestsRoute,
    { query: { ...scopeQuery(scope), page } },
    { keepPrevious: true, live: requestChangesIn(scope) },
  );
  if (!query.data) return <QueryState query={query} />;
  return (
    <>
      {query.data.requests.length === 0 && <NothingOpen />}
      {query.data.requests.map((request) => (
        <RequestRow
          key={request.id}
          request={request}
          note={format.age(request.since ?? request.at)}
          detail={format.km(request.distanceKm)}
          selected={request.id === selectedId}
          onPress={() => onOpen(request.id)}
        />
      ))}
      <Pager paging={{ page, turnTo, more: query.data.more }} />
    </>
  );
}
