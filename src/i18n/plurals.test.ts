test.each([
  ['es', ['0 facturas', '1 factura', '2 facturas']],
  ['fr', ['0 facture', '1 facture', '2 factures']],
])(
  'plurals in %s work without Intl.PluralRules, which Hermes lacks',
  (lng, expected) => {
    jest.resetModules();
    jest.replaceProperty(
      globalThis,
      'Intl',
      Object.create(Intl, {
        PluralRules: { value: undefined, writable: true },
      }),
    );
    const { i18n } = require('.');

    const labels = [0, 1, 2].map(count =>
      i18n.t('common.invoiceCount', { count, lng }),
    );

    expect(labels).toEqual(expected);
  },
);
