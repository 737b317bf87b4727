import { personName } from '@relief/domain/messages/person-name';
import { listBlocksRoute } from '@relief/domain/moderation/routes';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';

import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { EmptyState } from '../../ui/EmptyState';
import { joinFacts } from '../../ui/joinFacts';
import { ListRow } from '../../ui/ListRow';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { UnblockButton } from './UnblockButton';

export default function BlockedScreen() {
  const t = useT();
  const format = useFormat();
  const [page, turnTo] = useState(0);
  const query = useRouteQuery(listBlocksRoute, { query: { page } });
  const { data } = query;
  return (
    <Screen title={t('blocks.title')} padded={false}>
      {!data && <QueryState query={query} />}
      {data?.blocks.length === 0 && (
        <EmptyState icon={Ban} title={t('blocks.emptyTitle')} message={t('blocks.emptyMessage')} />
      )}
      {data?.blocks.map(({ id, person, at }) => (
        <ListRow
          key={id}
          title={personName(person, t)}
          subtitle={joinFacts(t(`userType.${person.userType}`), format.ago(at))}
          trailing={<UnblockButton id={id} name={personName(person, t)} />}
        />
      ))}
      <Pager paging={data && { page, turnTo, more: data.more }} />
    </Screen>
  );
}
