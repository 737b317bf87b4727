import { openLinkRoute, type Relative } from '@relief/domain/family/routes';
import { PERIODS } from '@relief/domain/limits';
import Info from 'lucide-react-native/icons/info';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useEffect } from 'react';

import { useClient } from '../../data/useClient';
import { useRouteQuery } from '../../data/useRouteQuery';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { useLinkFragment } from '../../platform/linkFragment';
import { Button } from '../../ui/Button';
import { DetailFrame, MapSlot } from '../../ui/DetailFrame';
import { EmptyState } from '../../ui/EmptyState';
import { Fact } from '../../ui/Fact';
import { DetailMap } from '../../ui/map/DetailMap';
import { QueryState } from '../../ui/QueryState';
import { SavedCopyNotice } from '../../ui/SavedCopyNotice';
import { FollowButton, UnfollowButton } from './FollowButtons';
import { RelativeCard } from './RelativeCard';

/** No channel is open to the holder of a link, so the page asks again while it is in view. */
function useSharedStatus(secret: string) {
  const { link } = useClient();
  const query = useRouteQuery(openLinkRoute, { body: { secret } }, { enabled: secret !== '' });
  const { refetch, data } = query;
  const isInUse = data !== undefined;
  useEffect(() => {
    if (!isInUse) return undefined;
    const timer = setInterval(() => link.state.isVisible && void refetch(), PERIODS.polling);
    return () => clearInterval(timer);
  }, [isInUse, link, refetch]);
  return query;
}

/** What a status link opens. Its secret follows `#`, so that no log holds it. */
export default function SharedStatusScreen() {
  const t = useT();
  const secret = useLinkFragment();
  const query = useSharedStatus(secret);
  const relative = query.data;
  const isGone = secret === '' || query.failure?.kind === 'refused';
  return (
    <DetailFrame
      title={t('family.sharedTitle')}
      banner={<SavedCopyNotice query={query} />}
      map={relative && <Place relative={relative} />}
      footer={relative && !relative.mine && <FollowAction relative={relative} secret={secret} />}
    >
      {isGone && (
        <EmptyState
          icon={Link2Off}
          title={t('family.linkGoneTitle')}
          message={t('family.linkGoneMessage')}
        />
      )}
      {!isGone && !relative && <QueryState query={query} />}
      {relative && <RelativeCard relative={relative} />}
      <MapSlot />
      {relative?.status && <Fact muted icon={Info} text={t('map.legend.rounding')} />}
    </DetailFrame>
  );
}

function Place({ relative: { name, status } }: { relative: Relative }) {
  const t = useT();
  if (!status) return null;
  const { id, lat, lng, preset } = status;
  return (
    <DetailMap
      key={id}
      label={t('statuses.mapLabel')}
      items={[{ id, lat, lng, label: name, look: { type: 'status', preset } }]}
    />
  );
}

function FollowAction({ relative, secret }: { relative: Relative; secret: string }) {
  const t = useT();
  const { user } = useSession();
  const { open } = useNavigator();
  if (relative.followId) return <UnfollowButton id={relative.followId} name={relative.name} />;
  if (user) return <FollowButton way={{ secret }} name={relative.name} />;
  return (
    <Button variant="secondary" label={t('family.signInToFollow')} onPress={() => open('SignIn')} />
  );
}
