import { createHash } from 'node:crypto';

/** Every value is a hash of `seed` and a counter, so a seed always yields the same sequence. */
export function createRandom(seed) {
  let counter = 0;
  const drawBytes = () => createHash('sha256').update(`${seed}/${counter++}`).digest();
  const drawFraction = () => drawBytes().readUInt32BE() / 2 ** 32;
  const drawInteger = (min, max) => min + Math.floor(drawFraction() * (max - min + 1));

  return {
    /** Both bounds are inclusive. */
    drawInteger,
    drawBoolean: (probability = 0.5) => drawFraction() < probability,
    drawId: () =>
      drawBytes()
        .toString('hex', 0, 16)
        .replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-'),
    /** Returns undefined for an empty list. */
    pickItem: (items) => items[drawInteger(0, items.length - 1)],
    /** Returns a key of `entries`, with a probability proportional to the `weight` of its value. */
    pickWeightedKey(entries) {
      const totalWeight = Object.values(entries).reduce((sum, { weight }) => sum + weight, 0);
      let remainder = drawFraction() * totalWeight;
      return Object.keys(entries).find((key) => (remainder -= entries[key].weight) < 0);
    },
  };
}
