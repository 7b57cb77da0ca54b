import type { ChartBar } from './chartBars';

/** Half of the narrowest column, so that two bars never claim the same point. */
const SLOP_PER_EMPTY_BAR = 4;
/** On both sides, this widens the narrowest column to 44 points. */
const MAX_SLOP = 18;

function getSlop(neighbors: ChartBar[]): number {
  const index = neighbors.findIndex(bar => bar.hasInvoices);
  return index < 0 ? MAX_SLOP : Math.min(MAX_SLOP, index * SLOP_PER_EMPTY_BAR);
}

/** Returns how far the touch target of the bar at `index` extends over the empty bars beside it. */
export function getBarHitSlop(
  bars: ChartBar[],
  index: number,
): { left: number; right: number } {
  return {
    left: getSlop(bars.slice(0, index).reverse()),
    right: getSlop(bars.slice(index + 1)),
  };
}
