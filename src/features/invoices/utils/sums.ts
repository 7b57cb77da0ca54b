import Big from 'big.js';
import type { Invoice, LineItem } from '../../../services/api';
import { AMOUNT_PLACES, sumAmounts } from '../../../shared/utils';

/** The server's status rule accepts the same difference. */
const SUM_TOLERANCE = '0.02';

export interface InvoiceAmounts
  extends Pick<Invoice, 'subtotal' | 'tax' | 'total'> {
  lineItems: Pick<LineItem, 'kind' | 'amount'>[];
}

/** Compares the `stated` value of `field` with the value `computed` from other amounts. */
export interface SumCheck {
  rule: 'linesToSubtotal' | 'linesToTotal' | 'subtotalToTotal';
  field: 'subtotal' | 'total';
  computed: string;
  stated: string | null;
}

export interface SumMismatch extends SumCheck {
  stated: string;
  difference: string;
}

/** The checks that apply. Without a subtotal, the lines include tax and sum to the total. */
export function getSumChecks({
  lineItems,
  subtotal,
  tax,
  total,
}: InvoiceAmounts): SumCheck[] {
  const items = lineItems
    .filter(line => line.kind === 'item')
    .map(line => line.amount);
  const adjustments = lineItems
    .filter(line => line.kind === 'adjustment')
    .map(line => line.amount);
  if (subtotal === null) {
    const computed = sumAmounts([...items, ...adjustments]);
    return items.length > 0
      ? [{ rule: 'linesToTotal', field: 'total', computed, stated: total }]
      : [];
  }
  const totalCheck: SumCheck = {
    rule: 'subtotalToTotal',
    field: 'total',
    computed: sumAmounts([subtotal, ...adjustments, tax ?? '0']),
    stated: total,
  };
  const lineCheck: SumCheck = {
    rule: 'linesToSubtotal',
    field: 'subtotal',
    computed: sumAmounts(items),
    stated: subtotal,
  };
  return items.length > 0 ? [lineCheck, totalCheck] : [totalCheck];
}

export function findSumMismatches(amounts: InvoiceAmounts): SumMismatch[] {
  return getSumChecks(amounts).flatMap(({ stated, ...check }) => {
    if (stated === null) {
      return [];
    }
    const difference = new Big(check.computed).minus(stated).abs();
    return difference.gt(SUM_TOLERANCE)
      ? [{ ...check, stated, difference: difference.toFixed(AMOUNT_PLACES) }]
      : [];
  });
}

/** True if the total could be checked and every check passes. */
export function isBalanced(amounts: InvoiceAmounts): boolean {
  return (
    amounts.total !== null &&
    getSumChecks(amounts).length > 0 &&
    findSumMismatches(amounts).length === 0
  );
}
