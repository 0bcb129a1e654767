import { once } from 'node:events';
import { createServer, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import type { RegisterClient } from '@/register/register-client';
import {
  createClient,
  encryptResponse,
  OVERSIZED_JWE,
  PAY_REQUEST,
  PAY_RESPONSE,
} from './fixtures';

let server: Server;
let client: RegisterClient;

beforeEach(async () => {
  server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  client = createClient(fetch, (server.address() as AddressInfo).port);
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

async function acceptRequest(): Promise<ServerResponse> {
  const [, response] = await once(server, 'request');
  return response;
}

test('rejects a redirect without following it', async () => {
  const paths: unknown[] = [];
  server.on('request', (request, response) => {
    paths.push(request.url);
    response.writeHead(307, { location: '/login' }).end();
  });

  const result = await client.sendWrite(PAY_REQUEST);

  expect(result).toMatchObject({ error: { type: 'invalid_response' } });
  expect(paths).toEqual(['/api/v2/envelope']);
});

test('retries a write whose connection closes in the middle of the body', async () => {
  const call = client.sendWrite(PAY_REQUEST);

  const firstResponse = await acceptRequest();
  firstResponse.write('eyJhbGci', () => firstResponse.destroy());
  const secondResponse = await acceptRequest();
  secondResponse.end(await encryptResponse(await text(secondResponse.req), 200, PAY_RESPONSE));

  expect(await call).toEqual({ ok: true, value: PAY_RESPONSE });
});

test('closes the connection of an oversized body that never ends', async () => {
  const call = client.getCatalog();

  const response = await acceptRequest();
  response.write(OVERSIZED_JWE);
  await once(response, 'close');

  expect(await call).toMatchObject({ error: { type: 'response_too_large' } });
});

test('closes the connection of an aborted stream', async () => {
  const controller = new AbortController();
  const streamEnd = client.streamEvents(jest.fn(), controller.signal);
  const response = await acceptRequest();

  controller.abort();
  await once(response, 'close');

  expect(await streamEnd).toMatchObject({ type: 'unreachable' });
});
