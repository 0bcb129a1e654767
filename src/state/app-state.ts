import type { StoreApi } from 'zustand/vanilla';
import type { Catalog } from '@/domain/catalog/catalog';
import type { PairingTarget } from '@/domain/pairing/pairing-input';
import type { NoticeEntry, SessionNotice } from '@/domain/notice';
import type { OrderHistory } from '@/domain/catalog/order-history';
import type { Receipt } from '@/domain/order/receipt';
import type { UnbookedWarning } from '@/domain/payment/unbooked-warning';
import type { PendingOp } from '@/domain/pending-op';
import { FIRST_SHIFT, type Shift } from '@/domain/shift/shift';
import type { MalformedReceipt, StockCounts } from '@/domain/snapshot';
import type { UiRelease } from '@/domain/ui-release';
import type { UpdateFailure } from '@/platform/updater';
import type { TransportErrorType } from '@/register/errors';
import { DEVICE_DOCUMENT, type DeviceData } from './storage/documents/device';
import { EMPTY_LOCAL_CHANGES, type LocalChanges } from './storage/documents/local-changes';
import type { LoadError } from './storage/storage-result';

/**
 * `connecting`: no fresh snapshot yet, so writes wait. `reconnecting`: the last valid response is
 * late, but writes are still allowed.
 */
export type SyncStatus = 'connecting' | 'live' | 'reconnecting' | 'offline';

export type SyncError = TransportErrorType | 'protocol_unsupported' | 'register_outdated';

/** `wrong_register`: the target is not the register of the unsent data, and needs a confirmation. */
export type PairingFailure =
  | SyncError
  | 'wrong_register'
  | 'foreign_qr'
  | 'host_not_allowed'
  | 'local_network_denied'
  | 'pairing_code_invalid'
  | 'pairing_code_expired'
  | 'storage_failed';

type PairingAttempt =
  | { status: 'idle' }
  | { status: 'running' }
  | { status: 'failed'; failure: PairingFailure; target: PairingTarget | null };

type UpdateState =
  | { status: 'idle' }
  | { status: 'downloading'; version: string; progress: number }
  | { status: 'waiting_for_writes'; version: string }
  | { status: 'withdrawn'; version: string }
  | { status: 'failed'; version: string; failure: UpdateFailure; cause?: unknown };

/** This device's copy of the register's receipts. */
export type Replica = {
  epoch: string | null;
  /** The sequenceNumber of the latest snapshot. */
  snapshotSequenceNumber: number;
  /** Open and paying receipts by id. */
  receipts: Record<string, Receipt>;
  /** Receipts whose latest version is unreadable. `receipts` holds no earlier version of them. */
  malformedReceipts: MalformedReceipt[];
  /** Recently closed or cancelled receipts by id, which a late response must not reopen. */
  closedReceipts: Record<string, Receipt>;
};

/** The latest write of this device to a receipt, unless the register has rejected it. */
type OwnWrite = {
  operation: PendingOp;
  /** The receipt at submission. Undefined for a new receipt, and after a restart. */
  baseReceipt: Receipt | undefined;
  /** The receipt's version in the response, or null until the register has confirmed the write. */
  confirmedVersion: number | null;
};

type RegisterState = Replica & {
  /** By receipt id. */
  ownWrites: Record<string, OwnWrite>;
  stockCounts: StockCounts;
  /** The sequenceNumber of the snapshot or event that supplied `stockCounts`. */
  stockSequenceNumber: number;
  catalog: Catalog | null;
  catalogError: SyncError | null;
  uiRelease: UiRelease | null;
  syncStatus: SyncStatus;
  syncError: SyncError | null;
  /** True after 20 s without a valid response. */
  isOutageProlonged: boolean;
  /** The device time of the last valid response. Updated only when the status leaves `live`. */
  lastResponseTimeMs: number | null;
  /** The register's time minus the device's time. */
  clockOffsetMs: number;
};

export type AppState = DeviceData &
  RegisterState & {
    pairingAttempt: PairingAttempt;
    /** Unless null, stored data is not loaded, and the app accepts no edit. */
    loadError: LoadError | null;
    localChanges: LocalChanges;
    /** By receipt id, the warning that the waiter has accepted on the open Pay, Split or Move. */
    acceptedWarnings: Record<string, UnbookedWarning>;
    history: OrderHistory;
    /** The open shift. It includes `localChanges.journalOutbox`. */
    shift: Shift;
    /** By shiftNumber. It is incomplete before `actions.loadPastShifts`. */
    pastShifts: Record<number, Shift>;
    sessionNotices: NoticeEntry<SessionNotice>[];
    update: UpdateState;
  };

export type StateStore = StoreApi<AppState>;

export const EMPTY_REPLICA: Replica = {
  epoch: null,
  snapshotSequenceNumber: -1,
  receipts: {},
  malformedReceipts: [],
  closedReceipts: {},
};

export const EMPTY_REGISTER_STATE: RegisterState = {
  ...EMPTY_REPLICA,
  ownWrites: {},
  stockCounts: {},
  stockSequenceNumber: -1,
  catalog: null,
  catalogError: null,
  uiRelease: null,
  syncStatus: 'connecting',
  syncError: null,
  isOutageProlonged: false,
  lastResponseTimeMs: null,
  clockOffsetMs: 0,
};

export const INITIAL_STATE: AppState = {
  ...EMPTY_REGISTER_STATE,
  ...DEVICE_DOCUMENT.emptyData,
  pairingAttempt: { status: 'idle' },
  loadError: null,
  localChanges: EMPTY_LOCAL_CHANGES,
  acceptedWarnings: {},
  history: {},
  shift: FIRST_SHIFT,
  pastShifts: {},
  sessionNotices: [],
  update: { status: 'idle' },
};
