import type { Context, MiddlewareHandler } from 'hono';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { match, P } from 'ts-pattern';
import type { z } from 'zod';
import type { Language } from '@/domain/language';
import type { RegisterError } from '@/register/errors';
import { MESSAGES, type LocalizedText } from '@dev/fake-register/messages';
import { parseRequest, Rejection } from '@dev/fake-register/rejection';

type EncodedError = { httpStatus: ContentfulStatusCode; body: object };

export function getLanguage(context: Context): Language {
  return context.get('language') === 'de' ? 'de' : 'en';
}

/** Throws the refusal invalid_request unless the body is JSON that matches `schema`. */
export async function parseBody<Value>(context: Context, schema: z.ZodType<Value>): Promise<Value> {
  return parseRequest(schema, await context.req.json().catch(() => undefined));
}

/** Hono's bodyLimit throws for a request without Content-Length unless global Request is overridden. */
export function limitBodySize(maxByteCount: number): MiddlewareHandler {
  return async (context, next) => {
    const { req: request } = context;
    const byteCount = request.header('content-length') ?? (await request.arrayBuffer()).byteLength;
    if (Number(byteCount) <= maxByteCount) return next();
    const message = MESSAGES.invalidRequest[getLanguage(context)];
    return context.json({ code: 'invalid_request', message }, 413);
  };
}

export function encodeError(error: RegisterError, language: Language): EncodedError {
  const { type, ...body } = error;
  const createBody = (message: LocalizedText) => ({ code: type, message: message[language] });
  return match(error)
    .returnType<EncodedError>()
    .with({ type: 'conflict' }, () => ({ httpStatus: 409, body }))
    .with({ code: 'invalid_request' }, () => ({ httpStatus: 400, body }))
    .with({ code: 'not_found' }, () => ({ httpStatus: 404, body }))
    .with({ type: 'refused' }, () => ({ httpStatus: 422, body }))
    .with({ type: P.union('unauthorized', 'unknown_device') }, () => ({
      httpStatus: 401,
      body: createBody(MESSAGES.unauthorized),
    }))
    .with({ type: 'plugin_disabled' }, () => ({
      httpStatus: 503,
      body: createBody(MESSAGES.pluginDisabled),
    }))
    .otherwise(() => ({ httpStatus: 500, body: { code: type } }));
}

/** Responds with the rejection that a handler threw. Any other exception yields status 500. */
export function handleException(exception: Error, context: Context): Response {
  const language = getLanguage(context);
  if (!(exception instanceof Rejection)) {
    console.error(exception);
    return context.text('Internal Server Error', 500);
  }
  const { body, httpStatus } = encodeError(exception.localizeError(language), language);
  return context.json(body, httpStatus);
}
