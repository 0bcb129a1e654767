/** After either error, the stored value is intact and must not be overwritten. */
export type LoadError = { type: 'read_failed'; cause: unknown } | { type: 'newer_format' };

export type SaveError =
  | { type: 'invalid_data'; cause: unknown }
  | { type: 'write_failed'; cause: unknown }
  | { type: 'not_loaded' };

export type LoadResult<Value> = { ok: true; value: Value } | { ok: false; error: LoadError };

export function attemptRead<Value>(readValue: () => Value): LoadResult<Value> {
  try {
    return { ok: true, value: readValue() };
  } catch (cause) {
    return { ok: false, error: { type: 'read_failed', cause } };
  }
}

export function attemptWrite(writeValue: () => void): SaveError | null {
  try {
    writeValue();
    return null;
  } catch (cause) {
    return { type: 'write_failed', cause };
  }
}
