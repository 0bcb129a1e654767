import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { getRequestListener } from '@hono/node-server';
import type { Hono } from 'hono';
import type { Address } from '@/domain/pairing/address';
import { UI_RELEASES_PATH } from '@/domain/ui-release';
import type { FakeRegister } from '@dev/fake-register/fake-register';
import { createSampleRegister } from '@dev/fakes/sample-register';
import { selectAdvertisedHost } from './advertised-host';
import { createDeviceApp } from './device-app';
import { joseCodec } from './jose-codec';
import { createOperatorApi } from './operator-api';
import { requireOperator } from './operator-guard';
import { createOperatorPageRoutes } from './operator-page/routes';
import { createPairingDisplay } from './pairing-display';
import { createUiReleaseRoutes, listUiReleases } from './ui-releases';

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
  const app = createDeviceApp(register, joseCodec);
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
