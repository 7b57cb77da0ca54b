import { createInvoice, createLineItem } from '../../../../test/factories';
import { buildInvoiceCsv } from './invoiceCsv';

function getDataRows(overrides, separator: 'point' | 'comma' = 'point') {
  return buildInvoiceCsv(createInvoice(overrides), separator)
    .split('\r\n')
    .slice(1, -1);
}

test('starts with a byte order mark and the header', () => {
  expect(buildInvoiceCsv(createInvoice(), 'point')).toMatch(
    /^\uFEFFVendor,Invoice number,.*,Amount\r\n/,
  );
});

test('an invoice without line items has one row', () => {
  expect(getDataRows({ lineItems: [] })).toEqual([
    'Nordlicht Studio,NS-2041,2026-03-14,,EUR,100.00,20.00,120.00,,,,',
  ]);
});

test('a decimal comma goes with semicolons', () => {
  expect(getDataRows({}, 'comma')).toEqual([
    'Nordlicht Studio;NS-2041;2026-03-14;;EUR;100,00;20,00;120,00;Brand workshop;1;100,00;100,00',
  ]);
});

test('quotes text that contains a delimiter or a quote', () => {
  expect(getDataRows({ vendorName: 'Smith, "Jones"' })[0]).toMatch(
    /^"Smith, ""Jones""",/,
  );
});

test('text that looks like a formula stays text, and a negative amount stays a number', () => {
  const lineItems = [createLineItem({ description: '=1+1', amount: '-12.50' })];

  expect(getDataRows({ lineItems })[0]).toMatch(/,'=1\+1,1,100\.00,-12\.50$/);
});
