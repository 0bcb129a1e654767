import type { z } from 'zod';

type Container = Record<PropertyKey, unknown>;

/** A record is the innermost array element on `issuePath`, or else the value at `recordDepth`. */
function getRecordPath(issuePath: PropertyKey[], recordDepth: number): PropertyKey[] {
  const elementDepth = issuePath.findLastIndex((key) => typeof key === 'number') + 1;
  return issuePath.slice(0, Math.max(elementDepth, recordDepth));
}

/** Removes the value at `path` from `data`, and returns it. */
function removeRecord(data: unknown, path: PropertyKey[]): unknown {
  const key = path.at(-1);
  if (key === undefined) return undefined;
  let container = data as Container;
  for (const parentKey of path.slice(0, -1)) container = container[parentKey] as Container;
  if (Array.isArray(container)) return container.splice(Number(key), 1)[0];
  const record = container[key];
  delete container[key];
  return record;
}

/**
 * Removes records from `input` until it matches `schema`. Throws the validation error if no removal
 * can repair `input`.
 */
export function separateInvalidRecords<Data>(
  schema: z.ZodType<Data>,
  input: unknown,
  recordDepth: number,
): { data: Data; invalidRecords: unknown[] } {
  const invalidRecords: unknown[] = [];
  let result = schema.safeParse(input);
  while (!result.success) {
    const issuePath = result.error.issues[0]?.path ?? [];
    const record = removeRecord(input, getRecordPath(issuePath, recordDepth));
    if (record === undefined) throw result.error;
    invalidRecords.push(record);
    result = schema.safeParse(input);
  }
  return { data: result.data, invalidRecords };
}
