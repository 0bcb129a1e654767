import type { StoreContext } from '@/state/store-context';
import { getTimestamp } from '@/state/time';

/** These work offline. A change returns false, and has no effect, if it cannot be persisted. */
export function createShiftActions({ store, services, shiftRepository }: StoreContext) {
  return {
    loadPastShifts: shiftRepository.loadPastShifts,
    countOtherShifts: shiftRepository.countOtherShifts,

    setOpeningFloat(openingFloatCents: number): boolean {
      const { shift } = store.getState();
      const startedAt = shift.startedAt ?? getTimestamp(services.clock);
      return shiftRepository.commitShift({ ...shift, startedAt, openingFloatCents });
    },

    /** A second call with the same `shiftNumber`, as from a double tap, leaves the next shift open. */
    endShift(shiftNumber: number): boolean {
      const { shift, pairing } = store.getState();
      if (shiftNumber !== shift.shiftNumber) return true;
      const deviceLabel = pairing.connection?.deviceLabel ?? '';
      const closure = { endedAt: getTimestamp(services.clock), deviceLabel };
      return shiftRepository.commitShift({ ...shift, closure });
    },
  };
}
