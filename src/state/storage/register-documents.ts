import { uniq } from 'es-toolkit/array/uniq';
import type { Connection } from '@/domain/pairing/connection';
import type { BaseContext } from '@/state/base-context';
import { defineLocalChangesDocument, type LocalChanges } from './documents/local-changes';
import { defineHistoryDocument } from './documents/order-history';
import { isQuarantineKey } from './quarantine';
import { attemptRead, attemptWrite, type SaveError } from './storage-result';
import {
  createStoredDocument,
  type DocumentDefinition,
  type StoredDocument,
} from './stored-document';

/** Matches each key of a register's document, in any format version. Group 1 is the registerId. */
const REGISTER_KEY_PATTERN = /^(?:local-changes|work|history|shift-\d+)\.(.+)$/;

/** Validates as a stored document does, and persists nothing. */
function createDemoDocument<Data>({ schema, emptyData }: DocumentDefinition<Data>) {
  return {
    loadData: () => ({ ok: true, value: emptyData }),
    saveData(data) {
      const { error } = schema.safeParse(data);
      return error ? { type: 'invalid_data', cause: error } : null;
    },
  } satisfies StoredDocument<Data>;
}

export function openDocument<Data>(
  context: BaseContext,
  { demo }: Connection,
  definition: DocumentDefinition<Data>,
): StoredDocument<Data> {
  return demo ? createDemoDocument(definition) : createStoredDocument(context, definition);
}

export function openRegisterDocuments(context: BaseContext, connection: Connection) {
  const { registerId } = connection;
  return {
    registerId,
    localChanges: openDocument(context, connection, defineLocalChangesDocument(registerId)),
    history: openDocument(context, connection, defineHistoryDocument(registerId)),
  };
}

/** Returns the readable local changes of each register except `currentRegisterId`. */
export function loadOtherRegistersChanges(
  context: BaseContext,
  currentRegisterId: string | undefined,
): LocalChanges[] {
  const keys = attemptRead(() => context.services.storage.listKeys());
  const registerIds = (keys.ok ? keys.value : [])
    .filter((key) => !isQuarantineKey(key))
    .flatMap((key) => REGISTER_KEY_PATTERN.exec(key)?.[1] ?? [])
    .filter((registerId) => registerId !== currentRegisterId);
  return uniq(registerIds).flatMap((registerId) => {
    const result = createStoredDocument(context, defineLocalChangesDocument(registerId)).loadData();
    return result.ok ? [result.value] : [];
  });
}

export function deleteRegisterDocuments({ services: { storage } }: BaseContext): SaveError | null {
  return attemptWrite(() => {
    for (const key of storage.listKeys()) {
      if (REGISTER_KEY_PATTERN.test(key) || isQuarantineKey(key)) storage.removeItem(key);
    }
  });
}
