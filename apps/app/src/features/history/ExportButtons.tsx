import {
  EXPORT_RECORDS,
  exportDisasterRoute,
  type ExportRecords,
  type HistorySummary,
} from '@relief/domain/history/routes';
import Download from 'lucide-react-native/icons/download';
import { useState } from 'react';

import { toResult, type Failure } from '../../data/result';
import { useClient } from '../../data/useClient';
import { useT } from '../../i18n/useT';
import { saveFile } from '../../platform/files';
import { showToast } from '../../platform/toast';
import { Button, ButtonRow } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useIsWide } from '../../ui/useIsWide';
import type { PeriodQuery } from './period';

interface ExportButtonsProps {
  eventId: string;
  period: PeriodQuery;
  summary: HistorySummary;
}

export function ExportButtons({ eventId, period, summary }: ExportButtonsProps) {
  const t = useT();
  const wide = useIsWide();
  const { api } = useClient();
  const [running, setRunning] = useState<ExportRecords | null>(null);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function save(records: ExportRecords) {
    const input = { params: { id: eventId }, query: { ...period, records } };
    const content = await (await api.download(exportDisasterRoute, input)).text();
    await saveFile({ name: `relief-map-${records}.csv`, mimeType: 'text/csv', content });
  }

  async function start(records: ExportRecords) {
    setRunning(records);
    const result = await toResult(save(records), t);
    setRunning(null);
    setFailure(result.ok ? null : result.failure);
    if (result.ok) showToast(t('history.exported'));
  }

  return (
    <>
      {failure && <Notice tone="danger" message={failure.message} />}
      <ButtonRow>
        {EXPORT_RECORDS.map((records) => (
          <Button
            key={records}
            grow
            icon={wide ? Download : undefined}
            variant={records === 'requests' ? 'primary' : 'secondary'}
            label={t(running === records ? 'history.exporting' : `history.export.${records}`)}
            busy={running === records}
            disabled={summary[records] === 0}
            onPress={() => start(records)}
          />
        ))}
      </ButtonRow>
    </>
  );
}
