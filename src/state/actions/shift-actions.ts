import type { StoreContext } from '@/state/store-context';

/** These work offline. A change returns false, and has no effect, if it cannot be persisted. */
export function createShiftActions({ store, services, shiftRepository }: StoreContext) {
  const getTimestamp = () => new Date(services.clock.getTimeMs()).toISOString();

  return {
    loadPastShifts: shiftRepository.loadPastShifts,
    countOtherShifts: shiftRepository.countOtherShifts,

    setOpeningFloat(openingFloatCents: number): boolean {
      const { shift } = store.getState();
      const startedAt = shift.startedAt ?? getTimestamp();
      return shiftRepository.commitShift({ ...shift, startedAt, openingFloatCents });
    },

    /** A second call with the same `shiftNumber`, as from a double tap, leaves the next shift open. */
    endShift(shiftNumber: number): boolean {
      const { shift, pairing } = store.getState();
      if (shiftNumber !== shift.shiftNumber) return true;
      const deviceLabel = pairing.connection?.deviceLabel ?? '';
      const closure = { endedAt: getTimestamp(), deviceLabel };
      return shiftRepository.commitShift({ ...shift, closure });
    },
  };
}
