import { assignSeveralRoute } from '@relief/domain/dashboard/routes';
import { CAPS } from '@relief/domain/limits';
import type { Translate } from '@relief/domain/messages/translator';
import type { Responder } from '@relief/domain/responders/responder';
import { useState } from 'react';

import { useRouteAction } from '../../../data/useRouteAction';
import { useT } from '../../../i18n/useT';
import { newId } from '../../../platform/ids';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/Field';
import { Notice } from '../../../ui/Notice';
import { RequestRow } from '../../../ui/RequestRow';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Candidates } from './Candidates';
import { CrewButton } from './CrewButton';
import { PrintButton } from './PrintButton';
import type { Batch } from './useBatch';

interface Report {
  /** The selection that it is about, which may since have changed. */
  entries: Batch['entries'];
  name: string;
  refused: { requestId: string; message: string }[];
}

export function batchTitle({ entries }: Batch, t: Translate): string {
  return t('dashboard.selected', { count: entries.length });
}

function Outcome({ report: { entries, name, refused } }: { report: Report }) {
  const t = useT();
  const count = entries.length - refused.length;
  return (
    <>
      {count > 0 && <Notice tone="success" message={t('dashboard.offered', { count, name })} />}
      {refused.map(({ requestId, message }) => {
        const reference = entries.find(({ marker }) => marker.id === requestId)?.reference ?? '';
        const title = t('dashboard.notAssigned', { reference });
        return <Notice key={requestId} tone="danger" title={title} message={message} />;
      })}
    </>
  );
}

/** The selection stays after it is assigned, so that the crew's sheet can be printed next. */
export function BatchWork({ batch, onDone }: { batch: Batch; onDone?: () => void }) {
  const t = useT();
  const assigning = useRouteAction(assignSeveralRoute);
  const [lastReport, setReport] = useState<Report>();
  const { entries } = batch;
  const report = lastReport?.entries === entries ? lastReport : undefined;
  const requestIds = entries.map(({ marker }) => marker.id);

  async function assign({ id: responderId, displayName: name }: Responder) {
    const assignments = requestIds.map((requestId) => ({ id: newId(), requestId }));
    const result = await assigning.run({ body: { responderId, assignments } });
    if (result.ok) setReport({ entries, name, refused: result.value.refused });
  }

  function finish() {
    batch.stop();
    onDone?.();
  }

  if (entries.length === 0) {
    return <Text muted>{t('dashboard.selectHint', { limit: CAPS.requestsAtOnce })}</Text>;
  }
  const isAssigned = report && report.refused.length < entries.length;
  return (
    <>
      {report && <Outcome report={report} />}
      <FieldError error={assigning.failure?.message} />
      {!isAssigned && <Candidates requestIds={requestIds} onAssign={assign} />}
      {!isAssigned && (
        <CrewButton
          requests={entries.map(({ marker, reference }) => ({ id: marker.id, reference }))}
        />
      )}
      <PrintButton requestIds={requestIds} crew={isAssigned ? report.name : undefined} />
      {isAssigned && <Button label={t('map.filter.done')} onPress={finish} />}
      <Stack gap="none">
        {entries.map((entry) => (
          <RequestRow key={entry.marker.id} flush request={entry.marker} note={entry.reference} />
        ))}
      </Stack>
    </>
  );
}
