import { makeLinkRoute } from '@relief/domain/family/routes';

import { useRouteAction } from '../../data/useRouteAction';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { shareLink } from '../../platform/share';
import { showToast } from '../../platform/toast';

export function statusLink(server: string, secret: string): string {
  return `${server}/family/status#${secret}`;
}

/** Makes the link to the user's latest status, unless there is one, and offers it for sending. */
export function useShareStatus() {
  const t = useT();
  const { server } = useSession();
  const { open } = useNavigator();
  const { run, isRunning, failure } = useRouteAction(makeLinkRoute);

  async function share(): Promise<boolean> {
    const made = await run();
    if (!made.ok) return false;
    const outcome = await shareLink(statusLink(server, made.value.secret));
    if (outcome === 'copied') showToast(t('family.copied'));
    // That screen shows the link, to be copied by hand.
    if (outcome === 'unavailable') open('Family', { tab: 'share' });
    return true;
  }
  return { share, isRunning, failure };
}
