import { useT } from '../../../i18n/useT';
import { Badge } from '../../../ui/Badge';
import { Row, Section } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';

const KEYS = [
  ['move', '↓ ↑'],
  ['select', 'Shift + ↓'],
  ['assign', 'Ctrl + Enter'],
  ['search', 'Ctrl + K'],
  ['close', 'Esc'],
] as const;

export function KeyGuide() {
  const t = useT();
  return (
    <Section title={t('dashboard.keys')}>
      {KEYS.map(([action, keys]) => (
        <Row key={action} spread>
          <Text variant="small">{t(`dashboard.keys.${action}`)}</Text>
          <Badge label={keys} />
        </Row>
      ))}
    </Section>
  );
}
