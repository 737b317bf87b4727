import { hasRole } from '@relief/domain/accounts/roles';
import { COORDINATORS_CHANNEL } from '@relief/domain/live/channels';
import { listHiddenPostsRoute, listReportsRoute } from '@relief/domain/moderation/routes';
import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import type { LiveSource } from '../../data/useLiveRefetch';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useSession } from '../../data/useSession';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { EmptyState } from '../../ui/EmptyState';
import { Pager } from '../../ui/Pager';
import { QueryState } from '../../ui/QueryState';
import { Screen } from '../../ui/Screen';
import { Tabs } from '../../ui/Tabs';
import { Text } from '../../ui/Text';
import { CaseCard } from './CaseCard';
import { HidePostButton } from './HidePostButton';
import { SubjectCard } from './SubjectCard';

const TABS = ['open', 'closed', 'hidden'] as const;

const NEW_REPORTS: LiveSource = {
  channel: COORDINATORS_CHANNEL,
  when: ({ type }) => type === 'report',
};

export default function ReportsScreen({ tab }: { tab?: string }) {
  const t = useT();
  const { setParams } = useNavigator();
  const shown = TABS.find((name) => name === tab) ?? 'open';
  return (
    <Screen title={t('reports.title')}>
      <Tabs
        label={t('reports.show')}
        value={shown}
        onChange={(name) => setParams({ tab: name })}
        options={TABS.map((value) => ({ value, label: t(`reports.tab.${value}`) }))}
      />
      {shown === 'hidden' ? <HiddenPosts /> : <Cases key={shown} show={shown} />}
    </Screen>
  );
}

function Nothing({ tab }: { tab: (typeof TABS)[number] }) {
  const t = useT();
  return (
    <EmptyState icon={Flag} title={t(`reports.empty.${tab}`)} message={t('reports.emptyMessage')} />
  );
}

function Cases({ show }: { show: 'open' | 'closed' }) {
  const { user } = useSession();
  const [page, turnTo] = useState(0);
  const live = hasRole(user, 'coordinator') ? NEW_REPORTS : [];
  const query = useRouteQuery(listReportsRoute, { query: { show, page } }, { live });
  if (!query.data) return <QueryState query={query} />;
  const { cases, more } = query.data;
  return (
    <>
      {cases.length === 0 && <Nothing tab={show} />}
      {cases.map((item) => (
        <CaseCard key={item.id} item={item} />
      ))}
      <Pager paging={{ page, turnTo, more }} />
    </>
  );
}

function HiddenPosts() {
  const format = useFormat();
  const [page, turnTo] = useState(0);
  const query = useRouteQuery(listHiddenPostsRoute, { query: { page } });
  if (!query.data) return <QueryState query={query} />;
  const { posts, more } = query.data;
  return (
    <>
      {posts.length === 0 && <Nothing tab="hidden" />}
      {posts.map(({ post, person, excerpt, reason, at }) => (
        <SubjectCard
          key={post.id}
          subject={post}
          person={person}
          excerpt={excerpt}
          hidden
          badge={format.ago(at)}
          actions={<HidePostButton post={post} hidden />}
        >
          {reason ? <Text muted>{reason}</Text> : null}
        </SubjectCard>
      ))}
      <Pager paging={{ page, turnTo, more }} />
    </>
  );
}
