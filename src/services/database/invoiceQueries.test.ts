import {
  createInvoice,
  createLineItem,
  createWorkspace,
  WORKSPACE_ID,
} from '../../../test/factories';
import { openTestDatabase } from '../../../test/testDatabase';
import type { Invoice } from '../api';
import {
  deleteInvoices,
  findInvoice,
  findSummedDateRange,
  getInvoiceSelection,
  getInvoiceTotals,
  type InvoiceSort,
  listInvoices,
  listTopVendors,
  prepareDatabase,
  replaceWorkspaces,
  saveInvoiceIfNewer,
  saveInvoices,
  sumInvoicesByInterval,
} from '.';

const NEWEST_FIRST: InvoiceSort = { field: 'date', direction: 'desc' };
const MARCH = { from: '2026-03-01', to: '2026-03-31' };

async function createDatabase(invoices: Partial<Invoice>[]) {
  const database = await openTestDatabase();
  await prepareDatabase(database);
  await replaceWorkspaces(database, [
    createWorkspace(),
    createWorkspace({ id: 'workspace-2' }),
  ]);
  await saveInvoices(
    database,
    invoices.map(invoice => createInvoice(invoice)),
  );
  return database;
}

async function listIds(invoices: Partial<Invoice>[], request) {
  const items = await listInvoices(
    await createDatabase(invoices),
    WORKSPACE_ID,
    { filter: {}, sort: NEWEST_FIRST, ...request },
  );
  return items.map(item => item.id);
}

describe('search', () => {
  const invoices = [
    { id: 'vendor', vendorName: 'CAFÉ MÜLLER' },
    { id: 'number', invoiceNumber: 'RE_2026/77' },
    { id: 'line', lineItems: [createLineItem({ description: '100% cotton' })] },
    { id: 'cyrillic', vendorName: "О'КЕЙ" },
    { id: 'typographic', vendorName: 'L’Atelier\u00a0Nord – Sud' },
  ];

  test.each([
    ['café mü', 'vendor'],
    [' muller ', 'vendor'],
    ['2026/7', 'number'],
    ['COTTON', 'line'],
    ['_', 'number'],
    ['%', 'line'],
    ["о'кей", 'cyrillic'],
    ['о’кей', 'cyrillic'],
    ['café\u00a0mü', 'vendor'],
    ["l'atelier nord - sud", 'typographic'],
  ])('%p finds only the %s invoice', async (search, expectedId) => {
    expect(await listIds(invoices, { filter: { search } })).toEqual([
      expectedId,
    ]);
  });
});

describe('filters', () => {
  test('a period includes both of its ends', async () => {
    const invoices = [
      '2026-02-28',
      '2026-03-01',
      '2026-03-31',
      '2026-04-01',
    ].map(date => ({ id: date, invoiceDate: date }));
    expect(await listIds(invoices, { filter: { period: MARCH } })).toEqual([
      '2026-03-31',
      '2026-03-01',
    ]);
  });

  test('an undated invoice is filed under its upload day on the device', async () => {
    const createdAt = new Date(2026, 2, 31, 23, 59).toISOString();
    expect(
      await listIds([{ id: 'undated', invoiceDate: null, createdAt }], {
        filter: { period: MARCH },
      }),
    ).toEqual(['undated']);
  });

  test('tags combine with OR', async () => {
    const invoices = [
      { id: 'a', tagIds: ['travel'] },
      { id: 'b', tagIds: ['food', 'office'] },
      { id: 'c', tagIds: ['travel-2'] },
    ];
    expect(
      await listIds(invoices, { filter: { tagIds: ['travel', 'office'] } }),
    ).toEqual(['b', 'a']);
  });

  test('different filters combine with AND', async () => {
    const match = {
      status: 'needs_review' as const,
      uploadedBy: 'ana',
      tagIds: ['travel'],
    };
    const invoices = [
      { ...match, id: 'match' },
      { ...match, status: 'parsed' as const },
      { ...match, uploadedBy: 'ben' },
      { ...match, tagIds: [] },
    ];
    const filter = {
      statuses: ['needs_review'],
      uploadedBy: 'ana',
      tagIds: ['travel'],
    };
    expect(await listIds(invoices, { filter })).toEqual(['match']);
  });

  test("another workspace's invoices are excluded", async () => {
    expect(await listIds([{ workspaceId: 'workspace-2' }], {})).toEqual([]);
  });
});

describe('order', () => {
  const invoices = [
    { id: 'a', vendorName: 'Zeta', total: '9.00', invoiceDate: '2026-03-02' },
    {
      id: 'b',
      vendorName: 'école',
      total: '100.00',
      invoiceDate: '2026-03-03',
    },
    { id: 'c', vendorName: null, total: null, invoiceDate: '2026-03-01' },
  ];

  test.each([
    ['date', 'asc', 'cab'],
    ['date', 'desc', 'bac'],
    ['total', 'asc', 'abc'],
    ['total', 'desc', 'bac'],
    ['vendor', 'asc', 'bac'],
    ['vendor', 'desc', 'abc'],
  ])('%s %s lists %s', async (field, direction, expectedIds) => {
    expect(await listIds(invoices, { sort: { field, direction } })).toEqual([
      ...expectedIds,
    ]);
  });

  test('a page starts at its offset', async () => {
    expect(await listIds(invoices, { offset: 1, limit: 1 })).toEqual(['a']);
  });
});

describe('sums', () => {
  const getTotals = async invoices =>
    getInvoiceTotals(await createDatabase(invoices), WORKSPACE_ID, {});

  test('currencies are summed separately, the most used first', async () => {
    const { currencies } = await getTotals([
      { currency: 'EUR', total: '120.00', tax: '20.00' },
      { currency: 'USD', total: '0.10', tax: null },
      {
        currency: 'USD',
        total: '0.20',
        tax: '0.02',
        invoiceDate: '2026-04-01',
      },
    ]);
    expect(currencies).toEqual([
      { currency: 'USD', total: '0.30', tax: '0.02', invoiceCount: 2 },
      { currency: 'EUR', total: '120.00', tax: '20.00', invoiceCount: 1 },
    ]);
  });

  test('only parsed and needs_review invoices are summed', async () => {
    const totals = await getTotals(
      ['parsed', 'needs_review', 'failed', 'extracting'].map(status => ({
        status,
        total: '1.00',
      })),
    );
    expect(totals).toMatchObject({
      invoiceCount: 4,
      currencies: [{ total: '2.00' }],
    });
  });

  test('a credit note reduces the sum', async () => {
    expect(
      (await getTotals([{ total: '100.00' }, { total: '-24.50' }]))
        .currencies[0].total,
    ).toBe('75.50');
  });

  test('a sum beyond 2^53 hundredths is exact', async () => {
    const { currencies } = await getTotals(
      Array(201).fill({ total: '999999999999.99' }),
    );
    expect(currencies[0].total).toBe('200999999999997.99');
  });

  test.each([
    ['month', ['2026-03']],
    ['day', ['2026-03-02', '2026-03-14']],
  ] as const)('sums by %s are keyed %p', async (interval, expectedKeys) => {
    const database = await createDatabase([
      { invoiceDate: '2026-03-02' },
      { invoiceDate: '2026-03-14' },
    ]);
    const { intervals } = await sumInvoicesByInterval(
      database,
      WORKSPACE_ID,
      {},
      interval,
    );
    expect(Object.keys(intervals)).toEqual(expectedKeys);
  });

  test('the summed date range ignores failed invoices', async () => {
    const database = await createDatabase([
      { invoiceDate: '2025-01-05' },
      { invoiceDate: '2026-03-14' },
      { invoiceDate: '2030-01-01', status: 'failed' },
    ]);
    expect(await findSummedDateRange(database, WORKSPACE_ID)).toEqual({
      from: '2025-01-05',
      to: '2026-03-14',
    });
  });
});

describe('top vendors', () => {
  async function listVendors(invoices, limit = 5) {
    const vendors = await listTopVendors(
      await createDatabase(invoices),
      WORKSPACE_ID,
      MARCH,
      limit,
    );
    return vendors.map(({ vendorName, total }) => `${vendorName} ${total}`);
  }

  test('one vendor record is one row, under its latest name', async () => {
    const invoices = [
      {
        vendorId: 'vendor-1',
        vendorName: 'Nordlicht GmbH',
        invoiceDate: '2026-03-20',
      },
      {
        vendorId: 'vendor-1',
        vendorName: 'NL Studio',
        invoiceDate: '2026-03-02',
      },
    ];
    expect(await listVendors(invoices)).toEqual(['Nordlicht GmbH 240.00']);
  });

  test('names without a vendor record are grouped regardless of case', async () => {
    expect(
      await listVendors([{ vendorName: 'Railnet' }, { vendorName: 'RAILNET' }]),
    ).toHaveLength(1);
  });

  test('the limit applies to each currency', async () => {
    const invoices = [
      { vendorName: 'Small', total: '9.00' },
      { vendorName: 'Large', total: '100.00' },
      { vendorName: 'Dollar', total: '1.00', currency: 'USD' },
    ];
    expect((await listVendors(invoices, 1)).sort()).toEqual([
      'Dollar 1.00',
      'Large 100.00',
    ]);
  });
});

test('a selection counts the invoices that are not final', async () => {
  const database = await createDatabase([
    {},
    { status: 'needs_review', duplicateOfId: 'original' },
    { status: 'queued' },
    { status: 'extracting' },
    { status: 'failed' },
  ]);
  expect(await getInvoiceSelection(database, WORKSPACE_ID, {})).toMatchObject({
    needsReviewCount: 1,
    duplicateCount: 1,
    processingCount: 2,
    failedCount: 1,
  });
});

test('a late response does not replace a newer invoice', async () => {
  const database = await createDatabase([
    { id: 'a', status: 'parsed', updatedAt: '2026-03-15T12:00:01Z' },
  ]);
  await saveInvoiceIfNewer(
    database,
    createInvoice({
      id: 'a',
      status: 'queued',
      updatedAt: '2026-03-15T12:00:00.999999Z',
    }),
  );
  expect(await findInvoice(database, 'a')).toMatchObject({ status: 'parsed' });
});

test('deleting an invoice also deletes its content', async () => {
  const database = await createDatabase([{ id: 'a' }]);
  await deleteInvoices(database, ['a']);
  expect(await findInvoice(database, 'a')).toBeNull();
});

test('migrating a current database keeps its rows', async () => {
  const database = await createDatabase([{ id: 'a' }]);
  await prepareDatabase(database);
  expect(await findInvoice(database, 'a')).not.toBeNull();
});

test('an invoice stored by schema version 1 is found with plain punctuation', async () => {
  const database = await createDatabase([{ id: 'stored' }]);
  await database.execute('UPDATE invoices SET search_text = ?', [
    'l’atelier\u00a0“nord” – sud',
  ]);
  await database.execute('PRAGMA user_version = 1');

  await prepareDatabase(database);

  const items = await listInvoices(database, WORKSPACE_ID, {
    filter: { search: `l'atelier "nord" - sud` },
    sort: NEWEST_FIRST,
  });
  expect(items.map(item => item.id)).toEqual(['stored']);
});
