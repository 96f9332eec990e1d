/** Returns a number in [0, 1). */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;

/** The Park–Miller generator: the same `seed` gives the same sample diary. */
export function createRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state * 48271) % MODULUS;
    return state / MODULUS;
  };
}
