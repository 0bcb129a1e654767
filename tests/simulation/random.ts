import { createHash } from 'node:crypto';
import { uniformInt } from 'pure-rand/distribution/uniformInt';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';

const PROBABILITY_RESOLUTION = 1_000_000;

export function createRandom(seed) {
  // Without the hash, consecutive seeds start with similar values.
  const generator = xoroshiro128plus(createHash('sha256').update(`${seed}`).digest().readInt32BE());

  /** Both bounds are inclusive. */
  const drawInteger = (min, max) => uniformInt(generator, min, max);

  return {
    drawInteger,
    drawBoolean: (probability) =>
      drawInteger(1, PROBABILITY_RESOLUTION) <= probability * PROBABILITY_RESOLUTION,
    /** Returns undefined if `items` is empty. */
    drawItem: (items) => items[drawInteger(0, Math.max(items.length - 1, 0))],
  };
}

/** Converts `[weight, item]` pairs to an array for `drawItem`. */
export function expandWeights(entries) {
  return entries.flatMap(([weight, item]) => Array(weight).fill(item));
}
