import { MARKER_TYPES } from '@relief/domain/live/change';
import type { MapFilter } from '@relief/domain/map/filter';
import type { Translate } from '@relief/domain/messages/translator';
import { CATEGORIES, URGENCIES } from '@relief/domain/requests/vocabulary';

import type { Option } from '../../ui/choice';
import { CATEGORY_ICONS } from '../../ui/meanings';

export const LIST_FILTERS = ['type', 'category', 'urgency'] as const;
export type ListFilter = (typeof LIST_FILTERS)[number];

export const AGES_IN_HOURS = [1, 6, 24, 72, 168, 720];

export function optionsOf(name: ListFilter, t: Translate): Option<string>[] {
  switch (name) {
    case 'type':
      return MARKER_TYPES.map((value) => ({ value, label: t(`map.type.${value}`) }));
    case 'category':
      return CATEGORIES.map((value) => ({
        value,
        label: t(`category.${value}`),
        icon: CATEGORY_ICONS[value],
      }));
    case 'urgency':
      return [...URGENCIES].reverse().map((value) => ({ value, label: t(`urgency.${value}`) }));
  }
}

export function ageLabel(hours: number, t: Translate): string {
  return hours > 24
    ? t('map.filter.days', { count: hours / 24 })
    : t('map.filter.hours', { count: hours });
}

/** Whether the filter can hide something that the default shows. */
export function isFiltered(filter: MapFilter): boolean {
  return LIST_FILTERS.some((name) => filter[name]?.length) || Boolean(filter.age ?? filter.eventId);
}
