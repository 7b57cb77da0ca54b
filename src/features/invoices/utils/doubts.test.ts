import { createEvidence, createInvoice } from '../../../../test/factories';
import { findFieldDoubts, getChoiceChanges } from './doubts';

function getDoubtfulFields(overrides) {
  return findFieldDoubts(
    createInvoice({ status: 'needs_review', ...overrides }),
  ).map(doubt => doubt.field);
}

test('a field below the confidence threshold is doubtful', () => {
  const fieldEvidence = [
    createEvidence({ field: 'total', confidence: 0.69 }),
    createEvidence({ field: 'tax', confidence: 0.7 }),
  ];

  expect(getDoubtfulFields({ fieldEvidence })).toEqual(['total']);
});

test('a missing date is doubtful, but a missing number is not', () => {
  expect(getDoubtfulFields({ invoiceDate: null, invoiceNumber: null })).toEqual(
    ['invoiceDate'],
  );
});

test('an assumed currency is doubtful', () => {
  expect(getDoubtfulFields({ isCurrencyAssumed: true })).toEqual(['currency']);
});

test('a parsed invoice has no doubts', () => {
  expect(getDoubtfulFields({ status: 'parsed', invoiceDate: null })).toEqual(
    [],
  );
});

test('choosing the extracted value changes nothing', () => {
  expect(getChoiceChanges(createInvoice(), { total: '120.00' })).toEqual({});
});

test('choosing another tax also changes the only tax line', () => {
  const invoice = createInvoice({
    taxLines: [{ rate: '20', netAmount: null, taxAmount: '20.00' }],
  });

  expect(getChoiceChanges(invoice, { tax: '19.00' }).taxLines).toEqual([
    { rate: '20', netAmount: null, taxAmount: '19.00' },
  ]);
});
