import { createRandom, pickItem } from '../../benchmarks/support/statistics';

/** Seeded choices. `fork` gives an independent sequence, so that one phone's timing does not shift another's. */
export function createChance(seed) {
  const random = createRandom(seed);
  return {
    occurs: (probability) => random() < probability,
    pickInteger: (min, max) => min + Math.floor(random() * (max - min + 1)),
    pickItem: (items) => pickItem(items, random),
    fork: () => createChance(1 + Math.floor(random() * 1_000_003)),
  };
}
