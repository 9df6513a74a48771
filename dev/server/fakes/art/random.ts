import {hash} from 'node:crypto';

/** Returns a number from `min` up to, but excluding, `max`. */
export type GetRandom = (min: number, max: number) => number;

/** The same `seed` gives the same sequence. */
export function createSeededRandom(seed: string): GetRandom {
  let state = hash('sha256', seed, 'buffer').readUInt32BE();
  return (min, max) => {
    // A linear congruential generator with the constants of Numerical Recipes.
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return min + (state / 2 ** 32) * (max - min);
  };
}
