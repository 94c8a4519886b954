/** Returns a number in [0, 1). */
export type Random = () => number;

/** A Park–Miller generator, so that the same `seed` always gives the same school. */
export function createRandom(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** A `skew` above 1 favours the first items. */
export function pickItem<Item>(random: Random, items: readonly Item[], skew = 1): Item {
  const item = items[Math.floor(random() ** skew * items.length)];
  if (item === undefined) throw new Error('items is empty');
  return item;
}
