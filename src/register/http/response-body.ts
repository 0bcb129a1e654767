import type { TransportErrorType } from '@/register/errors';

/** The limit of one decrypted response body or event, in characters. */
export const MAX_PLAINTEXT_LENGTH = 8 * 1024 * 1024;

/** The limit of what is buffered before decryption: base64url adds a third. */
export const MAX_RESPONSE_BYTES = 12 * 1024 * 1024;

/** The response is not the encrypted message that the call expects. A retry would not help. */
export class ProtocolError extends Error {
  readonly type: Exclude<TransportErrorType, 'unreachable' | 'timeout' | 'unauthorized'>;

  constructor(type: ProtocolError['type'], options?: ErrorOptions) {
    super(`The response was rejected with ${type}`, options);
    this.type = type;
  }
}

/** Calls and awaits onChunk for each decoded chunk of the body until the body ends. */
export async function readChunks(
  response: Response,
  onChunk: (text: string, byteCount: number) => void | Promise<void>,
): Promise<void> {
  if (!response.body) return;
  const reader = response.body.getReader();
  const decoder = new TextDecoder();
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    await onChunk(decoder.decode(chunk.value, { stream: true }), chunk.value.byteLength);
  }
}

/**
 * Returns the body of `response`. This replaces ky's maxResponseSize, which passes a stream to the
 * Response constructor: React Native's Response accepts no stream.
 */
export async function readBody(response: Response, onProgress?: () => void): Promise<string> {
  let body = '';
  let totalByteCount = 0;
  await readChunks(response, (text, byteCount) => {
    totalByteCount += byteCount;
    if (totalByteCount > MAX_RESPONSE_BYTES) throw new ProtocolError('response_too_large');
    body += text;
    onProgress?.();
  });
  return body;
}
