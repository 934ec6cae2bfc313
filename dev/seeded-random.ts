/** A Lehmer generator, so that a seed always gives the same home. */
export function seededRandom(seed: number): () => number {
  const MODULUS = 2_147_483_647;
  let state = (seed * 7919 + 104_729) % MODULUS;
  return () => (state = (state * 48_271) % MODULUS) / MODULUS;
}
