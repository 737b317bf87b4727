import { personName } from '@relief/domain/messages/person-name';
import type { HelpRequest } from '@relief/domain/requests/request';
import { isHeld } from '@relief/domain/requests/vocabulary';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Hand from 'lucide-react-native/icons/hand';
import HandHeart from 'lucide-react-native/icons/hand-heart';
import LogIn from 'lucide-react-native/icons/log-in';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Signpost from 'lucide-react-native/icons/signpost';
import Undo from 'lucide-react-native/icons/undo-2';
import UserPlus from 'lucide-react-native/icons/user-plus';
import X from 'lucide-react-native/icons/x';

import { useT } from '../../../i18n/useT';
import { Button, ButtonRow } from '../../../ui/Button';
import type { Glyph } from '../../../ui/Icon';
import { ListRow } from '../../../ui/ListRow';
import { Notice } from '../../../ui/Notice';
import { Section, Stack } from '../../../ui/Stack';
import type { ActionPlan, ScreenAction } from './planActions';
import type { RequestActions } from './useRequestActions';

const ICONS: Record<ScreenAction, Glyph> = {
  claim: Hand,
  en_route: Navigation,
  fulfil: Check,
  check_in: Clock,
  release: Undo,
  cancel: X,
  edit: Pencil,
  confirm: Clock,
  repost: RotateCcw,
  assign: UserPlus,
  offer_help: HandHeart,
  message: MessageSquare,
  directions: Signpost,
  sign_in: LogIn,
};

interface ActionsProps {
  plan: ActionPlan;
  actions: RequestActions;
}

export function ActionButtons({ request, plan, actions }: ActionsProps & { request: HelpRequest }) {
  const t = useT();
  const { beside } = plan;
  // Stays, busy, for long enough to take the second half of a double tap.
  const main = actions.running === 'claim' && plan.main === 'en_route' ? 'claim' : plan.main;
  const partner = request.standing.owner && isHeld(request.state) ? request.responder : null;
  const behaviour = (action: ScreenAction) => ({
    label:
      action === 'message' && partner
        ? t('requests.messageName', { name: personName(partner, t) })
        : t(`requests.action.${action}`),
    busy: actions.running === action,
    onPress: () => actions.run(action),
  });
  return (
    <>
      {actions.problem ? <Notice tone="danger" message={actions.problem} /> : null}
      {main && <Button icon={ICONS[main]} {...behaviour(main)} />}
      {beside.length > 0 && (
        <ButtonRow>
          {beside.map((action) => (
            <Button key={action} grow variant="secondary" {...behaviour(action)} />
          ))}
        </ButtonRow>
      )}
    </>
  );
}

export function MoreActions({ plan, actions }: ActionsProps) {
  const t = useT();
  if (plan.more.length === 0) return null;
  return (
    <Section title={t('requests.moreActions')}>
      <Stack gap="none">
        {plan.more.map((action) => (
          <ListRow
            key={action}
            flush
            icon={ICONS[action]}
            title={t(`requests.action.${action}`)}
            onPress={() => actions.run(action)}
          />
        ))}
      </Stack>
    </Section>
  );
}
