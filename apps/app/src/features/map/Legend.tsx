import { CATEGORIES, URGENCIES } from '@relief/domain/requests/vocabulary';
import { RESPONDER_STATUSES } from '@relief/domain/responders/responder';
import { PRESETS } from '@relief/domain/statuses/status';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useT } from '../../i18n/useT';
import { Dialog } from '../../ui/Dialog';
import { Icon } from '../../ui/Icon';
import type { MarkerLook } from '../../ui/map/mapItem';
import { ClusterSample, MarkerSample } from '../../ui/map/MarkerSample';
import { CATEGORY_ICONS, PLACE_ICONS } from '../../ui/meanings';
import { ALERT_COLORS } from '../../ui/palette';
import { Row, Section } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { useIsTextLarge } from '../../ui/useTextScale';

const SAMPLE_SIZE = 40;
const PLACE_KINDS = Object.keys(PLACE_ICONS) as (keyof typeof PLACE_ICONS)[];

type Entry = [label: string, sample: ReactNode];

function Entries({ title, entries }: { title: string; entries: Entry[] }) {
  const width = useIsTextLarge() ? '100%' : '50%';
  return (
    <Section title={title}>
      <Row wrap gap="none">
        {entries.map(([label, sample]) => (
          <Row key={label} gap="xs" style={[styles.entry, { width }]}>
            <View style={styles.sample}>{sample}</View>
            <Text variant="small" grow>
              {label}
            </Text>
          </Row>
        ))}
      </Row>
    </Section>
  );
}

function entry(label: string, look: MarkerLook): Entry {
  return [label, <MarkerSample key={label} look={look} size={SAMPLE_SIZE} />];
}

export function Legend({ onClose }: { onClose: () => void }) {
  const t = useT();
  const request = { type: 'request', category: 'water' } as const;
  return (
    <Dialog title={t('map.legend')} onClose={onClose}>
      <Entries
        title={t('map.legend.urgency')}
        entries={[
          ...[...URGENCIES]
            .reverse()
            .map((urgency) => entry(t(`urgency.${urgency}`), { ...request, urgency })),
          entry(t('map.legend.closed'), { ...request, urgency: 'low', closed: true }),
        ]}
      />
      <Entries
        title={t('map.legend.category')}
        entries={CATEGORIES.map((category) => [
          t(`category.${category}`),
          <Icon key={category} icon={CATEGORY_ICONS[category]} />,
        ])}
      />
      <Entries
        title={t('map.type.responder')}
        entries={RESPONDER_STATUSES.map((status) =>
          entry(t(`responderStatus.${status}`), { type: 'responder', status }),
        )}
      />
      <Entries
        title={t('map.type.status')}
        entries={PRESETS.map((preset) => entry(t(`preset.${preset}`), { type: 'status', preset }))}
      />
      <Entries
        title={t('map.type.place')}
        entries={PLACE_KINDS.map((kind) => entry(t(`placeKind.${kind}`), { type: 'place', kind }))}
      />
      <Entries
        title={t('alerts.title')}
        entries={(['severe', 'moderate', 'minor'] as const).map((severity) => [
          t(`alerts.severity.${severity}`),
          <View key={severity} style={[styles.area, { borderColor: ALERT_COLORS[severity] }]} />,
        ])}
      />
      <Entries
        title={t('map.legend.groups')}
        entries={[
          [
            t('map.legend.group'),
            <ClusterSample key="plain" count={12} critical={false} size={SAMPLE_SIZE} />,
          ],
          [
            t('map.legend.criticalGroup'),
            <ClusterSample key="critical" count={38} critical size={SAMPLE_SIZE} />,
          ],
        ]}
      />
      <Text variant="small" muted>
        {t('map.legend.rounding')}
      </Text>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  entry: { minHeight: SAMPLE_SIZE },
  area: { width: 28, height: 20, borderWidth: 2 },
  sample: { width: SAMPLE_SIZE, alignItems: 'center' },
});
