import { getCurrencyOptions, getLocaleCurrency } from './currencies';

test.each([
  ['fr-CH', 'CHF'],
  ['es-ES', 'EUR'],
  ['zh-Hant-TW', 'TWD'],
  ['en', 'USD'],
])('the currency of %s is %s', (locale, expected) => {
  expect(getLocaleCurrency(locale)).toBe(expected);
});

test('the options include a current currency that is not on offer', () => {
  expect(getCurrencyOptions('MUR')).toContainEqual({
    label: 'MUR',
    value: 'MUR',
  });
});
