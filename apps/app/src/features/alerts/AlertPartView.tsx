import type { AlertPart } from '@relief/domain/alerts/alert';
import Clock from 'lucide-react-native/icons/clock';
import Landmark from 'lucide-react-native/icons/landmark';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';

import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { openUrl } from '../../platform/links';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Fact } from '../../ui/Fact';
import { ALERT_COLORS } from '../../ui/palette';
import { Row, Section, Stack } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';

/** What to do comes before the map and the rest, which can run to several screens. */
export function AlertPartView({ part, map }: { part: AlertPart; map?: ReactNode }) {
  const t = useT();
  const format = useFormat();
  const { onset, expires, web } = part;
  const times = [
    t('alerts.sent', { time: format.dateTime(part.sent) }),
    onset && onset > part.sent && t('alerts.onset', { time: format.dateTime(onset) }),
    expires ? t('alerts.until', { time: format.dateTime(expires) }) : t('alerts.noEnd'),
  ];
  return (
    <Stack gap="lg">
      <Stack gap="sm">
        <Row>
          {part.allClear ? (
            <Badge label={t('alerts.allClear')} />
          ) : (
            <Badge
              label={t(`alerts.severity.${part.severity}`)}
              fill={ALERT_COLORS[part.severity]}
            />
          )}
        </Row>
        <Heading>{part.headline || part.event || t('alerts.one')}</Heading>
        <Fact icon={Landmark} label={t('alerts.issuer')} text={part.issuer} />
        <Fact icon={Clock} text={times.filter(Boolean).join('\n')} />
      </Stack>
      {part.instruction ? (
        <Card>
          <Section title={t('alerts.instruction')}>
            <Text selectable>{part.instruction}</Text>
          </Section>
        </Card>
      ) : null}
      {map}
      <Fact icon={MapPin} label={t('alerts.area')} text={part.area}>
        {!part.hasShape && (
          <Text variant="small" muted>
            {t('alerts.noShapeAbout')}
          </Text>
        )}
      </Fact>
      {part.description ? (
        <Section title={t('alerts.description')}>
          <Text selectable>{part.description}</Text>
        </Section>
      ) : null}
      {web ? (
        <Button variant="secondary" label={t('alerts.web')} onPress={() => openUrl(web)} />
      ) : null}
    </Stack>
  );
}
