import { differenceBy } from 'es-toolkit/array/differenceBy';
import { range } from 'es-toolkit/math/range';
import { z } from 'zod';
import { timestampSchema } from '@/domain/primitives';
import { journalEntrySchema, type JournalEntry } from './journal-entry';

export const MAX_PAST_SHIFT_COUNT = 14;

export const shiftSchema = z.object({
  /** The time of the first payment or change of `openingFloatCents`. */
  startedAt: timestampSchema.nullable().default(null),
  openingFloatCents: z.int().nonnegative().default(0),
  /** In the order of their confirmation. */
  entries: z.array(journalEntrySchema).default([]),
  /** Null while the shift is open. */
  closure: z.object({ endedAt: timestampSchema, deviceLabel: z.string() }).nullable().default(null),
});

export type ShiftData = z.infer<typeof shiftSchema>;

/** `shiftNumber` counts the shifts of this device at one register, from 1. */
export type Shift = ShiftData & { shiftNumber: number };

export const FIRST_SHIFT: Shift = { ...shiftSchema.parse({}), shiftNumber: 1 };

/** Skips each entry whose id is in `shift` already. */
export function addEntries(shift: Shift, entries: readonly JournalEntry[]): Shift {
  const newEntries = differenceBy(entries, shift.entries, ({ id }) => id);
  const [firstEntry] = newEntries;
  if (!firstEntry) return shift;
  return {
    ...shift,
    startedAt: shift.startedAt ?? firstEntry.paidAt,
    entries: [...shift.entries, ...newEntries],
  };
}

/** The opening float stays in the wallet. */
export function createNextShift({ shiftNumber, openingFloatCents }: Shift): Shift {
  return { ...FIRST_SHIFT, shiftNumber: shiftNumber + 1, openingFloatCents };
}

/** Returns the numbers of the shifts that stay readable beside the open one, newest first. */
export function listPastShiftNumbers(openShiftNumber: number): number[] {
  return range(1, openShiftNumber).slice(-MAX_PAST_SHIFT_COUNT).reverse();
}
