import Send from 'lucide-react-native/icons/send';
import { useEffect, useState } from 'react';

import { useConnection } from '../../data/useConnection';
import { useOutbox } from '../../data/useOutbox';
import { useSession } from '../../data/useSession';
import { useT } from '../../i18n/useT';
import { useNavigator } from '../../navigation/useNavigator';
import { Notice } from '../../ui/Notice';

/** A post on a good link is gone sooner than this, and should not make the screen jump. */
const SLOW_SEND_MS = 2000;

/** Says, on every screen, that the server is out of reach or that something is not sent. */
export function OfflineBanner() {
  const t = useT();
  const navigator = useNavigator();
  const { online } = useConnection();
  const { user } = useSession();
  const { items, waitingCount: count } = useOutbox();
  const isSlow = useHasLasted(count > 0, SLOW_SEND_MS);
  const stuck = items.filter(({ state }) => state !== 'waiting').length;
  const action = { label: t('outbox.view'), onPress: () => navigator.open('Outbox') };

  if (!online && count > 0) {
    const message = t('outbox.offlineWaiting', { count });
    return <Notice banner tone="offline" message={message} action={action} />;
  }
  if (!user && count > 0) {
    const message = t('outbox.signInToSend', { count });
    return <Notice banner tone="warning" message={message} action={action} />;
  }
  if (stuck > 0) {
    const message = t('outbox.needsYou', { count: stuck });
    return <Notice banner tone="danger" message={message} action={action} />;
  }
  if (isSlow) {
    const message = t('outbox.sending', { count });
    return <Notice banner tone="info" icon={Send} message={message} action={action} />;
  }
  return online ? null : <Notice banner tone="offline" message={t('outbox.offline')} />;
}

function useHasLasted(isTrue: boolean, duration: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!isTrue) return undefined;
    const timer = setTimeout(() => setHasLasted(true), duration);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isTrue, duration]);
  return isTrue && hasLasted;
}
