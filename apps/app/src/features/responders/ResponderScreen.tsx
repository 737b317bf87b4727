import { isStale, type Responder } from '@relief/domain/responders/responder';
import { getResponderRoute } from '@relief/domain/responders/routes';
import Shield from 'lucide-react-native/icons/shield';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Toolbox from 'lucide-react-native/icons/toolbox';

import { useNow } from '../../data/useNow';
import { useRecordWatch } from '../../data/useRecordWatch';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useSession } from '../../data/useSession';
import { useFormat } from '../../i18n/useFormat';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DetailFrame, type Embedding, MapSlot } from '../../ui/DetailFrame';
import { Fact } from '../../ui/Fact';
import { IconTile } from '../../ui/Icon';
import { joinFacts } from '../../ui/joinFacts';
import { DetailMap } from '../../ui/map/DetailMap';
import { RESPONDER_ICONS } from '../../ui/meanings';
import { Notice } from '../../ui/Notice';
import { RESPONDER_COLORS } from '../../ui/palette';
import { QueryState } from '../../ui/QueryState';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { ReportLink, VerifyButton } from '../moderation';
import { describeEquipment } from './describeEquipment';
import { SendRequest } from './SendRequest';

/** Further than anyone drives between two reports of their position. */
const WATCHED_RADIUS_KM = 20;

function lastPoint({ lat, lng }: Responder) {
  return lat === null || lng === null ? undefined : { lat, lng };
}

function ResponderDetail({ id, ...frame }: Embedding & { id: string }) {
  const t = useT();
  const navigator = useNavigator();
  const { user } = useSession();
  const query = useRouteQuery(getResponderRoute, { params: { id } });
  const responder = query.data;
  const point = responder && lastPoint(responder);
  useRecordWatch(getResponderRoute, id, point, { radiusKm: WATCHED_RADIUS_KM });
  return (
    <DetailFrame
      {...frame}
      title={responder?.displayName ?? t('responders.one')}
      banner={<SavedCopyNotice query={query} />}
      map={
        point && (
          <DetailMap
            label={t('responders.mapLabel')}
            items={[
              {
                id,
                ...point,
                label: responder.displayName,
                look: { type: 'responder', status: responder.status },
              },
            ]}
          />
        )
      }
      footer={
        responder &&
        !user && <Button label={t('responders.signIn')} onPress={() => navigator.open('SignIn')} />
      }
    >
      {responder ? <ResponderFacts responder={responder} /> : <QueryState query={query} />}
      {responder && user && user.id !== id && <SendRequest key={id} responder={responder} />}
      {responder && user?.id !== id && (
        <ReportLink subject={{ type: 'responder', id }} person={responder} />
      )}
    </DetailFrame>
  );
}

function ResponderFacts({ responder }: { responder: Responder }) {
  const t = useT();
  const format = useFormat();
  const now = useNow();
  const { status, verified, updatedAt } = responder;
  const ago = format.ago(updatedAt);
  const equipment = describeEquipment(responder, t);
  return (
    <>
      <Card gap="md">
        <Row gap="md">
          <IconTile round icon={RESPONDER_ICONS[status]} fill={RESPONDER_COLORS[status]} />
          <Stack grow gap="none">
            <Text variant="heading">{t(`responderStatus.${status}`)}</Text>
            <Text variant="small" muted>
              {joinFacts(t('userType.responder'), t('responders.updated', { ago }))}
            </Text>
          </Stack>
        </Row>
        <Fact
          icon={verified ? ShieldCheck : Shield}
          text={t(verified ? 'requests.volunteerVerified' : 'requests.volunteerUnverified')}
        />
        {equipment ? <Fact icon={Toolbox} text={equipment} /> : null}
        <VerifyButton responder={responder} />
      </Card>
      {status !== 'offline' && isStale(Date.parse(updatedAt), now) && (
        <Notice tone="warning" message={t('responders.stale', { ago })} />
      )}
      <MapSlot />
    </>
  );
}

export default function ResponderScreen({ id }: { id: string }) {
  return <ResponderDetail id={id} />;
}

/** The same detail beside a map. */
export function ResponderPane(props: { id: string; onClose?: () => void }) {
  return <ResponderDetail {...props} embedded />;
}
