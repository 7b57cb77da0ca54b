export const dashboard = {
  period: 'Period',
  units: {
    month: 'Month',
    year: 'Year',
  },
  spentIn: 'Spent in {{period}}',
  previous: {
    month: 'Previous month',
    year: 'Previous year',
  },
  next: {
    month: 'Next month',
    year: 'Next year',
  },
  chartTitle: {
    month: 'By day',
    year: 'By month',
  },
  previousBar: {
    month: 'Previous day with invoices',
    year: 'Previous month with invoices',
  },
  nextBar: {
    month: 'Next day with invoices',
    year: 'Next month with invoices',
  },
  openBar: 'See invoices: {{name}}, {{amount}}',
  taxPaid: 'Tax paid',
  topVendors: 'Top vendors',
  parsesUsed: '{{used}} of {{limit}} parses used',
  upgrade: 'Upgrade',
  noInvoices: {
    title: 'No invoices yet',
    message: 'Add your first invoice, and your spending shows up here.',
    action: 'Upload',
  },
  nothingSummed: {
    title: 'No totals yet',
    message: 'Your spending shows up here once an invoice has been read.',
    action: 'See invoices',
  },
  emptyPeriod: {
    title: 'Nothing spent in {{period}}',
    message: 'None of your invoices is dated in this period.',
    action: 'Show latest spending',
  },
};
