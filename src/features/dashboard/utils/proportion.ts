import Big from 'big.js';

/** Returns `amount` as a fraction of `maximum`, for drawing. A negative amount gives 0. */
export function getProportion(amount: string, maximum: string): number {
  return new Big(amount).gt(0) ? new Big(amount).div(maximum).toNumber() : 0;
}
