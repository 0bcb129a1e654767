/** The limit of one response body in bytes, and of one event in characters. */
export const MAX_RESPONSE_SIZE = 8 * 1024 * 1024;

/** The register answered, but not as the protocol requires. A retry would not help. */
export class ProtocolError extends Error {
  readonly type: 'invalid_response' | 'response_too_large';

  constructor(type: ProtocolError['type'], options?: ErrorOptions) {
    super(`The response violates the protocol: ${type}`, options);
    this.type = type;
  }
}

/** Calls onChunk with each decoded chunk of the body until the body ends. */
export async function readChunks(
  response: Response,
  onChunk: (text: string, byteCount: number) => void,
): Promise<void> {
  if (!response.body) return;
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    onChunk(decoder.decode(chunk.value, { stream: true }), chunk.value.byteLength);
  }
}

/**
 * Returns a copy of `response` with its body in memory. This replaces ky's maxResponseSize, which
 * passes a stream to the Response constructor: React Native's Response accepts no stream.
 */
export async function bufferResponse(
  response: Response,
  onProgress?: () => void,
): Promise<Response> {
  let body = '';
  let totalByteCount = 0;
  await readChunks(response, (text, byteCount) => {
    totalByteCount += byteCount;
    if (totalByteCount > MAX_RESPONSE_SIZE) throw new ProtocolError('response_too_large');
    body += text;
    if (response.status === 200) onProgress?.();
  });
  return new Response(body || null, { status: response.status, headers: response.headers });
}
