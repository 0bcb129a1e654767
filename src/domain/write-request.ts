import type { Draft } from './order/draft/draft';
import type { PendingOp } from './pending-op';
import type { LinesPayload, WriteRequest } from './write';

function createLinesPayload({ additions, discounts = [], ...fields }: Draft): LinesPayload {
  return {
    ...fields,
    additions: additions.map(({ options, hasOpenPrice, unitCents, willBeHeld, ...lineFields }) => ({
      ...lineFields,
      optionIds: options?.map(({ id }) => id),
      unitCents: hasOpenPrice ? unitCents : undefined,
      expectedUnitCents: unitCents,
      ...(willBeHeld && { isHeld: true }),
    })),
    ...(discounts.length > 0 && {
      discounts: discounts.map(({ id, lineId, qty, discount }) => ({
        lineId,
        qty,
        discountId: discount?.id,
        newLineId: id,
      })),
    }),
  };
}

/** Converts the stored `operation` to the protocol's terms. The client omits the app's own fields. */
export function createWriteRequest(operation: PendingOp): WriteRequest {
  if (operation.kind !== 'lines') return operation;
  return { ...operation, payload: createLinesPayload(operation.payload) };
}
