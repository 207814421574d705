/** Returns a generator of numbers in [0, 1) that repeats for the same `seed` (Park and Miller's). */
export function createRandom(seed: number) {
  const modulus = 2 ** 31 - 1;
  let state = seed;
  return () => (state = (state * 48_271) % modulus) / modulus;
}
