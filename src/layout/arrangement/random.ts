/** Returns numbers from 0 up to, but excluding, 1. */
export type Random = () => number;

const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48271;

/** The Park-Miller generator. A fixed `seed` makes the layout deterministic. */
export function createRandom(seed: number): Random {
  let state = (seed * MULTIPLIER) % MODULUS;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
