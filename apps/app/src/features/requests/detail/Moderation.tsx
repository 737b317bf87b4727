import type { HelpRequest } from '@relief/domain/requests/request';

import { Stack } from '../../../ui/Stack';
import { HidePostButton, ReportLink, VerifyButton } from '../../moderation';

/** The last and quietest part of a request. */
export function Moderation({ request }: { request: HelpRequest }) {
  const { id, standing, author, responder, responderId, hidden } = request;
  if (!standing.signedIn) return null;
  const post = { type: 'request', id } as const;
  const holder = responder && responderId && !responder.former && { ...responder, id: responderId };
  return (
    <Stack gap="xs">
      {holder && <VerifyButton responder={holder} />}
      {!standing.owner && <ReportLink subject={post} person={author} />}
      {standing.owner && holder && (
        <ReportLink subject={{ type: 'responder', id: holder.id }} person={holder} />
      )}
      <HidePostButton quiet post={post} hidden={hidden} />
    </Stack>
  );
}
