import { reportOutcomeRoute } from '@relief/domain/requests/routes';
import type { Outcome } from '@relief/domain/requests/vocabulary';

import { useRouteAction } from '../../../data/useRouteAction';
import { useT } from '../../../i18n/useT';
import { useNavigator } from '../../../navigation/useNavigator';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { FieldError } from '../../../ui/Field';
import { Heading, Text } from '../../../ui/Text';

export function OutcomeCard({ requestId }: { requestId: string }) {
  const t = useT();
  const navigator = useNavigator();
  const report = useRouteAction(reportOutcomeRoute);

  async function answer(outcome: Outcome) {
    const result = await report.run({ params: { id: requestId }, body: { outcome } });
    if (result.ok && result.value.repostedAs)
      navigator.open('Request', { id: result.value.repostedAs });
  }

  return (
    <Card variant="attention">
      <Heading>{t('requests.outcomeTitle')}</Heading>
      <Text variant="small" muted>
        {t('requests.outcomeHint')}
      </Text>
      <FieldError error={report.failure?.message} />
      <Button
        label={t('requests.outcome.helped')}
        disabled={report.isRunning}
        onPress={() => answer('helped')}
      />
      <Button
        variant="secondary"
        label={t('requests.outcome.not_arrived')}
        disabled={report.isRunning}
        onPress={() => answer('not_arrived')}
      />
    </Card>
  );
}
