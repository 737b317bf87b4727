import { personName } from '@relief/domain/messages/person-name';
import { getStatusRoute } from '@relief/domain/statuses/routes';
import type { Status } from '@relief/domain/statuses/status';
import Info from 'lucide-react-native/icons/info';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { useRecordWatch } from '../../data/useRecordWatch';
import { useRouteQuery } from '../../data/useRouteQuery';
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
import { PRESET_ICONS } from '../../ui/meanings';
import { Notice } from '../../ui/Notice';
import { QueryState } from '../../ui/QueryState';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { Row, Stack } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { TellFamilyButton } from '../family';
import { HidePostButton, ReportLink } from '../moderation';

interface StatusDetailProps extends Embedding {
  id: string;
  /** Further sections, under the status's own facts. */
  children?: ReactNode;
}

function StatusDetail({ id, children, ...frame }: StatusDetailProps) {
  const t = useT();
  const navigator = useNavigator();
  const query = useRouteQuery(getStatusRoute, { params: { id } }, { persist: true });
  const status = query.data;
  const post = { type: 'status', id } as const;
  useRecordWatch(getStatusRoute, id, status?.current ? status : undefined);
  return (
    <DetailFrame
      {...frame}
      title={t('statuses.one')}
      banner={<SavedCopyNotice query={query} />}
      map={status && <StatusMap status={status} />}
      footer={
        status?.mine && (
          <>
            {status.current && <TellFamilyButton />}
            <Button label={t('statuses.update')} onPress={() => navigator.open('PostStatus')} />
          </>
        )
      }
    >
      {status ? <StatusFacts status={status} /> : <QueryState query={query} />}
      {children}
      {status && !status.mine && <ReportLink subject={post} person={status.author} />}
      {status && <HidePostButton quiet post={post} hidden={status.hidden} />}
    </DetailFrame>
  );
}

function StatusMap({ status: { id, lat, lng, preset } }: { status: Status }) {
  const t = useT();
  return (
    <DetailMap
      label={t('statuses.mapLabel')}
      items={[{ id, lat, lng, label: t(`preset.${preset}`), look: { type: 'status', preset } }]}
    />
  );
}

function StatusFacts({ status }: { status: Status }) {
  const t = useT();
  const format = useFormat();
  const navigator = useNavigator();
  const { preset, author, placeId } = status;
  const label = t(`preset.${preset}`);
  return (
    <>
      <Card>
        <Row gap="md">
          <IconTile icon={PRESET_ICONS[preset]} />
          <Stack grow gap="none">
            <Text variant="heading">{label}</Text>
            <Text variant="small" muted>
              {joinFacts(
                author.displayName && personName(author, t),
                t(`userType.${author.userType}`),
                format.ago(status.writtenAt),
              )}
            </Text>
          </Stack>
        </Row>
        {status.note ? <Text selectable>{status.note}</Text> : null}
      </Card>
      {!status.current && <Notice tone="info" message={t('statuses.replaced')} />}
      {status.hidden && <Notice tone="warning" message={t('statuses.hidden')} />}
      <MapSlot />
      {status.address ? <Fact icon={Lock} text={status.address} /> : null}
      <Fact
        muted
        icon={Info}
        text={t(status.mine ? 'statuses.approximate' : 'statuses.unverified')}
      />
      {placeId ? (
        <Button
          variant="secondary"
          label={t('statuses.openPlace')}
          onPress={() => navigator.open('Place', { id: placeId })}
        />
      ) : null}
    </>
  );
}

export default function StatusScreen({ id }: { id: string }) {
  return <StatusDetail id={id} />;
}

/** The same detail beside a map. */
export function StatusPane(props: Omit<StatusDetailProps, 'embedded'>) {
  return <StatusDetail {...props} embedded />;
}
