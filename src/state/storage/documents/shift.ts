import { shiftSchema, type ShiftData } from '@/domain/shift/shift';
import type { DocumentDefinition } from '@/state/storage/stored-document';

const KEY_PATTERN = /^shift-(\d+)\.(.+)$/;

/** Each shift is a document, so a payment rewrites no past shift and End shift is one write. */
export function defineShiftDocument(
  registerId: string,
  shiftNumber: number,
): DocumentDefinition<ShiftData> {
  return {
    key: `shift-${shiftNumber}.${registerId}`,
    schema: shiftSchema,
    migrations: [],
    emptyData: shiftSchema.parse({}),
    recordDepth: 1,
  };
}

/** Returns null unless `key` has the format of defineShiftDocument. */
export function parseShiftKey(key: string) {
  const [, shiftNumber, registerId] = KEY_PATTERN.exec(key) ?? [];
  return registerId === undefined ? null : { key, registerId, shiftNumber: Number(shiftNumber) };
}
