import { listAuditRoute } from '@relief/domain/admin/audit';
import { useState } from 'react';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { EmptyState } from '../../ui/EmptyState';
import { joinFacts } from '../../ui/joinFacts';
import { ListRow } from '../../ui/ListRow';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';

export function AuditLog() {
  const t = useT();
  const format = useFormat();
  const [page, turnTo] = useState(0);
  const query = useRouteQuery(listAuditRoute, { query: { page } });
  if (!query.data) return <QueryState query={query} />;

  const { entries, more } = query.data;
  if (entries.length === 0) return <EmptyState title={t('admin.noAuditTitle')} />;
  const shownName = (name: string) => name || t('user.former');
  return (
    <>
      {entries.map(({ id, action, actorName, subjectName, reason, at }) => (
        <ListRow
          key={id}
          title={joinFacts(t(`audit.${action}`), subjectName !== null && shownName(subjectName))}
          subtitle={joinFacts(
            actorName === null
              ? t('admin.byCommand')
              : t('admin.byName', { name: shownName(actorName) }),
            format.dateTime(at),
            reason,
          )}
        />
      ))}
      <Pager paging={{ page, turnTo, more }} />
    </>
  );
}
