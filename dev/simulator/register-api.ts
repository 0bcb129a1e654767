import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { cors } from 'hono/cors';
import type { z } from 'zod';
import { idSchema } from '@/domain/primitives';
import type { WriteResponse } from '@/domain/write';
import type { RegisterResult } from '@/register/errors';
import { ENDPOINTS, type Endpoint } from '@/register/http/endpoints';
import type { FakeRegister } from '@dev/fake-register/fake-register';
import type { InProcessClient } from '@dev/fake-register/in-process-client';
import { MESSAGES } from '@dev/fake-register/messages';
import { createRefusal, parseRequest, unwrapResult } from '@dev/fake-register/rejection';
import { encodeError, getLanguage, parseBody } from './wire-format';

const MAX_REQUEST_BYTES = 256 * 1024;
const PREFLIGHT_MAX_AGE_SECONDS = 600;

type RouteHandler = (context: Context, client: InProcessClient) => Promise<Response> | Response;

function getId(context: Context, parameterName: string): string {
  return parseRequest(idSchema, context.req.param(parameterName));
}

function getLockReference(context: Context) {
  return { receiptId: getId(context, 'receiptId'), lockId: getId(context, 'lockId') };
}

async function parseWrite<Body extends { baseVersion: number }>(
  context: Context,
  endpoint: { headers: typeof ENDPOINTS.changeLines.headers; body: z.ZodType<Body> },
) {
  const headers = parseRequest(endpoint.headers, context.req.header());
  const { baseVersion, ...payload } = await parseBody(context, endpoint.body);
  const receiptId = getId(context, 'receiptId');
  return {
    id: headers['idempotency-key'],
    epoch: headers['register-epoch'],
    receiptId,
    baseVersion,
    payload,
  };
}

function encodeResolution(context: Context, result: RegisterResult<WriteResponse>) {
  if (result.ok) return context.json({ status: 'completed', httpStatus: 200, body: result.value });
  const { error } = result;
  if (error.type === 'refused' && error.code === 'operation_aborted') {
    return context.json({ status: 'aborted', message: error.message });
  }
  const { httpStatus, body } = encodeError(error, getLanguage(context));
  const isStoredResult = 'code' in error && error.code !== 'epoch_changed';
  return isStoredResult
    ? context.json({ status: 'completed', httpStatus, body })
    : context.json(body, httpStatus);
}

/** Not Hono's streamSSE: its chain of streams per device delays each event when many are paired. */
function streamEvents(context: Context, client: InProcessClient): Response {
  const controller = new AbortController();
  const body = new ReadableStream({
    async start(stream) {
      await client.streamEvents(
        (event) => stream.enqueue(Buffer.from(`data: ${JSON.stringify(event)}\n\n`)),
        controller.signal,
      );
      if (!controller.signal.aborted) stream.close();
    },
    cancel: () => controller.abort(),
  });
  return context.body(body, 200, { 'content-type': 'text/event-stream' });
}

/** Hono's bodyLimit throws for a request without Content-Length unless global Request is overridden. */
const limitBodySize: MiddlewareHandler = async (context, next) => {
  const { req: request } = context;
  const byteCount = request.header('content-length') ?? (await request.arrayBuffer()).byteLength;
  if (Number(byteCount) <= MAX_REQUEST_BYTES) return next();
  const message = MESSAGES.invalidRequest[getLanguage(context)];
  return context.json({ code: 'invalid_request', message }, 413);
};

/** Serves the register protocol by translating each request to a call of an in-process client. */
export function createRegisterApi(register: FakeRegister): Hono {
  const api = new Hono();
  api.use(cors({ origin: '*', exposeHeaders: ['etag'], maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  api.use(limitBodySize);

  function addRoute(endpoint: Endpoint, handleRequest: RouteHandler) {
    api.on(endpoint.method, endpoint.path, async (context) => {
      const deviceToken = context.req.header('authorization')?.match(/^Bearer (.+)$/i)?.[1] ?? null;
      const client = register.createClient({ deviceToken, language: getLanguage(context) });
      // A read raises 503 and 401 before the request is validated or a stream starts.
      unwrapResult<unknown>(await (endpoint.isPublic ? client.getStatus() : client.getCatalog()));
      return handleRequest(context, client);
    });
  }

  function addJsonRoute(
    endpoint: Endpoint,
    callClient: (
      context: Context,
      client: InProcessClient,
    ) => Promise<RegisterResult<object | null>>,
  ) {
    addRoute(endpoint, async (context, client) => {
      const value = unwrapResult(await callClient(context, client));
      return value === null ? context.body(null, 204) : context.json(value);
    });
  }

  addJsonRoute(ENDPOINTS.getStatus, (_, client) => client.getStatus());
  addJsonRoute(ENDPOINTS.pairDevice, async (context, client) => {
    const headers = parseRequest(ENDPOINTS.pairDevice.headers, context.req.header());
    const body = await parseBody(context, ENDPOINTS.pairDevice.body);
    return client.pairDevice({ ...body, idempotencyKey: headers['idempotency-key'] });
  });
  addJsonRoute(ENDPOINTS.renameDevice, async (context, client) => {
    const { deviceLabel } = await parseBody(context, ENDPOINTS.renameDevice.body);
    return client.renameDevice(deviceLabel);
  });
  addJsonRoute(ENDPOINTS.unpairDevice, (_, client) => client.unpairDevice());

  addJsonRoute(ENDPOINTS.getCatalog, (_, client) => client.getCatalog());
  addRoute(ENDPOINTS.getSnapshot, async (context, client) => {
    const knownEtag = context.req.header('if-none-match') ?? null;
    const value = unwrapResult(await client.getSnapshot(knownEtag));
    context.header('etag', value?.etag ?? knownEtag ?? undefined);
    return value ? context.json(value.snapshot) : context.body(null, 304);
  });
  addRoute(ENDPOINTS.streamEvents, streamEvents);

  addJsonRoute(ENDPOINTS.changeLines, async (context, client) =>
    client.sendWrite({ kind: 'lines', ...(await parseWrite(context, ENDPOINTS.changeLines)) }),
  );
  addJsonRoute(ENDPOINTS.splitReceipt, async (context, client) =>
    client.sendWrite({ kind: 'split', ...(await parseWrite(context, ENDPOINTS.splitReceipt)) }),
  );
  addJsonRoute(ENDPOINTS.transferReceipt, async (context, client) =>
    client.sendWrite({
      kind: 'transfer',
      ...(await parseWrite(context, ENDPOINTS.transferReceipt)),
    }),
  );
  addJsonRoute(ENDPOINTS.payReceipt, async (context, client) =>
    client.sendWrite({ kind: 'pay', ...(await parseWrite(context, ENDPOINTS.payReceipt)) }),
  );
  addRoute(ENDPOINTS.resolveOperation, async (context, client) => {
    const headers = parseRequest(ENDPOINTS.resolveOperation.headers, context.req.header());
    const operation = { id: getId(context, 'operationId'), epoch: headers['register-epoch'] };
    return encodeResolution(context, await client.resolveWrite(operation));
  });

  addRoute(ENDPOINTS.lockReceipt, async (context, client) => {
    const { baseVersion } = await parseBody(context, ENDPOINTS.lockReceipt.body);
    const result = await client.lockReceipt(getLockReference(context), baseVersion);
    return context.json({ receipts: unwrapResult(result) });
  });
  addRoute(ENDPOINTS.unlockReceipt, async (context, client) => {
    const result = await client.unlockReceipt(getLockReference(context));
    return context.json({ receipts: unwrapResult(result) });
  });
  addRoute(ENDPOINTS.reportUnbookedPayment, async (context, client) => {
    const report = await parseBody(context, ENDPOINTS.reportUnbookedPayment.body);
    const result = await client.reportUnbookedPayment(getId(context, 'receiptId'), report);
    return context.json({ receipts: unwrapResult(result) });
  });
  addJsonRoute(ENDPOINTS.checkVoucher, async (context, client) => {
    const body = await parseBody(context, ENDPOINTS.checkVoucher.body);
    return client.checkVoucher({ ...body, receiptId: getId(context, 'receiptId') });
  });

  api.all('*', () => {
    throw createRefusal('not_found', MESSAGES.unsupported);
  });
  return api;
}
