import type { Relative } from '@relief/domain/family/routes';
import { PERIODS } from '@relief/domain/limits';
import type { ReactNode } from 'react';

import { useNow } from '../../data/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { Card } from '../../ui/Card';
import { IconTile } from '../../ui/Icon';
import { joinFacts } from '../../ui/joinFacts';
import { PRESET_ICONS } from '../../ui/meanings';
import { Row, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';

/** Silence is put in plain grey words: no warning colour, and nothing like "missing". */
export function RelativeCard({ relative, children }: { relative: Relative; children?: ReactNode }) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { name, status, town } = relative;
  const isSilent = !status || now - Date.parse(status.writtenAt) >= PERIODS.statusSilence;
  return (
    <Card variant="outlined" gap="md" role="article">
      <Heading>{name}</Heading>
      {status && (
        <Row gap="md">
          <IconTile icon={PRESET_ICONS[status.preset]} />
          <Stack grow gap="none">
            <Text variant="strong">{t(`preset.${status.preset}`)}</Text>
            <Text variant="small" muted>
              {joinFacts(format.ago(status.writtenAt), town && t('family.near', { town }))}
            </Text>
          </Stack>
        </Row>
      )}
      {status?.note ? <Text selectable>{status.note}</Text> : null}
      {isSilent && (
        <Stack gap="none">
          <Text>
            {status
              ? t('family.noReportSince', { time: format.dateTime(status.writtenAt) })
              : t('family.noReport')}
          </Text>
          <Text variant="small" muted>
            {t('family.silence')}
          </Text>
        </Stack>
      )}
      {children}
    </Card>
  );
}
