/** Rates and percent values have at most four decimals. */
export const PERCENT_DECIMALS = 4;
const PERCENT_SCALE = 10 ** PERCENT_DECIMALS;
const SCALED_HUNDRED = 100 * PERCENT_SCALE;

/** Returns `amount × numerator / denominator`, half-up, for non-negative integers. */
export function multiplyByRatio(amount, numerator, denominator) {
  const divisor = BigInt(denominator);
  return Number(
    (2n * BigInt(amount) * BigInt(numerator) + divisor) / (2n * divisor),
  );
}

function scalePercent(percent) {
  return Math.round(percent * PERCENT_SCALE);
}

export function calculatePercentage(amount, percent) {
  return multiplyByRatio(amount, scalePercent(percent), SCALED_HUNDRED);
}

/** Returns the tax contained in `grossAmount` at `taxRate` percent. */
export function calculateIncludedTax(grossAmount, taxRate) {
  const scaledRate = scalePercent(taxRate);
  return multiplyByRatio(grossAmount, scaledRate, SCALED_HUNDRED + scaledRate);
}

/** Splits `amount` by `weights` with cumulative rounding, so the shares sum to it. */
export function allocateAmount(amount, weights) {
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  if (amount === 0 || totalWeight === 0) {
    return weights.map(() => 0);
  }
  let cumulativeWeight = 0;
  let allocatedAmount = 0;
  return weights.map(weight => {
    cumulativeWeight += weight;
    const share =
      multiplyByRatio(amount, cumulativeWeight, totalWeight) - allocatedAmount;
    allocatedAmount += share;
    return share;
  });
}

/** Rounds half-up to a multiple of `increment`; an increment of 0 rounds nothing. */
export function roundToIncrement(amount, increment) {
  return increment > 0
    ? multiplyByRatio(amount, 1, increment) * increment
    : amount;
}
