import type { Connection } from '@/domain/pairing/connection';
import {
  addEntries,
  createNextShift,
  FIRST_SHIFT,
  listPastShiftNumbers,
  MAX_PAST_SHIFT_COUNT,
  type Shift,
  type ShiftData,
} from '@/domain/shift/shift';
import type { BaseContext } from '@/state/base-context';
import { defineShiftDocument, parseShiftKey } from './documents/shift';
import type { LocalChangesRepository } from './local-changes-repository';
import { isQuarantineKey } from './quarantine';
import { openDocument } from './register-documents';
import { attemptRead, attemptWrite, type LoadError, type LoadResult } from './storage-result';
import type { StoredDocument } from './stored-document';

export type ShiftRepository = ReturnType<typeof createShiftRepository>;

/**
 * Keeps `state.shift` and `state.pastShifts` equal to their stored documents. A payment is durable
 * in `localChanges.journalOutbox` first, and leaves it only once its shift is saved.
 */
export function createShiftRepository(
  context: BaseContext,
  localChangesRepository: LocalChangesRepository,
) {
  const { store, services } = context;
  /** Null until loadShift has succeeded. */
  let loadedConnection: Connection | null = null;
  /** The document of the open shift, from its first save on. */
  let writableDocument: StoredDocument<ShiftData> | null = null;

  function listShiftKeys() {
    return services.storage
      .listKeys()
      .filter((key) => !isQuarantineKey(key))
      .flatMap((key) => parseShiftKey(key) ?? []);
  }

  function listRegisterKeys({ registerId }: Connection) {
    return listShiftKeys().filter((shiftKey) => shiftKey.registerId === registerId);
  }

  function openShiftDocument(connection: Connection, shiftNumber: number) {
    const definition = defineShiftDocument(connection.registerId, shiftNumber);
    return openDocument(context, connection, definition);
  }

  function readShift(connection: Connection, shiftNumber: number): LoadResult<Shift> {
    const result = openShiftDocument(connection, shiftNumber).loadData();
    return result.ok ? { ok: true, value: { ...result.value, shiftNumber } } : result;
  }

  /** The read keeps a document that is unreadable or has a newer version from being overwritten. */
  function saveShift(shift: Shift): boolean {
    if (loadedConnection && !writableDocument) {
      const shiftDocument = openShiftDocument(loadedConnection, shift.shiftNumber);
      if (shiftDocument.loadData().ok) writableDocument = shiftDocument;
    }
    return writableDocument?.saveData(shift) === null;
  }

  /** After a failure, the next call deletes the remaining documents. */
  function deleteExpiredShifts(connection: Connection, openShiftNumber: number) {
    attemptWrite(() => {
      for (const { key, shiftNumber } of listRegisterKeys(connection)) {
        if (shiftNumber < openShiftNumber - MAX_PAST_SHIFT_COUNT) services.storage.removeItem(key);
      }
    });
  }

  /** Moves `journalOutbox` into the open shift. After a failure or a kill, call it again. */
  function flushOutbox() {
    const state = store.getState();
    const { journalOutbox } = state.localChanges;
    if (!loadedConnection || journalOutbox.length === 0) return;
    const shift = addEntries(state.shift, journalOutbox);
    if (shift !== state.shift) store.setState({ shift });
    if (!saveShift(shift)) return;
    localChangesRepository.updateChanges((localChanges) => {
      localChanges.journalOutbox = [];
    });
  }

  function unloadShifts() {
    loadedConnection = null;
    writableDocument = null;
    store.setState({ shift: FIRST_SHIFT, pastShifts: {} });
  }

  return {
    flushOutbox,
    unloadShifts,

    /** Loads the open shift of `connection.registerId`. Call it once `localChanges` are loaded. */
    loadShift(connection: Connection): LoadError | null {
      if (loadedConnection?.registerId === connection.registerId) return null;
      unloadShifts();
      const keys = attemptRead(() => listRegisterKeys(connection));
      if (!keys.ok) return keys.error;
      const shiftNumbers = keys.value.map(({ shiftNumber }) => shiftNumber);
      const latest = readShift(connection, Math.max(FIRST_SHIFT.shiftNumber, ...shiftNumbers));
      if (!latest.ok) return latest.error;
      loadedConnection = connection;
      store.setState({
        shift: latest.value.closure ? createNextShift(latest.value) : latest.value,
      });
      flushOutbox();
      return null;
    },

    /** Reads them on demand, so that they do not slow the launch. It skips an unreadable one. */
    loadPastShifts() {
      if (!loadedConnection) return;
      const pastShifts = { ...store.getState().pastShifts };
      for (const shiftNumber of listPastShiftNumbers(store.getState().shift.shiftNumber)) {
        if (pastShifts[shiftNumber]) continue;
        const result = readShift(loadedConnection, shiftNumber);
        if (result.ok) pastShifts[shiftNumber] = result.value;
      }
      store.setState({ pastShifts });
    },

    /** Replaces the open shift only if `shift` is persisted. A `closure` opens the next one. */
    commitShift(shift: Shift): boolean {
      flushOutbox();
      // A stored operation or outbox entry of a closed shift would also enter the next one.
      const isOutboxEmpty =
        localChangesRepository.flushChanges() &&
        store.getState().localChanges.journalOutbox.length === 0;
      if (!loadedConnection || !isOutboxEmpty || !saveShift(shift)) return false;
      if (!shift.closure) {
        store.setState({ shift });
        return true;
      }
      writableDocument = null;
      const nextShift = createNextShift(shift);
      const pastShifts = { ...store.getState().pastShifts, [shift.shiftNumber]: shift };
      store.setState({ shift: nextShift, pastShifts });
      deleteExpiredShifts(loadedConnection, nextShift.shiftNumber);
      return true;
    },

    /** Counts the stored shifts of every register, except the open one. */
    countOtherShifts(): number {
      const keys = attemptRead(listShiftKeys);
      return (keys.ok ? keys.value : []).filter(
        ({ registerId, shiftNumber }) =>
          registerId !== loadedConnection?.registerId ||
          shiftNumber !== store.getState().shift.shiftNumber,
      ).length;
    },
  };
}
