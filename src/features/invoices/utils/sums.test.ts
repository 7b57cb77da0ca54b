import { findSumMismatches, isBalanced } from './sums';

const createItem = amount => ({ kind: 'item' as const, amount });
const createAdjustment = amount => ({ kind: 'adjustment' as const, amount });
const amounts = {
  lineItems: [createItem('100.00')],
  subtotal: '100.00',
  tax: '20.00',
  total: '120.00',
};

test('a difference of exactly 0.02 passes', () => {
  expect(isBalanced({ ...amounts, total: '120.02' })).toBe(true);
});

test('items that exceed the subtotal are a mismatch', () => {
  expect(
    findSumMismatches({ ...amounts, lineItems: [createItem('100.50')] }),
  ).toEqual([
    {
      rule: 'linesToSubtotal',
      field: 'subtotal',
      computed: '100.50',
      stated: '100.00',
      difference: '0.50',
    },
  ]);
});

test('adjustments count towards the total only', () => {
  const lineItems = [createItem('100.00'), createAdjustment('-5.00')];

  expect(isBalanced({ ...amounts, lineItems, total: '115.00' })).toBe(true);
});

test('without a subtotal the lines include the tax', () => {
  expect(isBalanced({ ...amounts, subtotal: null, total: '100.00' })).toBe(
    true,
  );
});

test('a total with nothing to check it against is not called balanced', () => {
  expect(isBalanced({ ...amounts, lineItems: [], subtotal: null })).toBe(false);
});
