import {
  assignRequestRoute,
  listAssignmentsRoute,
  withdrawAssignmentRoute,
  type Assignment,
} from '@relief/domain/assignments/routes';
import { COORDINATORS_CHANNEL } from '@relief/domain/live/channels';
import { personName } from '@relief/domain/messages/person-name';
import type { HelpRequest } from '@relief/domain/requests/request';

import { useRouteAction } from '../../../data/useRouteAction';
import { useRouteQuery } from '../../../data/useRouteQuery';
import { useFormat } from '../../../i18n/useFormat';
import { useT } from '../../../i18n/useT';
import { newId } from '../../../platform/ids';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { FieldError } from '../../../ui/Field';
import { joinFacts } from '../../../ui/joinFacts';
import { Text } from '../../../ui/Text';
import { Candidates } from './Candidates';

/** A request's assignments so far, and the offer that is out or the means to make one. */
export function AssignSection({ request: { id, state, hidden } }: { request: HelpRequest }) {
  const t = useT();
  const format = useFormat();
  const assigning = useRouteAction(assignRequestRoute);
  const withdrawing = useRouteAction(withdrawAssignmentRoute);
  const { data } = useRouteQuery(
    listAssignmentsRoute,
    { params: { id } },
    {
      live: {
        channel: COORDINATORS_CHANNEL,
        when: (change) => change.type === 'assignment' && change.requestId === id,
      },
    },
  );
  const assignments = data?.assignments ?? [];
  const pending = assignments.find((assignment) => assignment.state === 'pending');
  const ended = assignments.filter((assignment) => assignment !== pending);
  const describe = (assignment: Assignment) =>
    t(`dashboard.assignment.${assignment.state}`, { name: personName(assignment.responder, t) });

  return (
    <>
      {pending && (
        <Card variant="attention">
          <Text variant="strong" role="status">
            {describe(pending)}
          </Text>
          <Text variant="small" muted>
            {t('dashboard.offerLapses', { time: format.time(pending.expiresAt) })}
          </Text>
          <Button
            variant="secondary"
            label={t('dashboard.withdraw')}
            busy={withdrawing.isRunning}
            onPress={() => withdrawing.run({ params: { id: pending.id } })}
          />
        </Card>
      )}
      {ended.length > 0 && (
        <Card>
          {ended.map((assignment) => (
            <Text key={assignment.id} variant="small">
              {joinFacts(format.time(assignment.at), describe(assignment))}
            </Text>
          ))}
        </Card>
      )}
      <FieldError error={(assigning.failure ?? withdrawing.failure)?.message} />
      {state === 'open' && !hidden && !pending && (
        <Candidates
          requestIds={[id]}
          onAssign={(responder) =>
            assigning.run({ params: { id }, body: { id: newId(), responderId: responder.id } })
          }
        />
      )}
    </>
  );
}
