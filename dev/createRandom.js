/** Returns a seeded generator of numbers in (0, 1): the Park–Miller minimal standard. */
export function createRandom(seed) {
  let state = seed;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Returns a normally distributed number with standard deviation 1 (Box–Muller). */
export function drawNormal(random) {
  return Math.sqrt(-2 * Math.log(random())) * Math.cos(2 * Math.PI * random());
}
