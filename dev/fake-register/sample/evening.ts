import { copyLine } from '@/domain/order/line';
import {
  calculateTotalCents,
  type KitchenStatus,
  type Receipt,
  type ReceiptLine,
} from '@/domain/order/receipt';
import type { SampleDeviceData } from '@/register/demo-client';
import { lockReceipt } from '@dev/fake-register/payment/locks';
import { createEmptyReceipt, saveReceipt } from '@dev/fake-register/receipts/receipts';
import { getTimestamp, type Device, type RegisterState } from '@dev/fake-register/register-state';
import { createLine, getDefaultChoices } from '@dev/fake-register/service/additions';

const BEN = { deviceId: 'demo-ben', deviceLabel: 'Ben' };
const CARLA = { deviceId: 'demo-carla', deviceLabel: 'Carla' };

/** `ageMinutes` is the time since the order, and since `status` for lines with a course. */
type Round = { ageMinutes: number; qtyByProductId: Record<string, number>; status?: KitchenStatus };

function createRound(
  ageMinutes: number,
  qtyByProductId: Round['qtyByProductId'],
  status?: KitchenStatus,
): Round {
  return { ageMinutes, qtyByProductId, status };
}

function createRoundLines(
  state: RegisterState,
  { ageMinutes, qtyByProductId, status = 'served' }: Round,
): ReceiptLine[] {
  const orderedAt = getTimestamp(state, -ageMinutes * 60_000);
  return Object.entries(qtyByProductId).map(([productId, qty]) => {
    const addition = {
      ...getDefaultChoices(state, productId),
      id: state.createId(),
      productId,
      qty,
      note: '',
    };
    const line = createLine(state, addition, orderedAt);
    return line.kitchenStatus ? { ...line, kitchenStatus: status } : line;
  });
}

function addReceipt(
  state: RegisterState,
  tableId: string,
  assignedDevice: Device,
  rounds: Round[],
  fields: Partial<Receipt> = {},
): Receipt {
  const lines = rounds.flatMap((round) => createRoundLines(state, round));
  const receipt = createEmptyReceipt(state, { id: state.createId(), tableId, createdBy: 'device' });
  return saveReceipt(state, {
    ...receipt,
    lines,
    totalCents: calculateTotalCents(lines),
    version: 1,
    createdAt: lines[0]?.orderedAt ?? receipt.createdAt,
    updatedAt: lines.at(-1)?.orderedAt ?? receipt.updatedAt,
    assignedDevice,
    ...fields,
  });
}

/** Adds one receipt for each kind of tile and task. `device` is the demo's own. */
export function addSampleEvening(state: RegisterState, device: Device): SampleDeviceData {
  const unprintedReceipt = addReceipt(state, 't-1', device, [
    createRound(4, { 'wheat-beer': 2, 'beef-broth': 2 }, 'fired'),
  ]);
  addReceipt(state, 't-3', device, [
    createRound(38, { lager: 3, riesling: 2 }),
    createRound(1, { schnitzel: 2, steak: 1 }, 'ready'),
  ]);
  addReceipt(
    state,
    't-8',
    device,
    [createRound(64, { lager: 3 }), createRound(35, { schnitzel: 2, 'mixed-salad': 1 })],
    { name: 'Huber', billPrintedAt: getTimestamp(state, -3 * 60_000) },
  );
  addReceipt(state, 't-8', device, [createRound(20, { kaesespaetzle: 1, lager: 1 })]);
  addReceipt(state, 't-11', BEN, [createRound(51, { kaesespaetzle: 1, lager: 1 })], {
    unbookedPayments: [{ ...BEN, amountCents: 1000 }],
  });
  addReceipt(state, 't-9', device, [
    createRound(31, { 'aperol-spritz': 2, veltliner: 2, pretzel: 1 }),
  ]);
  addReceipt(state, 't-12', device, [
    createRound(21, { lager: 3, veltliner: 1 }),
    createRound(14, { 'beef-broth': 2, 'goat-cheese-salad': 1 }),
    createRound(14, { steak: 1, schnitzel: 2, kaesespaetzle: 1 }, 'held'),
  ]);
  addReceipt(state, 't-22', device, [
    createRound(17, { radler: 4 }),
    createRound(0, { goulash: 3, trout: 1 }, 'fired'),
  ]);
  addReceipt(state, 't-5', BEN, [createRound(0, { lager: 2 })]);
  addReceipt(state, 't-10', BEN, [createRound(9, { cola: 2, obatzda: 1 })]);
  addReceipt(state, 't-15', CARLA, [
    createRound(25, { 'pinot-noir': 2 }),
    createRound(6, { duck: 4, risotto: 2 }, 'held'),
  ]);
  const lockedReceipt = addReceipt(state, 't-4', BEN, [
    createRound(42, { 'dark-beer': 2, 'roast-pork': 1 }),
  ]);
  lockReceipt(
    state,
    BEN,
    { receiptId: lockedReceipt.id, lockId: state.createId() },
    lockedReceipt.version,
  );

  const unsentLines = createRoundLines(state, createRound(0, { lager: 3 }));
  return {
    unprintedReceipt,
    unsentOrder: { tableId: 't-6', lines: unsentLines.map((line) => copyLine(line, line.id)) },
  };
}
