import { useCallback, useEffect, useRef } from 'react';
import type { View } from 'react-native';

import { useKeys } from '../platform/useKeys';
import { useIsWide } from './useIsWide';

interface RowKeys<Item> {
  items: readonly Item[];
  isCurrent: (item: Item) => boolean;
  onMove: (item: Item) => void;
  /** Shift with an arrow. It is given the row that was left, if any, and the row that was reached. */
  onExtend?: (items: Item[]) => void;
}

/** Moves through a list with the arrow keys. Returns what makes each row's `ref`. */
export function useRowKeys<Item>({ items, isCurrent, onMove, onExtend }: RowKeys<Item>) {
  const rows = useRef<(View | null)[]>([]);
  const current = items.findIndex(isCurrent);
  // When the current row leaves the list, work goes on from where it was.
  const place = useRef(0);
  useEffect(() => {
    if (current >= 0) place.current = current;
  }, [current]);

  function moveTo(wanted: number): Item | undefined {
    const index = Math.max(0, Math.min(items.length - 1, wanted));
    const item = items[index];
    rows.current[index]?.focus();
    if (item) onMove(item);
    return item;
  }
  const step = (by: number) => moveTo(current < 0 ? place.current + Math.min(by, 0) : current + by);
  const extend = (by: number) =>
    onExtend?.([items[current], step(by)].filter((item) => item !== undefined));

  const keys = {
    ArrowDown: () => step(1),
    ArrowUp: () => step(-1),
    'Shift+ArrowDown': () => extend(1),
    'Shift+ArrowUp': () => extend(-1),
  };
  // On a narrow screen a row opens a screen of its own, so there the arrows just scroll.
  useKeys(useIsWide() ? keys : {});
  return useCallback((index: number) => (row: View | null) => void (rows.current[index] = row), []);
}
