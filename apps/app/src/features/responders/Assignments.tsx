import {
  acceptAssignmentRoute,
  declineAssignmentRoute,
  listMyAssignmentsRoute,
} from '@relief/domain/assignments/routes';
import { distanceKm, type Point } from '@relief/domain/geo/point';
import { userChannel } from '@relief/domain/live/channels';
import { useState } from 'react';

import { useNow } from '../../data/useNow';
import { useRouteAction } from '../../data/useRouteAction';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Button, ButtonRow } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { joinFacts } from '../../ui/joinFacts';
import { Notice } from '../../ui/Notice';
import { requestTitle, UrgencyBadge } from '../../ui/RequestRow';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { useTrack } from '../analytics';

interface AssignmentsProps {
  responderId: string;
  from: Point | null;
  onOpen: (requestId: string) => void;
}

/** What coordinators have offered to this responder, each with Accept and Decline. */
export function Assignments({ responderId, from, onOpen }: AssignmentsProps) {
  const t = useT();
  const format = useFormat();
  const track = useTrack();
  const now = useNow();
  const { data } = useRouteQuery(
    listMyAssignmentsRoute,
    {},
    { live: { channel: userChannel(responderId) } },
  );
  const accept = useRouteAction(acceptAssignmentRoute);
  const decline = useRouteAction(declineAssignmentRoute);
  // Kept here, because a refused answer also takes its card off the list.
  const [problem, setProblem] = useState<string>();
  const isAnswering = accept.isRunning || decline.isRunning;

  async function answer(action: typeof accept, id: string) {
    const result = await action.run({ params: { id } });
    if (result.ok) {
      setProblem(undefined);
      if (result.value.state !== 'accepted') return;
      track('claim');
      onOpen(result.value.requestId);
    } else {
      const { code, message } = result.failure;
      setProblem(code === 'already_claimed' ? t('requests.claimLost') : message);
    }
  }

  return (
    <>
      {problem ? (
        <Notice
          tone="danger"
          message={problem}
          action={{ label: t('ui.close'), onPress: () => setProblem(undefined) }}
        />
      ) : null}
      {data?.assignments.map(({ id, request, expiresAt }) => {
        const title = joinFacts(
          requestTitle(request, t),
          from && format.km(distanceKm(from, request)),
        );
        return (
          <Card key={id} variant="attention" gap="md">
            <Touchable
              label={joinFacts(title, t(`urgency.${request.urgency}`))}
              onPress={() => onOpen(request.id)}
            >
              <Stack gap="xs">
                <Text variant="small" muted>
                  {t('responders.assigned', {
                    duration: format.duration(Date.parse(expiresAt) - now),
                  })}
                </Text>
                <Row wrap spread gap="xs">
                  <Text variant="strong">{title}</Text>
                  <UrgencyBadge urgency={request.urgency} />
                </Row>
                <Text variant="small" numberOfLines={2}>
                  {request.description}
                </Text>
              </Stack>
            </Touchable>
            <ButtonRow>
              <Button
                grow
                variant="secondary"
                label={t('responders.decline')}
                disabled={isAnswering}
                onPress={() => answer(decline, id)}
              />
              <Button
                grow
                label={t('responders.accept')}
                disabled={isAnswering}
                onPress={() => answer(accept, id)}
              />
            </ButtonRow>
          </Card>
        );
      })}
    </>
  );
}
