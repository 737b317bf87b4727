import { personName } from '@relief/domain/messages/person-name';
import type { HistoryEntry } from '@relief/domain/requests/request';

import { useNow } from '../../../data/useNow';
import { useFormat } from '../../../i18n/useFormat';
import { useT } from '../../../i18n/useT';
import { Row, Section, Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

export function History({ entries }: { entries: readonly HistoryEntry[] }) {
  const t = useT();
  const format = useFormat();
  const today = format.date(useNow());
  const allToday = entries.every(({ at }) => format.date(at) === today);
  return (
    <Section title={t('requests.history')}>
      <Stack gap="sm" role="list">
        {entries
          .map(({ action, actor, at }, index) => (
            <Row key={index} role="listitem" align="baseline">
              <Text variant="small" muted style={{ minWidth: allToday ? 64 : 112, flexShrink: 0 }}>
                {allToday ? format.time(at) : format.dateTime(at)}
              </Text>
              <Text grow>
                {t(`requests.history.${action}`, {
                  name: actor ? personName(actor, t) : t('app.name'),
                })}
              </Text>
            </Row>
          ))
          .reverse()}
      </Stack>
    </Section>
  );
}
