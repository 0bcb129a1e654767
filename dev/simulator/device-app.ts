import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { STATUS_PATH } from '@/register/http/endpoints';
import { ENVELOPE_PATH } from '@/register/http/envelope';
import type { JweCodec } from '@/register/http/jwe';
import type { FakeRegister } from '@dev/fake-register/fake-register';
import { MESSAGES } from '@dev/fake-register/messages';
import { createRefusal, unwrapResult } from '@dev/fake-register/rejection';
import { createEnvelopeRoute } from './envelope-route';
import { getLanguage, handleException } from './wire-format';

const PREFLIGHT_MAX_AGE_SECONDS = 600;

/** The request handler for phones. It opens no socket. */
export function createDeviceApp(register: FakeRegister, codec: JweCodec): Hono {
  const app = new Hono();
  app.onError(handleException);
  app.use(async (context, next) => {
    await next();
    // Android caches responses on disk, and iOS holds a stream's first bytes to sniff their type.
    context.res.headers.set('cache-control', 'no-store');
    context.res.headers.set('x-content-type-options', 'nosniff');
  });
  app.use('/api/*', cors({ origin: '*', maxAge: PREFLIGHT_MAX_AGE_SECONDS }));
  app.get(STATUS_PATH, async (context) => {
    const client = register.createClient({ deviceToken: null, language: getLanguage(context) });
    return context.json(unwrapResult(await client.getStatus()));
  });
  app.route(ENVELOPE_PATH, createEnvelopeRoute(register, codec));
  app.all('/api/*', () => {
    throw createRefusal('not_found', MESSAGES.unsupported);
  });
  return app;
}
