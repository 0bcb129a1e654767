import {
  collectEvents,
  createStreamingClient,
  createStubbedClient,
  OVERSIZED_JWE,
  OVERSIZED_TEXT,
  TIMESTAMP,
} from './fixtures';

const HEARTBEAT = { type: 'heartbeat', serverTime: TIMESTAMP };

test('reports the end of the stream as unreachable', async () => {
  const result = await collectEvents(createStreamingClient([HEARTBEAT]));

  expect(result).toEqual({ events: [HEARTBEAT], error: { type: 'unreachable' } });
});

test('decodes an event that arrives one byte at a time', async () => {
  const event = { type: 'ui.updated', uiRelease: { version: 'Frühjahr €' } };

  const { events } = await collectEvents(createStreamingClient([event], (text) => [...text]));

  expect(events).toEqual([event]);
});

test('skips an unknown event type', async () => {
  const client = createStreamingClient([{ type: 'course.fired' }, HEARTBEAT]);

  expect((await collectEvents(client)).events).toEqual([HEARTBEAT]);
});

test.each([
  ['data that is not JSON', 'invalid_response', '{"type":'],
  ['a malformed known event', 'invalid_response', { type: 'receipt.updated' }],
  ['an oversized event', 'response_too_large', OVERSIZED_TEXT],
])('ends at %s with %s', async (_, type, event) => {
  const client = createStreamingClient([event, HEARTBEAT]);

  expect(await collectEvents(client)).toMatchObject({ events: [], error: { type } });
});

test('ends at an oversized unterminated event', async () => {
  const client = createStreamingClient([], () => [`data: ${OVERSIZED_JWE}`]);

  expect((await collectEvents(client)).error.type).toBe('response_too_large');
});

test('rejects a 200 response of another media type', async () => {
  const { error } = await collectEvents(createStubbedClient(200, '<html></html>'));

  expect(error.type).toBe('invalid_response');
});

test('delivers no event after an abort', async () => {
  const controller = new AbortController();
  const onEvent = jest.fn(() => controller.abort());
  const client = createStreamingClient([HEARTBEAT, HEARTBEAT]);

  await client.streamEvents(onEvent, controller.signal);

  expect(onEvent).toHaveBeenCalledTimes(1);
});

test('reports each chunk of an incomplete event as progress', async () => {
  const onProgress = jest.fn();
  const client = createStreamingClient([], () => ['data: eyJh', 'bGci']);

  await client.streamEvents(jest.fn(), new AbortController().signal, { onProgress });

  expect(onProgress).toHaveBeenCalledTimes(2);
});
