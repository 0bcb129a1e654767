const SEGMENT_NAMES = ['header', 'encryptedKey', 'iv', 'ciphertext', 'tag'];

export function replaceSegment(jwe, segmentName, editSegment) {
  const segments = jwe.split('.');
  const index = SEGMENT_NAMES.indexOf(segmentName);
  return segments.with(index, editSegment(segments[index])).join('.');
}

/** Inverts one bit in the last decoded byte of a segment. */
export function flipBit(jwe, segmentName = 'ciphertext') {
  return replaceSegment(jwe, segmentName, (segment) => {
    const bytes = Buffer.from(segment, 'base64url');
    bytes[bytes.length - 1] ^= 1;
    return bytes.toString('base64url');
  });
}
