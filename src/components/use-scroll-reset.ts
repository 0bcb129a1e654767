import type { FlashListRef } from '@shopify/flash-list';
import { useLayoutEffect, useRef } from 'react';

/**
 * Returns the ref for a list that scrolls to its start when `filterKey` changes. Unlike a `key` on
 * the list, this recycles the mounted rows.
 */
export function useScrollReset<Item>(filterKey: string) {
  const listRef = useRef<FlashListRef<Item>>(null);
  useLayoutEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterKey]);
  return listRef;
}
