import {sumBy} from '@tillwell/core';

const MODULUS = 2147483647;
const MULTIPLIER = 48271;

/** A seeded Lehmer generator, so the demo shop differs only by date. */
export function createRandom(seed) {
  let state = seed;
  function getFraction() {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  }

  return {
    getFraction,
    drawChance: probability => getFraction() < probability,
    pickItem(items, getWeight = () => 1) {
      let remainingWeight = getFraction() * sumBy(items, getWeight);
      return items.find(item => (remainingWeight -= getWeight(item)) < 0);
    },
  };
}
