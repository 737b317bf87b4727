import { hasRole } from '@relief/domain/accounts/roles';
import { setHiddenRoute } from '@relief/domain/moderation/routes';
import { MODERATORS, type Post } from '@relief/domain/moderation/subject';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';

import { useRouteAction } from '../../data/useRouteAction';
import { useSession } from '../../data/useSession';
import { DecisionButton } from './DecisionButton';

interface HidePostProps {
  post: Post;
  hidden: boolean;
  /** As a link at the foot of the post itself. */
  quiet?: boolean;
}

/** Shown to coordinators and administrators only. */
export function HidePostButton({ post, hidden, quiet }: HidePostProps) {
  const { user } = useSession();
  const { run } = useRouteAction(setHiddenRoute);
  if (!hasRole(user, ...MODERATORS)) return null;
  return (
    <DecisionButton
      // If someone else decides first, the open question must not turn into its opposite.
      key={String(hidden)}
      decision={hidden ? 'unhide' : 'hide'}
      decide={(reason) => run({ body: { ...post, hidden: !hidden, reason } })}
      {...(quiet && {
        variant: 'link',
        icon: hidden ? Eye : EyeOff,
        style: { alignSelf: 'flex-start' },
      })}
    />
  );
}
