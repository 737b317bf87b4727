import { HOUR, PERIODS } from '@relief/domain/limits';
import type { Format } from '@relief/domain/messages/format';
import { personName } from '@relief/domain/messages/person-name';
import { requestHeadline } from '@relief/domain/messages/request-headline';
import type { Translate } from '@relief/domain/messages/translator';
import { isHeldByCrew, type HelpRequest } from '@relief/domain/requests/request';
import { isHeld } from '@relief/domain/requests/vocabulary';
import { View } from 'react-native';

import { useFormat } from '../../../i18n/useFormat';
import { useT } from '../../../i18n/useT';
import { Card } from '../../../ui/Card';
import { joinFacts } from '../../../ui/joinFacts';
import { UrgencyBadge } from '../../../ui/RequestRow';
import { Row, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { themedStyles } from '../../../ui/theme';

const STEPS = ['open', 'claimed', 'en_route', 'fulfilled'] as const;

function explanation(request: HelpRequest, t: Translate, format: Format): string {
  const { state, responder, cancelReason, standing } = request;
  if (state === 'open') {
    const waiting = t('requests.openFor', { age: format.age(request.waitingSince) });
    return joinFacts(standing.owner && !request.hidden && t('requests.onTheMap'), waiting);
  }
  if (standing.activeResponder) {
    return t('requests.claimLapses', { hours: PERIODS.claimWithoutProgress / HOUR });
  }
  const change = request.history.findLast((entry) => entry.fromState !== entry.toState);
  const when = format.ago(change?.at ?? request.updatedAt);
  if (state === 'expired') {
    return joinFacts(t('requests.expiredWhy', { hours: PERIODS.requestExpiry / HOUR }), when);
  }
  if (state === 'cancelled')
    return joinFacts(cancelReason && t(`cancelReason.${cancelReason}`), when);
  return joinFacts(
    isHeldByCrew(request) && t('requests.crewAbout'),
    responder && !isHeld(state) && personName(responder, t),
    responder &&
      t(responder.verified ? 'requests.volunteerVerified' : 'requests.volunteerUnverified'),
    when,
  );
}

/** Where a request stands on the server. It never says that anyone is coming before a claim. */
export function ProgressCard({ request }: { request: HelpRequest }) {
  const t = useT();
  const format = useFormat();
  const reached = STEPS.findIndex((step) => step === request.state);
  return (
    <Card>
      <Stack gap="none">
        <Text variant="heading" role="status" aria-live="polite">
          {requestHeadline(request, t)}
        </Text>
        <Text variant="small" muted>
          {explanation(request, t, format)}
        </Text>
      </Stack>
      {reached >= 0 && <ProgressSteps reached={reached} />}
    </Card>
  );
}

/** The urgency and the wait, on one line. */
export function ProgressLine({ request }: { request: HelpRequest }) {
  const t = useT();
  const format = useFormat();
  return (
    <Row wrap>
      <UrgencyBadge urgency={request.urgency} />
      <Text>{explanation(request, t, format)}</Text>
    </Row>
  );
}

/** `reached` counts from 0 for "Sent"; -1 is a request that has not left the device. */
export function ProgressSteps({ reached }: { reached: number }) {
  const t = useT();
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs" align="flex-start">
      {STEPS.map((step, index) => (
        <Stack key={step} grow gap="xs">
          <View style={[styles.bar, index <= reached && styles.reached]} />
          <Text
            variant="caption"
            maxFontSizeMultiplier={1.3}
            muted={index > reached}
            style={index > reached && styles.ahead}
          >
            {t(step === 'open' ? 'requests.step.sent' : `requestState.${step}`)}
          </Text>
        </Stack>
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { height: 5, borderRadius: 2, backgroundColor: colors.border, opacity: 0.35 },
  reached: { backgroundColor: colors.info, opacity: 1 },
  ahead: { fontWeight: '400' },
}));
