import {
  formatDecimal,
  formatMoney,
  formatMoneyParts,
  sumAmounts,
} from './money';

describe('formatMoney', () => {
  test.each([
    ['1428.00', 'EUR', 'en-US', '€1,428.00'],
    ['1000.05', 'EUR', 'de-DE', '1.000,05\u00a0€'],
    ['236000.00', 'INR', 'en-IN', '₹2,36,000.00'],
    ['12.30', null, 'en-US', '12.30'],
  ])(
    'writes %s %s in the style of %s',
    (amount, currency, locale, expected) => {
      expect(formatMoney(amount, currency, locale)).toBe(expected);
    },
  );

  test('uses a true minus sign, also below one unit', () => {
    expect(formatMoney('-0.50', 'EUR', 'en-US')).toBe('−€0.50');
  });

  test('keeps the cents of an amount that a double cannot hold', () => {
    expect(formatMoney('900719925474099.93', 'USD', 'en-US')).toBe(
      '$900,719,925,474,099.93',
    );
  });

  test('writes yen without decimals', () => {
    expect(formatMoney('1200.00', 'JPY', 'en-US')).toBe('¥1,200');
  });

  test('keeps the further places of a unit price', () => {
    expect(formatMoney('1.789000', 'EUR', 'en-US')).toBe('€1.789');
  });

  test('writes the fraction in the digits of the locale', () => {
    expect(formatMoney('10.05', null, 'ar-EG')).toBe('١٠٫٠٥');
  });
});

test('formatMoneyParts separates the fraction from a trailing symbol', () => {
  expect(formatMoneyParts('18240.60', 'EUR', 'de-DE')).toEqual({
    whole: '18.240',
    fraction: ',60',
    suffix: '\u00a0€',
  });
});

test('formatDecimal drops trailing zeros', () => {
  expect(formatDecimal('2.500000', 'fr-FR')).toBe('2,5');
});

test('sumAmounts adds without floating-point error', () => {
  expect(sumAmounts(['0.10', '0.20', '-0.05'])).toBe('0.25');
});
