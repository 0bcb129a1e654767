import ky from 'ky';
import type { Language } from '@/domain/language';
import type { DeviceCredentials, RegisterClient } from '@/register/register-client';
import type { PrintJob } from '@dev/fake-register/register-state';
import type { VoucherOptions } from '@dev/fake-register/payment/vouchers';
import { startSimulator } from '@dev/simulator/simulator';
import { createBasicRegister } from '@tests/support/basic-register';
import { createNodeClient } from '@tests/support/node-client';

/** The documented operator API. The contract suite has no other access to a register's state. */
type ContractOperator = {
  createPairingCode(): string | Promise<string>;
  issueVoucher(options: VoucherOptions): string | Promise<string>;
  updateProduct(id: string, changes: { priceCents?: number; active?: boolean }): unknown;
  replaceCatalog(changes: object): unknown;
  setStockCount(productId: string, count: number | null): unknown;
  markLinesReady(receiptId: string, lineIds: string[]): unknown;
  revokeDevice(deviceId: string): unknown;
  listPrintJobs(): PrintJob[] | Promise<PrintJob[]>;
};

export type ContractTarget = {
  createClient(credentials: DeviceCredentials | null, language?: Language): RegisterClient;
  operator: ContractOperator;
  origin?: string;
  close?(): Promise<void>;
};

function createHttpTarget(url: string): ContractTarget {
  const { origin, hostname, port } = new URL(url);
  const address = { host: hostname, port: Number(port || 80) };
  const api = ky.create({ prefix: `${origin}/operator` });
  const requestCode = async (path: string, json?: object) =>
    (await api.post(path, { json }).json<{ code: string }>()).code;
  return {
    origin,
    createClient: (credentials, language = 'en') =>
      createNodeClient(address, credentials, { getLanguage: () => language }),
    operator: {
      createPairingCode: () => requestCode('pairing-codes'),
      issueVoucher: (options) => requestCode('vouchers', options),
      updateProduct: (id, json) => api.patch(`products/${id}`, { json }).json(),
      replaceCatalog: (json) => api.put('catalog', { json }).json(),
      setStockCount: (id, count) => api.put(`stock/${id}`, { json: { count } }).json(),
      markLinesReady: (id, lineIds) =>
        api.post(`receipts/${id}/ready`, { json: { lineIds } }).json(),
      revokeDevice: (id) => api.delete(`devices/${id}`),
      listPrintJobs: () => api.get('print-jobs').json<PrintJob[]>(),
    },
  };
}

async function startSimulatorTarget(): Promise<ContractTarget> {
  const { port, close } = await startSimulator({
    host: '127.0.0.1',
    port: 0,
    register: createBasicRegister(),
  });
  return { ...createHttpTarget(`http://127.0.0.1:${port}`), close };
}

function createInProcessTarget(): ContractTarget {
  const { createClient, operator } = createBasicRegister();
  return {
    operator,
    createClient: (credentials, language = 'en') =>
      createClient({ deviceToken: credentials?.deviceToken ?? null, language }),
  };
}

export type TargetFactories = Record<string, () => ContractTarget | Promise<ContractTarget>>;

const REGISTER_URL = process.env.REGISTER_URL;

export const HTTP_TARGETS: TargetFactories = REGISTER_URL
  ? { [REGISTER_URL]: () => createHttpTarget(REGISTER_URL) }
  : { 'over HTTP': startSimulatorTarget };

export const ALL_TARGETS: TargetFactories = REGISTER_URL
  ? HTTP_TARGETS
  : { 'in process': createInProcessTarget, ...HTTP_TARGETS };
