import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import ky, { type KyInstance } from 'ky';
import { parsePairingCode } from '@/domain/pairing/pairing-code';
import { startSimulator, type Simulator } from '@dev/simulator/simulator';
import { getValue } from '@tests/contract/results';
import { openStream } from '@tests/contract/stream-reader';
import { createNodeClient } from '@tests/support/node-client';

const host = '127.0.0.1';
const releaseDirectory = mkdtempSync(path.join(tmpdir(), 'releases-'));

let simulator: Simulator;
let api: KyInstance;

beforeEach(async () => {
  simulator = await startSimulator({ host, port: 0, releaseDirectory });
  api = ky.create({ prefix: `http://${host}:${simulator.port}`, throwHttpErrors: false, retry: 0 });
});

afterEach(() => simulator.close());
afterAll(() => rmSync(releaseDirectory, { recursive: true }));

function createClient(credentials) {
  return createNodeClient({ host, port: simulator.port }, credentials);
}

function pairDevice(code = simulator.register.operator.createPairingCode(), deviceLabel = 'Anna') {
  return createClient(null).pairDevice({
    code,
    installationId: code,
    deviceLabel,
    idempotencyKey: code,
  });
}

const getPanels = () => api.get('operator/panels').text();

test('returns the QR text with a pairing code', async () => {
  const { code, qrText } = await api.post('operator/pairing-codes').json();

  expect(qrText).toBe(`{"host":"127.0.0.1","port":${simulator.port},"code":"${code}"}`);
});

test('ends open streams on close', async () => {
  const stream = await openStream(createClient(getValue(await pairDevice())));

  await simulator.close();

  expect(await stream.waitForEnd()).toBe('closed');
});

test('keeps pairings when it restarts with the same register', async () => {
  const pairing = getValue(await pairDevice());

  await simulator.close();
  simulator = await startSimulator({ host, port: 0, register: simulator.register });

  expect(await createClient(pairing).getSnapshot(null)).toMatchObject({ ok: true });
});

test('reports a plugin that the operator has switched off', async () => {
  await api.patch('operator/switches', { json: { isPluginEnabled: false } });

  expect(await createClient(null).getStatus()).toMatchObject({
    error: { type: 'plugin_disabled' },
  });
});

describe('access', () => {
  const postFromOtherOrigin = () =>
    api.post('operator/vouchers', {
      json: { kind: 'multi', balanceCents: 1000 },
      headers: { origin: 'https://example.com' },
    });

  test('responds with 403 to an operator request from another origin', async () => {
    expect((await postFromOtherOrigin()).status).toBe(403);
  });

  test('applies no operator request from another origin', async () => {
    await postFromOtherOrigin();

    expect(simulator.register.operator.listVouchers()).toEqual([]);
  });

  test.each(['/', '/operator/panels', '/operator/print-jobs'])(
    'refuses %s with a foreign Host header',
    async (requestPath) => {
      const request = get({
        host,
        port: simulator.port,
        path: requestPath,
        headers: { host: 'example.com' },
      });

      const [response] = await once(request, 'response');

      expect(response.statusCode).toBe(403);
    },
  );

  test.each([
    ['api/v1/status', '*'],
    ['operator/print-jobs', null],
  ])('responds to %s with Access-Control-Allow-Origin %s', async (requestPath, expectedHeader) => {
    const { headers } = await api.get(requestPath, {
      headers: { origin: 'http://localhost:8081' },
    });

    expect(headers.get('access-control-allow-origin')).toBe(expectedHeader);
  });
});

describe('operator page', () => {
  test('shows what a device may have collected', async () => {
    const client = createClient(getValue(await pairDevice()));
    const receipt = simulator.register.operator.createReceipt('t-2', [
      { productId: 'lager', qty: 6 },
    ]);

    await client.reportUnbookedPayment(receipt.id, { amountCents: 2340, revision: 1 });

    expect(await getPanels()).toContain('Anna may have collected €23.40');
  });

  test.each([
    ['', 'text/html'],
    ['operator/page.css', 'text/css'],
    ['operator/page.js', 'text/javascript'],
  ])('serves /%s as %s', async (requestPath, mediaType) => {
    expect((await api.get(requestPath)).headers.get('content-type')).toContain(mediaType);
  });

  test.each([
    ['a device label', () => pairDevice(undefined, '<script>')],
    [
      'a note',
      () =>
        simulator.register.operator.createReceipt('t-1', [
          { productId: 'lager', qty: 1, note: '<script>' },
        ]),
    ],
  ])('escapes %s', async (_source, submitText) => {
    await submitText();

    const panels = await getPanels();

    expect(panels).toContain('&lt;script&gt;');
    expect(panels).not.toContain('<script>');
  });

  test('replaces a used pairing code', async () => {
    const readCode = async () =>
      parsePairingCode((await getPanels()).match(/data-copy=\\"([\w-]+)/)[1]);
    const usedCode = await readCode();

    getValue(await pairDevice(usedCode));

    expect(await readCode()).not.toBe(usedCode);
  });

  test('lists a release that was built after the start', async () => {
    mkdirSync(path.join(releaseDirectory, '1.2.0'));
    writeFileSync(path.join(releaseDirectory, '1.2.0/release.json'), '{"version":"1.2.0"}');

    expect(await getPanels()).toContain('Built release 1.2.0');
  });
});
