import {
  CLOSED_RECEIPT,
  createClient,
  createStreamingClient,
  createStubbedClient,
  createStubbedFetch,
  decryptRequest,
  TIMESTAMP,
} from './fixtures';

const resumePoint = { epoch: 'epoch-1', sequenceNumber: 1 };

const DELTA = {
  epoch: 'epoch-1',
  sequenceNumber: 2,
  baseSequenceNumber: 1,
  serverTime: TIMESTAMP,
  catalogVersion: 1,
  uiRelease: null,
  receipts: [CLOSED_RECEIPT],
};

function pollDelta(delta, options = { resumePoint }) {
  return createStubbedClient(200, delta).getSnapshot(null, undefined, options);
}

test('sends the resume point inside the envelope', async () => {
  const fetch = createStubbedFetch(200, DELTA);

  await createClient(fetch).getSnapshot(null, undefined, { resumePoint });

  const { head } = await decryptRequest(fetch.mock.calls[0][1].body);
  expect(head.headers).toMatchObject({ 'resume-epoch': 'epoch-1', 'resume-sequence-number': '1' });
});

test('accepts a delta that continues the resume point', async () => {
  expect(await pollDelta(DELTA)).toMatchObject({ ok: true, value: { snapshot: DELTA } });
});

test('rejects a delta for a request without a resume point', async () => {
  expect(await pollDelta(DELTA, {})).toEqual({ ok: false, error: { type: 'invalid_response' } });
});

describe.each([
  ['of another epoch', { epoch: 'epoch-2' }],
  ['that starts after the resume point', { baseSequenceNumber: 2 }],
  ['that ends before the resume point', { sequenceNumber: 0 }],
  ['with a receipt without its id', { receipts: [{ ...CLOSED_RECEIPT, id: null }] }],
  [
    'with a receipt without its sequenceNumber',
    { receipts: [{ ...CLOSED_RECEIPT, sequenceNumber: null }] },
  ],
])('a delta %s', (_, fields) => {
  const snapshot = { ...DELTA, ...fields };

  test('fails the poll', async () => {
    expect(await pollDelta(snapshot)).toEqual({ ok: false, error: { type: 'invalid_response' } });
  });

  test('ends the stream without an event', async () => {
    const onEvent = jest.fn();
    const client = createStreamingClient([{ type: 'snapshot', snapshot }]);

    const error = await client.streamEvents(onEvent, new AbortController().signal, { resumePoint });

    expect([error.type, onEvent.mock.calls]).toEqual(['invalid_response', []]);
  });
});
