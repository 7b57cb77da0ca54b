test('plurals work without Intl.PluralRules, which Hermes lacks', () => {
  jest.replaceProperty(
    globalThis,
    'Intl',
    Object.create(Intl, { PluralRules: { value: undefined } }),
  );
  const { i18n } = require('.');

  const labels = [1, 2].map(count =>
    i18n.t('common.invoiceCount', { count, lng: 'es' }),
  );

  expect(labels).toEqual(['1 factura', '2 facturas']);
});
