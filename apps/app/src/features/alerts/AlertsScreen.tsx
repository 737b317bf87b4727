import type { Alert } from '@relief/domain/alerts/alert';
import { listAlertsRoute } from '@relief/domain/alerts/routes';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useState } from 'react';

import { useNow } from '../../data/useNow';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useLanguage } from '../../i18n/useLanguage';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { EmptyState } from '../../ui/EmptyState';
import { IconTile } from '../../ui/Icon';
import { joinFacts } from '../../ui/joinFacts';
import { ListRow } from '../../ui/ListRow';
import { Pager } from '../../ui/Pager';
import { ALERT_COLORS } from '../../ui/palette';
import { QueryState } from '../../ui/QueryState';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { Screen } from '../../ui/Screen';
import { Section, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { lastsAt, titleOf } from './describeAlert';
import { ALERT_CHANGES } from './queries';
import { useAlertsHere } from './useAlertsHere';

function AlertRows({ title, alerts }: { title: string; alerts: Alert[] }) {
  const t = useT();
  const { open } = useNavigator();
  if (alerts.length === 0) return null;
  return (
    <Section inset title={title}>
      {alerts.map((alert) => {
        const { id, issuer, area, severity, allClear, hasShape } = alert;
        const rating = t(allClear ? 'alerts.allClear' : `alerts.severity.${severity}`);
        const where = joinFacts(area, !hasShape && t('alerts.noShape'));
        return (
          <ListRow
            key={id}
            chevron
            leading={
              <IconTile icon={Megaphone} fill={allClear ? undefined : ALERT_COLORS[severity]} />
            }
            title={titleOf(alert) || t('alerts.one')}
            subtitle={`${joinFacts(rating, issuer)}\n${where}`.trim()}
            onPress={() => open('Alert', { id })}
          />
        );
      })}
    </Section>
  );
}

export default function AlertsScreen() {
  const t = useT();
  const [page, turnTo] = useState(0);
  const here = useAlertsHere();
  const query = useRouteQuery(
    listAlertsRoute,
    { query: { page, language: useLanguage().code } },
    { persist: page === 0, live: ALERT_CHANGES },
  );
  const others = (query.data?.alerts ?? [])
    .filter(lastsAt(useNow()))
    .filter(({ id }) => !here.some((alert) => alert.id === id));
  return (
    <Screen title={t('alerts.title')} padded={false} banner={<SavedCopyNotice query={query} />}>
      <AlertRows title={t('alerts.here')} alerts={here} />
      <AlertRows title={t('alerts.all')} alerts={others} />
      {!query.data && <QueryState query={query} />}
      {query.data && here.length + others.length === 0 && (
        <EmptyState
          icon={Megaphone}
          title={t('alerts.emptyTitle')}
          message={t('alerts.emptyMessage')}
        />
      )}
      <Pager paging={query.data && { page, turnTo, more: query.data.more }} />
      <Stack padded>
        <Text variant="small" muted>
          {t('alerts.relayed')}
        </Text>
      </Stack>
    </Screen>
  );
}
