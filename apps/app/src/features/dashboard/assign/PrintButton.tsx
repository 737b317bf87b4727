import { dispatchSheetRoute } from '@relief/domain/dashboard/routes';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';

import { useNow } from '../../../data/useNow';
import { useRouteAction } from '../../../data/useRouteAction';
import { useFormat } from '../../../i18n/useFormat';
import { useT } from '../../../i18n/useT';
import { printHtml } from '../../../platform/print';
import { Button } from '../../../ui/Button';
import { FieldError } from '../../../ui/Field';
import { Stack } from '../../../ui/Stack';
import { dispatchSheet } from './dispatchSheet';

export function PrintButton({ requestIds, crew }: { requestIds: string[]; crew?: string }) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const reading = useRouteAction(dispatchSheetRoute);
  const [hasFailed, setFailed] = useState(false);

  async function print() {
    setFailed(false);
    const result = await reading.run({ body: { requestIds } });
    if (!result.ok) return;
    const sheet = dispatchSheet({ lines: result.value.lines, crew, now }, t, format);
    await printHtml(sheet).catch(() => setFailed(true));
  }

  return (
    <Stack gap="xs">
      <Button
        variant="secondary"
        icon={Printer}
        label={t('sheet.print')}
        busy={reading.isRunning}
        onPress={print}
      />
      <FieldError error={hasFailed ? t('sheet.failed') : reading.failure?.message} />
    </Stack>
  );
}
