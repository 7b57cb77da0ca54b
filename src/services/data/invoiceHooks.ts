import {
  type QueryKey,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DateRange } from '../../shared/utils';
import type { DeletedInvoice, Invoice } from '../api';
import {
  countInvoices,
  findInvoice,
  findSummedDateRange,
  getInvoiceSelection,
  getInvoiceTotals,
  type IntervalTotals,
  type InvoiceFilter,
  type InvoiceListItem,
  type InvoiceSelection,
  type InvoiceSort,
  type InvoiceTotals,
  listInvoices,
  listTopVendors,
  queryKeys,
  sumInvoicesByInterval,
  type SumInterval,
  type VendorTotal,
} from '../database';
import type { Database } from '../device';
import { useRuntimeServices } from './DataProvider';
import { useCurrentWorkspace } from './workspaceHooks';

export interface SpendingSummary extends IntervalTotals {
  topVendors: VendorTotal[];
}

const PAGE_SIZE = 50;
const TOP_VENDOR_COUNT = 5;
const REVIEW_FILTER: InvoiceFilter = { statuses: ['needs_review'] };

/** Keeps the previous result on screen while a filter changes, but not across workspaces. */
function keepWorkspaceData(
  workspaceId: string,
): <Data>(
  previousData: Data | undefined,
  previousQuery?: { queryKey: QueryKey },
) => Data | undefined {
  return (previousData, previousQuery) =>
    previousQuery?.queryKey.includes(workspaceId) ? previousData : undefined;
}

function useInvoiceQuery<Data>(
  key: QueryKey,
  read: (database: Database, workspaceId: string) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useRuntimeServices();
  const { id } = useCurrentWorkspace();
  return useQuery<Data>({
    queryKey: [...queryKeys.invoices, id, ...key],
    queryFn: () => read(database, id),
    placeholderData: keepWorkspaceData(id),
  });
}

export function useInvoiceList(
  filter: InvoiceFilter,
  sort: InvoiceSort,
): UseInfiniteQueryResult<InvoiceListItem[]> {
  const { database } = useRuntimeServices();
  const { id } = useCurrentWorkspace();
  return useInfiniteQuery({
    queryKey: [...queryKeys.invoices, id, 'list', filter, sort],
    queryFn: ({ pageParam }) =>
      listInvoices(database, id, {
        filter,
        sort,
        offset: pageParam,
        limit: PAGE_SIZE,
      }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length < PAGE_SIZE ? undefined : lastOffset + PAGE_SIZE,
    select: flattenPages,
    placeholderData: keepWorkspaceData(id),
  });
}

function flattenPages(data: { pages: InvoiceListItem[][] }): InvoiceListItem[] {
  return data.pages.flat();
}

export function useInvoiceTotals(
  filter: InvoiceFilter,
): UseQueryResult<InvoiceTotals> {
  return useInvoiceQuery(['totals', filter], (database, workspaceId) =>
    getInvoiceTotals(database, workspaceId, filter),
  );
}

export function useInvoiceCount(filter: InvoiceFilter): UseQueryResult<number> {
  return useInvoiceQuery(['count', filter], (database, workspaceId) =>
    countInvoices(database, workspaceId, filter),
  );
}

/** Has no placeholder data: an action on the ids must never use another filter's. */
export function useInvoiceSelection(
  filter: InvoiceFilter,
  { enabled = true } = {},
): UseQueryResult<InvoiceSelection> {
  const { database } = useRuntimeServices();
  const { id } = useCurrentWorkspace();
  return useQuery({
    queryKey: [...queryKeys.invoices, id, 'selection', filter],
    queryFn: () => getInvoiceSelection(database, id, filter),
    enabled,
  });
}

export function useReviewQueue(): UseQueryResult<InvoiceListItem[]> {
  return useInvoiceQuery(['reviewQueue'], (database, workspaceId) =>
    listInvoices(database, workspaceId, {
      filter: REVIEW_FILTER,
      sort: { field: 'date', direction: 'desc' },
    }),
  );
}

export function useReviewCount(): number {
  return useInvoiceCount(REVIEW_FILTER).data ?? 0;
}

export function useSpendingSummary(
  period: DateRange,
  interval: SumInterval,
): UseQueryResult<SpendingSummary> {
  return useInvoiceQuery(
    ['spending', period, interval],
    async (database, workspaceId) => ({
      ...(await sumInvoicesByInterval(
        database,
        workspaceId,
        { period },
        interval,
      )),
      topVendors: await listTopVendors(
        database,
        workspaceId,
        period,
        TOP_VENDOR_COUNT,
      ),
    }),
  );
}

/** The dates of the first and the last invoice in the sums. The data is null without any. */
export function useSpendingDateRange(): UseQueryResult<DateRange | null> {
  return useInvoiceQuery(['dateRange'], findSummedDateRange);
}

function createInvoiceQuery(
  database: Database,
  invoiceId: string | null,
): UseQueryOptions<Invoice | null> {
  return {
    queryKey: [...queryKeys.invoices, 'byId', invoiceId],
    queryFn:
      invoiceId === null ? skipToken : () => findInvoice(database, invoiceId),
  };
}

/** Finds an invoice of any workspace. The data is null for an unknown or deleted one. */
export function useInvoice(
  invoiceId: string | null,
): UseQueryResult<Invoice | null> {
  return useQuery(createInvoiceQuery(useRuntimeServices().database, invoiceId));
}

/** As `useInvoice`, for each of `invoiceIds`. */
export function useInvoices(
  invoiceIds: string[],
): UseQueryResult<Invoice | null>[] {
  const { database } = useRuntimeServices();
  return useQueries({
    queries: invoiceIds.map(invoiceId =>
      createInvoiceQuery(database, invoiceId),
    ),
  });
}

/** Needs a connection: deleted invoices are not kept on the device. */
export function useDeletedInvoices(): UseQueryResult<DeletedInvoice[]> {
  const { api } = useRuntimeServices();
  const { id } = useCurrentWorkspace();
  return useQuery({
    queryKey: [...queryKeys.deletedInvoices, id],
    queryFn: () => api.invoices.listDeletedInvoices(id),
    staleTime: 0,
  });
}
