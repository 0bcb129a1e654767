import type { Catalog, Product, Table } from '@/domain/catalog/catalog';
import type { Payment } from '@/domain/payment/payment';
import type { Receipt } from '@/domain/order/receipt';
import type { StockCounts } from '@/domain/snapshot';
import type { UiRelease } from '@/domain/ui-release';
import type { VoucherKind } from '@/domain/payment/voucher';
import type { PrintPayload, WriteResponse } from '@/domain/write';
import type { Clock } from '@/platform/clock';
import type { RegisterResult } from '@/register/errors';
import type { RegisterEvent } from '@/register/events';
import type { DeviceCredentials, PairingResponse } from '@/register/register-client';

export type RegisterOptions = {
  clock: Clock;
  /** Ids, tokens, epochs and voucher codes derive from it. */
  createId: () => string;
  catalog: Catalog;
  stockCounts?: StockCounts;
  registerId?: string;
  registerName?: string;
  receiptNumberPrefix?: string;
};

export type Device = { deviceId: string; deviceLabel: string };
export type Voucher = {
  code: string;
  kind: VoucherKind;
  balanceCents: number;
  taxRatePct?: number;
};
export type PrintJob = {
  kind: 'order' | 'receipt' | 'table_change' | PrintPayload['kind'];
  receiptId: string;
  text: string;
};
export type Switches = {
  isPluginEnabled: boolean;
  hasPaper: boolean;
  allowsReductions: boolean;
  /** If false, the register ignores each resume point. */
  canResume: boolean;
};

export type EventStream = {
  deviceId: string;
  sendEvent(event: RegisterEvent): void;
  closeStream(): void;
};

/** `fingerprint` identifies the request. It is null for a key that was aborted before its request. */
export type StoredResult<Value> = { fingerprint: string | null; result: RegisterResult<Value> };

/** What a reset discards. */
type EpochState = {
  epoch: string;
  sequenceNumber: number;
  /** Immutable values: a change replaces the entry. */
  receiptsById: Map<string, Receipt>;
  activeReceiptsById: Map<string, Receipt>;
  lockIdsByReceiptId: Map<string, string>;
  releasedLockKeys: Set<string>;
  unbookedRevisionsByKey: Map<string, number>;
  writeResultsByKey: Map<string, StoredResult<WriteResponse>>;
};

export type RegisterState = Required<RegisterOptions> &
  EpochState & {
    productsById: Map<string, Product>;
    /** Includes deleted tables: guests may still sit there, with a receipt or an unsent order. */
    tablesById: Map<string, Table>;
    devicesByToken: Map<string, Device>;
    /** Includes revoked devices, which get their id back when they pair again. */
    devicesByInstallationId: Map<string, Device>;
    issuedCredentials: DeviceCredentials[];
    recordedRequestIds: Set<string>;
    pairingCodes: Map<string, { createdAtMs: number; isUsed: boolean }>;
    pairingResultsByKey: Map<string, StoredResult<PairingResponse>>;
    vouchersByKey: Map<string, Voucher>;
    payments: Payment[];
    printJobs: PrintJob[];
    switches: Switches;
    uiRelease: UiRelease | null;
    streams: Set<EventStream>;
    publishedEventCount: number;
    lastOrderedAtMs: number;
  };

export function createEpochState(epoch: string): EpochState {
  return {
    epoch,
    sequenceNumber: 0,
    receiptsById: new Map(),
    activeReceiptsById: new Map(),
    lockIdsByReceiptId: new Map(),
    releasedLockKeys: new Set(),
    unbookedRevisionsByKey: new Map(),
    writeResultsByKey: new Map(),
  };
}

export function createRegisterState(options: RegisterOptions): RegisterState {
  return {
    ...options,
    ...createEpochState(options.createId()),
    stockCounts: options.stockCounts ?? {},
    registerId: options.registerId ?? 'simulated-register',
    registerName: options.registerName ?? 'Gasthaus zur Linde',
    receiptNumberPrefix: options.receiptNumberPrefix ?? 'R-',
    productsById: new Map(options.catalog.products.map((product) => [product.id, product])),
    tablesById: new Map(options.catalog.tables.map((table) => [table.id, table])),
    devicesByToken: new Map(),
    devicesByInstallationId: new Map(),
    issuedCredentials: [],
    recordedRequestIds: new Set(),
    pairingCodes: new Map(),
    pairingResultsByKey: new Map(),
    vouchersByKey: new Map(),
    payments: [],
    printJobs: [],
    switches: { isPluginEnabled: true, hasPaper: true, allowsReductions: true, canResume: true },
    uiRelease: null,
    streams: new Set(),
    publishedEventCount: 0,
    lastOrderedAtMs: -1,
  };
}

/** Returns the register's time plus offsetMs as an ISO string. */
export function getTimestamp(state: RegisterState, offsetMs = 0): string {
  return new Date(state.clock.getTimeMs() + offsetMs).toISOString();
}
