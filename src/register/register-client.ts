import type { Catalog } from '@/domain/catalog/catalog';
import type { PaymentPart } from '@/domain/payment/payment';
import type { Receipt } from '@/domain/order/receipt';
import type { ResumePoint, Snapshot } from '@/domain/snapshot';
import type { UnbookedReport } from '@/domain/payment/unbooked-payment';
import type { VoucherCheck } from '@/domain/payment/voucher';
import type { WriteRequest, WriteResponse } from '@/domain/write';
import type { RegisterError, RegisterResult } from './errors';
import type { RegisterEvent } from './events';

export const PROTOCOL_VERSION = 2;

/** The time limit of one call, including its retries and its response body. */
export const REQUEST_TIMEOUT_MS = 8000;

type RegisterStatus = { registerId: string; registerName: string; protocolVersion: number };

export type PairingRequest = {
  /** In canonical form. */
  code: string;
  /** Identifies the device across pairings. */
  installationId: string;
  deviceLabel: string;
  idempotencyKey: string;
};

/** `deviceKey` is 32 bytes as base64url. */
export type DeviceCredentials = { deviceId: string; deviceToken: string; deviceKey: string };

export type PairingResponse = DeviceCredentials & {
  deviceLabel: string;
  registerId: string;
  registerName: string;
};

export type LockReference = { receiptId: string; lockId: string };

type VoucherCheckRequest = { receiptId: string; code: string; parts: PaymentPart[] };

export type SyncOptions = {
  /** If set, the snapshot may be a delta whose `baseSequenceNumber` is that of `resumePoint`. */
  resumePoint?: ResumePoint;
  /** Called whenever bytes of a 200 response arrive, before they are authenticated. */
  onProgress?: () => void;
};

type AsyncResult<Value> = Promise<RegisterResult<Value>>;

/**
 * The app's only access to a register. No method rejects. Each except `streamEvents` settles within
 * REQUEST_TIMEOUT_MS. Aborting `signal` settles a call at once with the error `unreachable`.
 */
export type RegisterClient = {
  /** The only unencrypted call, so anyone on the network can forge its result. */
  getStatus(signal?: AbortSignal): AsyncResult<RegisterStatus>;
  /** `request.code` yields the key of this call, and is never sent. */
  pairDevice(request: PairingRequest, signal?: AbortSignal): AsyncResult<PairingResponse>;
  renameDevice(deviceLabel: string): AsyncResult<null>;
  unpairDevice(): AsyncResult<null>;
  getCatalog(): AsyncResult<Catalog>;
  /** The value is null if the snapshot identified by `etag` is still current. */
  getSnapshot(
    etag: string | null,
    signal?: AbortSignal,
    options?: SyncOptions,
  ): AsyncResult<{ snapshot: Snapshot; etag: string | null } | null>;
  /** Calls `onEvent` in order until the stream ends, then resolves with the cause. Never retries. */
  streamEvents(
    onEvent: (event: RegisterEvent) => void,
    signal: AbortSignal,
    options?: SyncOptions,
  ): Promise<RegisterError>;
  /** Retries transport failures under the same idempotency key. */
  sendWrite(request: WriteRequest, signal?: AbortSignal): AsyncResult<WriteResponse>;
  /**
   * Returns the stored result of `request` without applying it. A request that never arrived yields
   * the refusal `operation_aborted`; one from an earlier epoch yields `epoch_changed`. Any other
   * conflict or refusal is the stored result of the write, never a rejection of this call itself.
   */
  resolveWrite(request: WriteRequest, signal?: AbortSignal): AsyncResult<WriteResponse>;
  /** If `epoch` is not the register's, this call and the next two yield `epoch_changed`. */
  lockReceipt(lock: LockReference, baseVersion: number, epoch?: string): AsyncResult<Receipt[]>;
  unlockReceipt(lock: LockReference, epoch?: string): AsyncResult<Receipt[]>;
  reportUnbookedPayment(
    receiptId: string,
    report: UnbookedReport,
    epoch?: string,
  ): AsyncResult<Receipt[]>;
  checkVoucher(request: VoucherCheckRequest): AsyncResult<VoucherCheck>;
};
