import type { OutboxItem } from '@relief/client/outbox/item';
import type { Translate } from '@relief/domain/messages/translator';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Pencil from 'lucide-react-native/icons/pencil';

import type { Glyph } from '../../ui/Icon';
import { CATEGORY_ICONS, PRESET_ICONS } from '../../ui/meanings';
import { URGENCY_COLORS } from '../../ui/palette';
import { requestTitle } from '../../ui/RequestRow';

interface Description {
  title: string;
  icon: Glyph;
  fill?: string;
  /** What the user wrote. */
  text?: string | null;
}

export function describeItem({ kind, input }: OutboxItem, t: Translate): Description {
  switch (kind) {
    case 'request': {
      const { category, urgency, description } = input.body;
      const title = requestTitle(input.body, t);
      return {
        title,
        icon: CATEGORY_ICONS[category],
        fill: URGENCY_COLORS[urgency],
        text: description,
      };
    }
    case 'status': {
      const { preset, note } = input.body;
      return { title: t(`preset.${preset}`), icon: PRESET_ICONS[preset], text: note };
    }
    case 'message':
      return { title: t('outbox.kind.message'), icon: MessageSquare, text: input.body.body };
    case 'edit':
      return { title: t('outbox.kind.edit'), icon: Pencil, text: input.body.description };
    default:
      return { title: t(`outbox.kind.${kind}`), icon: ListChecks };
  }
}
