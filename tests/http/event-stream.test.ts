import {
  collectEvents,
  createStreamingClient,
  createStubbedClient,
  encodeEvents,
  OVERSIZED_TEXT,
  TIMESTAMP,
} from './fixtures';

const HEARTBEAT = { type: 'heartbeat', serverTime: TIMESTAMP };

test('reports the end of the stream as unreachable', async () => {
  const result = await collectEvents(createStreamingClient([encodeEvents(HEARTBEAT)]));

  expect(result).toEqual({ events: [HEARTBEAT], error: { type: 'unreachable' } });
});

test('decodes an event that arrives one byte at a time', async () => {
  const event = { type: 'ui.updated', uiRelease: { version: 'Frühjahr €' } };
  const chunks = [...encodeEvents(event)].map((byte) => Buffer.of(byte));

  const { events } = await collectEvents(createStreamingClient(chunks));

  expect(events).toEqual([event]);
});

test('skips an unknown event type', async () => {
  const client = createStreamingClient([encodeEvents({ type: 'course.fired' }, HEARTBEAT)]);

  expect((await collectEvents(client)).events).toEqual([HEARTBEAT]);
});

test.each([
  ['data that is not JSON', 'invalid_response', 'data: {"type":\n\n'],
  ['a malformed known event', 'invalid_response', 'data: {"type":"receipt.updated"}\n\n'],
  ['an oversized event', 'response_too_large', `data: ${OVERSIZED_TEXT}\n\n`],
  ['an oversized unterminated event', 'response_too_large', `data: ${OVERSIZED_TEXT}`],
])('ends at %s with %s', async (_, type, text) => {
  const client = createStreamingClient([Buffer.from(text), encodeEvents(HEARTBEAT)]);

  expect(await collectEvents(client)).toMatchObject({ events: [], error: { type } });
});

test('rejects a 200 response of another media type', async () => {
  const { error } = await collectEvents(createStubbedClient(200, '<html></html>'));

  expect(error.type).toBe('invalid_response');
});

test('delivers no event after an abort', async () => {
  const controller = new AbortController();
  const onEvent = jest.fn(() => controller.abort());
  const client = createStreamingClient([encodeEvents(HEARTBEAT, HEARTBEAT)]);

  await client.streamEvents(onEvent, controller.signal);

  expect(onEvent).toHaveBeenCalledTimes(1);
});

test('reports each chunk of an incomplete event as progress', async () => {
  const onProgress = jest.fn();
  const client = createStreamingClient([Buffer.from('data: {"ty'), Buffer.from('pe":')]);

  await client.streamEvents(jest.fn(), new AbortController().signal, onProgress);

  expect(onProgress).toHaveBeenCalledTimes(2);
});
