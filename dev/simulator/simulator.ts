import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { getRequestListener } from '@hono/node-server';
import { Hono } from 'hono';
import { languageDetector } from 'hono/language';
import type { Address } from '@/domain/pairing/address';
import { UI_RELEASES_PATH } from '@/domain/ui-release';
import { API_PREFIX } from '@/register/http/endpoints';
import type { FakeRegister } from '@dev/fake-register/fake-register';
import { createSampleRegister } from '@dev/fakes/sample-register';
import { selectAdvertisedHost } from './advertised-host';
import { createOperatorApi } from './operator-api';
import { requireOperator } from './operator-guard';
import { createOperatorPageRoutes } from './operator-page/routes';
import { createPairingDisplay } from './pairing-display';
import { createRegisterApi } from './register-api';
import { createUiReleaseRoutes, listUiReleases } from './ui-releases';
import { handleException } from './wire-format';

type SimulatorOptions = {
  host: string;
  /** 0 selects a free port. */
  port: number;
  /** Defaults to a new register with the English sample catalog. */
  register?: FakeRegister;
  releaseDirectory?: string;
};

export type Simulator = { port: number; register: FakeRegister; close(): Promise<void> };

function createApp(register: FakeRegister, address: Address, releaseDirectory?: string): Hono {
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
  if (releaseDirectory) app.route(UI_RELEASES_PATH, createUiReleaseRoutes(releaseDirectory));

  const { operator } = register;
  const pairingDisplay = createPairingDisplay(operator, address);
  const listBuiltReleases = () => (releaseDirectory ? listUiReleases(releaseDirectory) : []);
  // The guard applies to every route below this line.
  app.use(requireOperator);
  app.route('/operator', createOperatorApi(operator, pairingDisplay));
  app.route('/', createOperatorPageRoutes(operator, pairingDisplay, listBuiltReleases));
  return app;
}

export async function startSimulator(options: SimulatorOptions): Promise<Simulator> {
  const { host, register = createSampleRegister() } = options;
  const server = createServer().listen(options.port, host);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const address = { host: selectAdvertisedHost(host, networkInterfaces()), port };
  const app = createApp(register, address, options.releaseDirectory);
  // A client in the same process needs the original Request and Response classes.
  server.on('request', getRequestListener(app.fetch, { overrideGlobalObjects: false }));
  return {
    port,
    register,
    close: () =>
      new Promise((resolve) => {
        server.close(() => resolve());
        server.closeAllConnections();
      }),
  };
}
