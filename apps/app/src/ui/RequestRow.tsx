import type { Translate } from '@relief/domain/messages/translator';
import type { Category, Urgency } from '@relief/domain/requests/vocabulary';

import { useT } from '../i18n/useT';
import { Badge } from './Badge';
import { IconTile } from './Icon';
import { joinFacts } from './joinFacts';
import { ListRow, type ListRowProps } from './ListRow';
import { CATEGORY_ICONS } from './meanings';
import { URGENCY_COLORS } from './palette';

/** What a request and its map marker have in common. A marker's type leaves these optional. */
interface RequestSummary {
  category?: Category;
  urgency?: Urgency;
  headcount?: number;
}

/** "Water · 4 people" */
export function requestTitle(
  { category = 'other', headcount }: RequestSummary,
  t: Translate,
): string {
  return joinFacts(
    t(`category.${category}`),
    headcount !== undefined && t('people', { count: headcount }),
  );
}

export function UrgencyBadge({ urgency }: { urgency: Urgency }) {
  const t = useT();
  return <Badge label={t(`urgency.${urgency}`)} fill={URGENCY_COLORS[urgency]} />;
}

interface RequestRowProps extends Omit<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  request: RequestSummary;
  /** Follows the urgency on the second line: an age, an area, a state. */
  note?: string | string[];
}

/** A request in any list. */
export function RequestRow({ request, note, ...row }: RequestRowProps) {
  const t = useT();
  const { category = 'other', urgency = 'low' } = request;
  return (
    <ListRow
      {...row}
      leading={<IconTile icon={CATEGORY_ICONS[category]} fill={URGENCY_COLORS[urgency]} />}
      title={requestTitle(request, t)}
      subtitle={joinFacts(t(`urgency.${urgency}`), ...[note].flat())}
    />
  );
}
