import { attempt } from 'es-toolkit/util/attempt';
import { match, P } from 'ts-pattern';
import type { z } from 'zod';
import type { RegisterError, RegisterResult } from '@/register/errors';
import { malformedConflictSchema } from './record-schemas';
import type { ProtocolError } from './response-body';
import { conflictBodySchema, errorBodySchema } from './wire-schemas';

export const INVALID_RESPONSE = { ok: false, error: { type: 'invalid_response' } } as const;

function classifyStatus(status: number) {
  return status >= 500 ? 'server_error' : 'invalid_response';
}

/** A `status` without its error `body` yields a transport error, so it settles no write. */
function decodeError(status: number, body: unknown): RegisterError {
  const error = errorBodySchema.safeParse(body).data;
  const conflict = conflictBodySchema.safeParse(body).data;
  const malformedConflict = malformedConflictSchema.safeParse(body).data;
  return match({ status, error, conflict, malformedConflict })
    .returnType<RegisterError>()
    .with({ status: 409, conflict: P.nonNullable.select() }, (fields) => ({
      type: 'conflict',
      ...fields,
    }))
    .with({ status: 409, malformedConflict: P.nonNullable.select() }, ({ code, message }) => ({
      type: 'refused',
      code,
      message,
    }))
    .with({ status: P.union(400, 404, 413, 422), error: P.nonNullable.select() }, (fields) => ({
      type: 'refused',
      ...fields,
    }))
    .with({ status: 401, error: { code: 'unauthorized' } }, () => ({ type: 'unauthorized' }))
    .with({ status: 503, error: { code: 'plugin_disabled' } }, () => ({ type: 'plugin_disabled' }))
    .otherwise(() => ({ type: classifyStatus(status) }));
}

/** Anyone can forge an unencrypted response, so it only selects one of the app's own messages. */
export function classifyUnencryptedResponse(status: number, text: string): ProtocolError['type'] {
  const [, code] = attempt(() => errorBodySchema.parse(JSON.parse(text)).code);
  return match({ status, code })
    .returnType<ProtocolError['type']>()
    .with({ status: 401, code: 'unknown_device' }, () => 'unknown_device')
    .with({ status: 422, code: 'pairing_code_invalid' }, () => 'unknown_device')
    .with({ status: 503, code: 'plugin_disabled' }, () => 'plugin_disabled')
    .otherwise(() => classifyStatus(status));
}

export function decodeBody<Value>(
  schema: z.ZodType<Value>,
  status: number,
  body: unknown,
): RegisterResult<Value> {
  if (status !== 200 && status !== 204) return { ok: false, error: decodeError(status, body) };
  const parsed = schema.safeParse(body);
  if (parsed.success) return { ok: true, value: parsed.data };
  return { ok: false, error: { type: 'invalid_response', cause: parsed.error } };
}

export async function decodeResponse<Value>(
  schema: z.ZodType<Value>,
  response: Response,
): Promise<RegisterResult<Value>> {
  const { status } = response;
  const text = await response.text();
  const [cause, body] = attempt((): unknown => (status === 204 ? null : JSON.parse(text)));
  if (cause) return { ok: false, error: { type: classifyStatus(status), cause } };
  return decodeBody(schema, status, body);
}
