import { formatCoordinates } from '@relief/domain/geo/coordinates';
import { distanceKm } from '@relief/domain/geo/point';
import { MINUTE } from '@relief/domain/limits';
import { personName } from '@relief/domain/messages/person-name';
import type { HelpRequest } from '@relief/domain/requests/request';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import User from 'lucide-react-native/icons/user';

import { useFormat } from '../../../i18n/useFormat';
import { useT } from '../../../i18n/useT';
import { Card } from '../../../ui/Card';
import { Fact } from '../../../ui/Fact';
import { joinFacts } from '../../../ui/joinFacts';
import { Stack } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { useDevicePosition } from '../../location';
import type { RequestContent } from '../form/requestForm';

/** A shorter wait in the outbox is not worth a mention. */
const NOTABLE_DELAY = 5 * MINUTE;

/** The public words, who wrote them and when. */
export function PublicFacts({ request }: { request: HelpRequest }) {
  const t = useT();
  const format = useFormat();
  const { position } = useDevicePosition();
  const { author, description, reference, standing } = request;
  const times = { written: format.ago(request.writtenAt), received: format.ago(request.createdAt) };
  const wasDelayed = Date.parse(request.createdAt) - Date.parse(request.writtenAt) >= NOTABLE_DELAY;
  return (
    <Stack gap="xs">
      <Text selectable muted={!description}>
        {description || t('requests.noText')}
      </Text>
      <Stack gap="none">
        <Text variant="small" muted>
          {joinFacts(
            author.displayName && personName(author, t),
            t(`userType.${author.userType}`),
            request.forSomeoneElse && t('requests.askedForSomeoneElse'),
            position &&
              !standing.owner &&
              t('requests.away', { distance: format.km(distanceKm(position, request)) }),
          )}
        </Text>
        <Text selectable variant="small" muted>
          {joinFacts(
            t('requests.reference', { reference }),
            t(wasDelayed ? 'requests.writtenAndReceived' : 'requests.received', times),
          )}
        </Text>
      </Stack>
    </Stack>
  );
}

/** What only the owner, the active responder and coordinators are sent. */
export function PrivateFacts({ request }: { request: RequestContent }) {
  const t = useT();
  const { onBehalfOf, address, privateDetails, needs = [] } = request;
  return (
    <Card variant="outlined">
      {onBehalfOf && <Fact icon={User} text={t('requests.askedFor', { name: onBehalfOf.name })} />}
      {privateDetails ? <Fact icon={Lock} text={privateDetails} /> : null}
      {needs.length > 0 && (
        <Fact icon={ClipboardList} text={joinFacts(...needs.map((need) => t(`need.${need}`)))} />
      )}
      <Fact icon={MapPin} text={joinFacts(address, formatCoordinates(request))} />
      <Text variant="small" muted>
        {t('requests.privateFacts')}
      </Text>
    </Card>
  );
}
