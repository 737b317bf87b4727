import { PERIODS } from '@relief/domain/limits';
import type { Marker } from '@relief/domain/live/change';
import type { Translate } from '@relief/domain/messages/translator';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';

import { useNow } from '../../data/useNow';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { IconButton } from '../../ui/IconButton';
import { joinFacts } from '../../ui/joinFacts';
import { UrgencyBadge } from '../../ui/RequestRow';
import { Row } from '../../ui/Stack';
import { Heading, Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useDevicePosition } from '../location';
import { detailOf, distanceTo, sourceOf, stateOf, timeOf, titleOf } from './describeMarker';

function remarkOn(marker: Marker, now: number, t: Translate): string {
  const { type, state } = marker;
  if (type === 'request') {
    const waiting = state === 'open' || state === 'claimed' || state === 'en_route';
    return waiting ? t(`map.state.${state}`) : stateOf(marker, t);
  }
  const stale = type === 'responder' && now - Date.parse(marker.at) > PERIODS.responderStale;
  return stale ? t('map.stalePosition') : '';
}

/** Drawn over the map and not inside it, so that it looks and reads the same on every device. */
export function InfoWindow({ marker, onClose }: { marker: Marker; onClose: () => void }) {
  const t = useT();
  const format = useFormat();
  const navigator = useNavigator();
  const now = useNow();
  const remark = remarkOn(marker, now, t);
  const km = distanceTo(marker, useDevicePosition().position);
  const facts = (
    <Text variant="small" muted>
      {joinFacts(
        sourceOf(marker, t),
        format.ago(timeOf(marker)),
        km !== undefined && format.km(km),
      )}
    </Text>
  );
  return (
    <Card
      variant="floating"
      gap="none"
      role="region"
      aria-label={t('map.infoWindow')}
      aria-live="polite"
      testID="info-window"
      style={styles.card}
    >
      <Row align="flex-start">
        <Row grow wrap spread gap="xs">
          <Heading variant="strong">{titleOf(marker, t)}</Heading>
          {marker.urgency && <UrgencyBadge urgency={marker.urgency} />}
        </Row>
        <IconButton icon={X} label={t('ui.close')} onPress={onClose} style={styles.close} />
      </Row>
      {remark ? facts : null}
      <Row spread style={remark ? styles.foot : undefined}>
        {remark ? <Text grow>{remark}</Text> : facts}
        <Button
          variant="link"
          label={t('map.details')}
          onPress={() => navigator.open(...detailOf(marker))}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: 0 },
  close: { margin: -space.md, marginStart: -space.sm },
  foot: { marginTop: -space.sm },
});
