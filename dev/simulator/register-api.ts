import { Hono, type Context } from 'hono';
import { languageDetector } from 'hono/language';
import { idSchema } from '@/domain/primitives';
import type { ResumePoint } from '@/domain/snapshot';
import type { WriteRequest, WriteResponse } from '@/domain/write';
import type { RegisterResult } from '@/register/errors';
import type { RegisterEvent } from '@/register/events';
import { ENDPOINTS, EVENT_MEDIA_TYPE, type Endpoint } from '@/register/http/endpoints';
import { ENDPOINTS_BY_KIND } from '@/register/http/writes';
import type { FakeRegister } from '@dev/fake-register/fake-register';
import type { InProcessClient } from '@dev/fake-register/in-process-client';
import { MESSAGES } from '@dev/fake-register/messages';
import { createRefusal, parseRequest, unwrapResult } from '@dev/fake-register/rejection';
import type { Sender } from './decrypt-request';
import { encodeError, getLanguage, handleException, limitBodySize, parseBody } from './wire-format';

const MAX_REQUEST_BYTES = 256 * 1024;

/** The envelope route passes these bindings with each decrypted request. */
type ApiEnvironment = {
  Bindings: Sender & { encryptEvent(eventIndex: number, data: string): Promise<string> };
};

type WriteEndpoint = (typeof ENDPOINTS_BY_KIND)[WriteRequest['kind']];
type RouteHandler = (
  context: Context<ApiEnvironment>,
  client: InProcessClient,
) => Promise<Response> | Response;

function getId(context: Context, parameterName: string): string {
  return parseRequest(idSchema, context.req.param(parameterName));
}

function getLockReference(context: Context) {
  return { receiptId: getId(context, 'receiptId'), lockId: getId(context, 'lockId') };
}

function findEpoch(context: Context): string | undefined {
  return parseRequest(ENDPOINTS.lockReceipt.headers, context.req.header())['register-epoch'];
}

/** Returns undefined unless both headers are valid: a whole snapshot answers every request. */
function findResumePoint(context: Context): ResumePoint | undefined {
  const { data: headers } = ENDPOINTS.streamEvents.headers.safeParse(context.req.header());
  const epoch = headers?.['resume-epoch'];
  const sequenceNumber = headers?.['resume-sequence-number'];
  return epoch && sequenceNumber ? { epoch, sequenceNumber: Number(sequenceNumber) } : undefined;
}

async function parseWrite(context: Context, kind: string, endpoint: WriteEndpoint) {
  const headers = parseRequest(endpoint.headers, context.req.header());
  const { baseVersion, ...payload } = await parseBody<Record<string, unknown>>(
    context,
    endpoint.body,
  );
  const id = headers['idempotency-key'];
  const epoch = headers['register-epoch'];
  // The body schema of `endpoint` is the payload schema of `kind`.
  return {
    kind,
    id,
    epoch,
    receiptId: getId(context, 'receiptId'),
    baseVersion,
    payload,
  } as WriteRequest;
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
function streamEvents(context: Context<ApiEnvironment>, client: InProcessClient): Response {
  const controller = new AbortController();
  const body = new ReadableStream({
    async start(stream) {
      let eventIndex = 0;
      let lastWrite = Promise.resolve();

      function sendEvent(event: RegisterEvent) {
        const encryption = context.env.encryptEvent(eventIndex, JSON.stringify(event));
        eventIndex += 1;
        // Encryptions can finish out of order, so each write waits for the previous one.
        lastWrite = Promise.all([encryption, lastWrite]).then(([jwe]) => {
          if (!controller.signal.aborted) stream.enqueue(Buffer.from(`data: ${jwe}\n\n`));
        });
      }

      const resumePoint = findResumePoint(context);
      await client.streamEvents(sendEvent, controller.signal, { resumePoint });
      await lastWrite;
      if (!controller.signal.aborted) stream.close();
    },
    cancel: () => controller.abort(),
  });
  return context.body(body, 200, { 'content-type': EVENT_MEDIA_TYPE });
}

/** Returns the bearer token if it was issued with the key that encrypted the request. */
function findDeviceToken({ req: request, env: sender }: Context<ApiEnvironment>): string | null {
  const deviceToken = request.header('authorization')?.match(/^Bearer (.+)$/i)?.[1];
  return deviceToken && deviceToken === sender.deviceToken ? deviceToken : null;
}

/** Serves the calls inside the envelope by translating each to a call of an in-process client. */
export function createRegisterApi(register: FakeRegister): Hono<ApiEnvironment> {
  const api = new Hono<ApiEnvironment>();
  api.onError(handleException);
  api.use(
    languageDetector({
      order: ['header'],
      supportedLanguages: ['en', 'de'],
      fallbackLanguage: 'en',
      caches: false,
    }),
  );
  api.use(limitBodySize(MAX_REQUEST_BYTES));

  function addRoute(endpoint: Endpoint, handleRequest: RouteHandler) {
    api.on(endpoint.method, endpoint.path, async (context) => {
      const deviceToken = findDeviceToken(context);
      const client = register.createClient({ deviceToken, language: getLanguage(context) });
      // A read raises 401 before the request is validated or a stream starts.
      if (!endpoint.authentication) unwrapResult(await client.getCatalog());
      return handleRequest(context, client);
    });
  }

  function addJsonRoute(
    endpoint: Endpoint,
    callClient: (
      context: Context<ApiEnvironment>,
      client: InProcessClient,
    ) => Promise<RegisterResult<object | null>>,
  ) {
    addRoute(endpoint, async (context, client) => {
      const value = unwrapResult(await callClient(context, client));
      return value === null ? context.body(null, 204) : context.json(value);
    });
  }

  addJsonRoute(ENDPOINTS.pairDevice, async (context, client) => {
    const headers = parseRequest(ENDPOINTS.pairDevice.headers, context.req.header());
    const body = await parseBody(context, ENDPOINTS.pairDevice.body);
    const { pairingCode: code = '' } = context.env;
    return client.pairDevice({ ...body, code, idempotencyKey: headers['idempotency-key'] });
  });
  addJsonRoute(ENDPOINTS.renameDevice, async (context, client) => {
    const { deviceLabel } = await parseBody(context, ENDPOINTS.renameDevice.body);
    return client.renameDevice(deviceLabel);
  });
  addJsonRoute(ENDPOINTS.unpairDevice, (_, client) => client.unpairDevice());

  addJsonRoute(ENDPOINTS.getCatalog, (_, client) => client.getCatalog());
  addRoute(ENDPOINTS.getSnapshot, async (context, client) => {
    const knownEtag = context.req.header('if-none-match') ?? null;
    const resumePoint = findResumePoint(context);
    const value = unwrapResult(await client.getSnapshot(knownEtag, undefined, { resumePoint }));
    context.header('etag', value?.etag ?? knownEtag ?? undefined);
    return value ? context.json(value.snapshot) : context.body(null, 304);
  });
  addRoute(ENDPOINTS.streamEvents, streamEvents);

  for (const [kind, endpoint] of Object.entries(ENDPOINTS_BY_KIND)) {
    addJsonRoute(endpoint, async (context, client) =>
      client.sendWrite(await parseWrite(context, kind, endpoint)),
    );
  }
  addRoute(ENDPOINTS.resolveOperation, async (context, client) => {
    const headers = parseRequest(ENDPOINTS.resolveOperation.headers, context.req.header());
    const operation = { id: getId(context, 'operationId'), epoch: headers['register-epoch'] };
    return encodeResolution(context, await client.resolveWrite(operation));
  });

  addRoute(ENDPOINTS.lockReceipt, async (context, client) => {
    const { baseVersion } = await parseBody(context, ENDPOINTS.lockReceipt.body);
    const result = await client.lockReceipt(
      getLockReference(context),
      baseVersion,
      findEpoch(context),
    );
    return context.json({ receipts: unwrapResult(result) });
  });
  addRoute(ENDPOINTS.unlockReceipt, async (context, client) => {
    const result = await client.unlockReceipt(getLockReference(context), findEpoch(context));
    return context.json({ receipts: unwrapResult(result) });
  });
  addRoute(ENDPOINTS.reportUnbookedPayment, async (context, client) => {
    const report = await parseBody(context, ENDPOINTS.reportUnbookedPayment.body);
    const receiptId = getId(context, 'receiptId');
    const result = await client.reportUnbookedPayment(receiptId, report, findEpoch(context));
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
