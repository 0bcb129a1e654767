import type { BaseContext } from '@/state/base-context';
import { decodeDocument, encodeDocument, type DocumentFormat } from './document-format';
import { separateInvalidRecords } from './invalid-records';
import { quarantineText } from './quarantine';
import { attemptRead, attemptWrite, type LoadResult, type SaveError } from './storage-result';

export type DocumentDefinition<Data> = DocumentFormat<Data> & {
  key: string;
  /** The key of format version 1, if it differs from `key`. */
  previousKey?: string;
  emptyData: Data;
  /** The number of keys from the root to one record: 2 for `drafts[receiptId]`. */
  recordDepth: number;
};

export type StoredDocument<Data> = {
  /** Returns the migrated data without its invalid records, which move to the quarantine. */
  loadData(): LoadResult<Data>;
  /** Returns null if `data` is valid and saved. Saves nothing until `loadData` has succeeded. */
  saveData(data: Data): SaveError | null;
};

/** `invalidText` is the part of the stored text that `data` lacks. */
type ParsedDocument<Data> = { data: Data; invalidText: string | null };

function parseDocument<Data>(
  definition: DocumentDefinition<Data>,
  text: string | null,
): ParsedDocument<Data> | 'newer_format' {
  const { schema, recordDepth, emptyData } = definition;
  if (text === null) return { data: emptyData, invalidText: null };
  try {
    const decoded = decodeDocument(definition, text);
    if (decoded.status === 'newer_format') return 'newer_format';
    const { data, invalidRecords } = separateInvalidRecords(schema, decoded.data, recordDepth);
    return { data, invalidText: invalidRecords.length > 0 ? JSON.stringify(invalidRecords) : null };
  } catch (cause) {
    return { data: emptyData, invalidText: JSON.stringify({ cause: String(cause), text }) };
  }
}

/** One versioned JSON value in `services.storage`. */
export function createStoredDocument<Data>(
  { services, showNotice }: BaseContext,
  definition: DocumentDefinition<Data>,
): StoredDocument<Data> {
  const { storage } = services;
  const { key, previousKey, schema } = definition;
  let isLoaded = false;
  let pendingQuarantineText: string | null = null;
  let obsoleteKey: string | null = null;

  function readText() {
    const previousText = previousKey ? storage.getItem(previousKey) : null;
    obsoleteKey = previousKey && previousText !== null ? previousKey : null;
    return storage.getItem(key) ?? previousText;
  }

  /** Each step throws on failure, so stored text is replaced only after it has been copied. */
  function writeData(data: Data) {
    if (pendingQuarantineText !== null) quarantineText(services, key, pendingQuarantineText);
    pendingQuarantineText = null;
    storage.setItem(key, encodeDocument(definition, data));
    if (obsoleteKey !== null) storage.removeItem(obsoleteKey);
    obsoleteKey = null;
  }

  function saveData(data: Data): SaveError | null {
    if (!isLoaded) return { type: 'not_loaded' };
    const parsed = schema.safeParse(data);
    if (!parsed.success) return { type: 'invalid_data', cause: parsed.error };
    return attemptWrite(() => writeData(parsed.data));
  }

  function loadData(): LoadResult<Data> {
    const text = attemptRead(readText);
    if (!text.ok) return text;
    const parsed = parseDocument(definition, text.value);
    if (parsed === 'newer_format') return { ok: false, error: { type: 'newer_format' } };
    isLoaded = true;
    pendingQuarantineText = parsed.invalidText;
    if (pendingQuarantineText !== null) {
      saveData(parsed.data);
      showNotice({ type: 'records_quarantined' });
    }
    return { ok: true, value: parsed.data };
  }

  return { loadData, saveData };
}
