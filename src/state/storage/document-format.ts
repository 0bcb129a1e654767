import { z } from 'zod';

/** Converts the data of one format version to the next. It is pure, and imports no current schema. */
type Migration = (data: unknown) => unknown;

export type DocumentFormat<Data> = {
  schema: z.ZodType<Data>;
  /** `migrations[0]` converts version 1 to 2. The current version is `migrations.length + 1`. */
  migrations: Migration[];
};

type DecodeResult = { status: 'migrated'; data: unknown } | { status: 'newer_format' };

const envelopeSchema = z.object({ formatVersion: z.int().positive(), data: z.unknown() });

function getFormatVersion({ migrations }: DocumentFormat<unknown>): number {
  return migrations.length + 1;
}

export function encodeDocument<Data>(format: DocumentFormat<Data>, data: Data): string {
  return JSON.stringify({ formatVersion: getFormatVersion(format), data });
}

/** Returns unvalidated data in the current version. Throws if `text` is not a document. */
export function decodeDocument(format: DocumentFormat<unknown>, text: string): DecodeResult {
  const envelope = envelopeSchema.parse(JSON.parse(text));
  if (envelope.formatVersion > getFormatVersion(format)) return { status: 'newer_format' };
  let { data } = envelope;
  for (const migrate of format.migrations.slice(envelope.formatVersion - 1)) data = migrate(data);
  return { status: 'migrated', data };
}
