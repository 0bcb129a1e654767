import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { noop } from 'es-toolkit';
import { formatPairingCode } from '@/domain/pairing/pairing-code';
import { startSimulator } from '@dev/simulator/simulator';
import { getValue } from '@tests/contract/results';
import { openStream } from '@tests/contract/stream-reader';
import { nodeCipher } from '@tests/support/node-cipher';
import { createNodeClient } from '@tests/support/node-client';

const host = '127.0.0.1';

/** A TCP proxy that records the bytes of each connection in each direction. */
async function startRecordingProxy(targetPort) {
  const recordings = [];
  const server = createServer((client) => {
    const target = connect(targetPort, host);
    for (const [source, destination] of [
      [client, target],
      [target, client],
    ]) {
      const chunks = [];
      recordings.push(chunks);
      source.on('data', (chunk) => chunks.push(chunk));
      source.on('error', noop).pipe(destination);
    }
  });
  await once(server.listen(0, host), 'listening');
  const getBytes = () => Buffer.concat(recordings.flat());
  return { port: server.address().port, getBytes, close: () => server.close() };
}

/** Pairs, orders, checks a voucher and pays with it. Returns the values that must stay secret. */
async function runProtocolCalls(operator, address) {
  const code = operator.createPairingCode();
  const voucherCode = operator.issueVoucher({ kind: 'multi', balanceCents: 5000 });
  const anonymousClient = createNodeClient(address, null);
  getValue(await anonymousClient.getStatus());
  const request = {
    code,
    installationId: 'install-1',
    deviceLabel: 'Annabelle',
    idempotencyKey: 'key-1',
  };
  const pairing = getValue(await anonymousClient.pairDevice(request));
  const client = createNodeClient(address, pairing);
  const stream = await openStream(client);
  getValue(await client.getCatalog());

  const write = { epoch: stream.firstEvent.snapshot.epoch, receiptId: 'r-1' };
  const additions = [{ id: 'l-1', productId: 'espresso', qty: 1, note: '' }];
  const payload = { tableId: 't-1', additions, reductions: [] };
  getValue(await client.sendWrite({ ...write, id: 'w-1', kind: 'lines', baseVersion: 0, payload }));
  const { receipt } = await stream.readReceiptEvent('r-1');
  getValue(await client.checkVoucher({ receiptId: 'r-1', code: voucherCode, parts: [] }));
  const parts = [{ method: 'voucher', amountCents: receipt.totalCents, voucherCode }];
  getValue(
    await client.sendWrite({
      ...write,
      id: 'w-2',
      kind: 'pay',
      baseVersion: 1,
      payload: { parts },
    }),
  );
  await stream.readReceiptEvent('r-1');

  const pairingKey = Buffer.from(
    await nodeCipher.calculateSha256(`tableside-pairing:${code}`),
    'base64',
  );
  const secrets = {
    'device token': pairing.deviceToken,
    'device key': pairing.deviceKey,
    'decoded device key': Buffer.from(pairing.deviceKey, 'base64url'),
    'pairing key': pairingKey,
    'pairing code': code,
    'grouped pairing code': formatPairingCode(code),
    'device label': 'Annabelle',
    'product id': 'espresso',
    'product name': receipt.lines[0].name,
    'voucher code': voucherCode,
  };
  return { secrets, pairing };
}

/** Decodes each run of base64 or base64url characters, at each of its four alignments. */
function decodeBase64Runs(bytes) {
  const runs = bytes.toString('latin1').match(/[\w+/-]{8,}/g);
  return Buffer.concat(
    runs.flatMap((run) => [0, 1, 2, 3].map((offset) => Buffer.from(run.slice(offset), 'base64'))),
  );
}

let session;
let recordedBytes;

beforeAll(async () => {
  const simulator = await startSimulator({ host, port: 0 });
  const proxy = await startRecordingProxy(simulator.port);
  try {
    session = await runProtocolCalls(simulator.register.operator, { host, port: proxy.port });
    recordedBytes = proxy.getBytes();
  } finally {
    proxy.close();
    await simulator.close();
  }
});

function listSecretNames(bytes) {
  return Object.keys(session.secrets).filter((name) => bytes.includes(session.secrets[name]));
}

test('records six envelopes', () => {
  expect(recordedBytes.toString().match(/POST \/api\/v2\/envelope/g)).toHaveLength(6);
});

test('finds the kid of the unencrypted JWE header by decoding', () => {
  expect(decodeBase64Runs(recordedBytes).includes(session.pairing.deviceId)).toBe(true);
});

test('finds no secret in the recorded bytes', () => {
  expect(listSecretNames(recordedBytes)).toEqual([]);
});

test('finds no secret in the base64-decoded bytes', () => {
  expect(listSecretNames(decodeBase64Runs(recordedBytes))).toEqual([]);
});
