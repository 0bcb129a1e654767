import { Hono } from 'hono';
import { languageDetector } from 'hono/language';
import { API_PREFIX } from '@/register/http/endpoints';
import type { FakeRegister } from '@dev/fake-register/fake-register';
import { createRegisterApi } from './register-api';
import { handleException } from './wire-format';

/** The request handler for phones. It opens no socket. */
export function createDeviceApp(register: FakeRegister): Hono {
  const app = new Hono();
  app.onError(handleException);
  app.use(
    languageDetector({
      order: ['header'],
      supportedLanguages: ['en', 'de'],
      fallbackLanguage: 'en',
      caches: false,
    }),
  );
  app.use(async (context, next) => {
    await next();
    // Android caches responses on disk, and iOS holds a stream's first bytes to sniff their type.
    context.res.headers.set('cache-control', 'no-store');
    context.res.headers.set('x-content-type-options', 'nosniff');
  });
  app.route(API_PREFIX, createRegisterApi(register));
  return app;
}
