import { userChannel } from '@relief/domain/live/channels';
import { personName } from '@relief/domain/messages/person-name';
import type { HelpRequest } from '@relief/domain/requests/request';
import { listContactReadingsRoute } from '@relief/domain/requests/routes';
import { isLive } from '@relief/domain/requests/vocabulary';
import Eye from 'lucide-react-native/icons/eye';
import { useState } from 'react';

import { useQueue } from '../../../data/useQueue';
import { useRouteQuery } from '../../../data/useRouteQuery';
import { useSession } from '../../../data/useSession';
import { useFormat } from '../../../i18n/useFormat';
import { useT } from '../../../i18n/useT';
import { Fact } from '../../../ui/Fact';
import { FieldError } from '../../../ui/Field';
import { Stack } from '../../../ui/Stack';
import { Toggle } from '../../../ui/Toggle';

/** For the owner: who can see the number, who has, and the switch that withholds it. */
export function PhonePrivacy({ request }: { request: HelpRequest }) {
  const t = useT();
  const format = useFormat();
  const queue = useQueue();
  const { user } = useSession();
  const [problem, setProblem] = useState<string>();
  const params = { id: request.id };
  const { data } = useRouteQuery(
    listContactReadingsRoute,
    { params },
    { live: user ? { channel: userChannel(user.id) } : undefined },
  );
  const readings = data?.readings ?? [];
  const canWithhold = isLive(request.state) && (request.forSomeoneElse || Boolean(user?.phone));

  function audience(): string {
    if (request.phoneWithheld) return t('requests.phoneWithheld');
    if (request.forSomeoneElse) return t('requests.callbackSeenBy');
    if (!request.responder) return t('requests.phoneSeenByClaimer');
    return t('requests.phoneSeenBy', { name: personName(request.responder, t) });
  }

  async function share(shared: boolean) {
    const result = await queue('edit', { params, body: { phoneWithheld: !shared } });
    setProblem(result.ok ? undefined : result.failure.message);
  }

  if (!canWithhold && readings.length === 0) return null;
  return (
    <Stack gap="sm">
      {canWithhold && (
        <Toggle
          label={t('requests.sharePhone')}
          hint={audience()}
          value={!request.phoneWithheld}
          onChange={share}
        />
      )}
      <FieldError error={problem} />
      {readings.map(({ reader, at }, index) => (
        <Fact
          key={index}
          muted
          icon={Eye}
          text={t('requests.phoneRead', { name: personName(reader, t), time: format.dateTime(at) })}
        />
      ))}
    </Stack>
  );
}
