const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;

/** Returns a seeded Park-Miller generator, which gives the same sequence on every engine. */
export function createRandom(seed) {
  // The offset keeps the state nonzero, and the first values of small seeds apart.
  let state = ((seed + 1) * 1_000_003) % MODULUS;

  /** Returns a number from 0 up to, but excluding, 1. */
  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }
  const getInteger = (upperBound) => Math.floor(getFraction() * upperBound);
  const pickElement = (array) => array[getInteger(array.length)];

  return { getFraction, getInteger, pickElement };
}
