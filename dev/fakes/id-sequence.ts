/** Returns a `createId` that yields `id-1`, `id-2` and so on. */
export function createIdSequence(): () => string {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `id-${idCount}`;
  };
}
