import { createContext, useEffect, useState } from 'react';
import { useServices } from '@/components/providers/app-context';
import { useStableCallback } from '@/ui/use-stable-callback';
import { updatePinnedItems, type TaskItem } from './task-items';

const PIN_DURATION_MS = 2000;

/** The `pinItems` of the list. A row calls it before its action. */
export const PinItemsContext = createContext(() => {});

/**
 * For PIN_DURATION_MS after the latest call of `pinItems`, no row of `items` enters, leaves or
 * moves. A repeated press therefore cannot reach the action of the next row.
 */
export function usePinnedItems(currentItems: TaskItem[]) {
  const { clock } = useServices();
  const [pinnedItems, setPinnedItems] = useState<TaskItem[] | null>(null);
  const items = pinnedItems ? updatePinnedItems(pinnedItems, currentItems) : currentItems;
  // A new context value would render every row on each event.
  const pinItems = useStableCallback(() => setPinnedItems(items));

  useEffect(() => {
    if (pinnedItems) return clock.startTimer(PIN_DURATION_MS, () => setPinnedItems(null));
  }, [clock, pinnedItems]);

  return { items, pinItems };
}
