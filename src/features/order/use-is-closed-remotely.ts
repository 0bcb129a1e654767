import { useState } from 'react';
import type { Order } from '@/domain/order/order';

/** True if `order` is inactive, and no write of this device can be the cause. */
export function useIsClosedRemotely(order: Order | null): boolean {
  // Whether the order had no pending operation when it was last seen active.
  const [wasIdle, setWasIdle] = useState(false);
  if (!order?.isActive) return wasIdle || order?.hasConflict === true;
  const isIdle = order.operation === undefined;
  if (isIdle !== wasIdle) setWasIdle(isIdle);
  return false;
}
