import { personName } from '@relief/domain/messages/person-name';
import {
  dismissReportRoute,
  suspendReportedRoute,
  type ReportCase,
} from '@relief/domain/moderation/routes';
import { isPost } from '@relief/domain/moderation/subject';

import { useRouteAction } from '../../data/useRouteAction';
import { useSession } from '../../data/useSession';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { joinFacts } from '../../ui/joinFacts';
import { Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { DecisionButton } from './DecisionButton';
import { HidePostButton } from './HidePostButton';
import { SubjectCard } from './SubjectCard';

export function CaseCard({ item }: { item: ReportCase }) {
  const t = useT();
  const format = useFormat();
  const { outcome, count, latest, suspended } = item;
  const badge = joinFacts(
    t('reports.count', { count }),
    outcome && t(`reports.outcome.${outcome}`),
    suspended && outcome !== 'suspended' && t('admin.isSuspended'),
  );
  return (
    <SubjectCard {...item} badge={badge} actions={<Decisions item={item} />}>
      {latest.map(({ reporter, reason, note, at }, index) => (
        <Stack key={index} gap="none">
          <Text variant="small" muted>
            {joinFacts(t(`moderation.reason.${reason}`), personName(reporter, t), format.ago(at))}
          </Text>
          {note ? <Text selectable>{note}</Text> : null}
        </Stack>
      ))}
    </SubjectCard>
  );
}

function Decisions({ item: { id, subject, hidden, outcome, suspended } }: { item: ReportCase }) {
  const { user } = useSession();
  const dismiss = useRouteAction(dismissReportRoute);
  const suspend = useRouteAction(suspendReportedRoute);
  const params = { id };
  return (
    <>
      {outcome === null && (
        <DecisionButton
          decision="dismiss"
          decide={(reason) => dismiss.run({ params, body: { reason } })}
        />
      )}
      {isPost(subject) && <HidePostButton post={subject} hidden={hidden} />}
      {user?.admin && !suspended && (
        <DecisionButton
          decision="suspend"
          decide={(reason) => suspend.run({ params, body: { reason } })}
        />
      )}
    </>
  );
}
