import { useMemo, useState } from 'react';
import {
  useInvoiceList,
  useInvoiceTotals,
  useSync,
} from '../../../services/data';
import type { DateRange } from '../../../shared/utils';
import { useWorkspaceUploads } from '../../upload';
import { buildListEntries } from '../utils/listEntries';
import type { ListEntry } from '../utils/listEntries';
import { SORT_ORDERS } from '../utils/listFilters';
import type { SortOrder } from '../utils/listFilters';
import { useListFilters } from './useListFilters';
import type { ListFilterState } from './useListFilters';
import { useRowSelection } from './useRowSelection';
import type { RowSelection } from './useRowSelection';

export type ListStatus = 'loading' | 'error' | 'empty' | 'noResults' | 'ready';

export interface InvoiceListState {
  status: ListStatus;
  entries: ListEntry[];
  totals: ReturnType<typeof useInvoiceTotals>['data'];
  filterState: ListFilterState;
  selection: RowSelection;
  sortOrder: SortOrder;
  setSortOrder: (sortOrder: SortOrder) => void;
  isRefreshing: boolean;
  refresh: () => void;
  loadMore: () => void;
}

export function useInvoiceListScreen(
  requestedRange: DateRange | undefined,
): InvoiceListState {
  const filterState = useListFilters(requestedRange);
  const selection = useRowSelection(filterState.filter);
  const [sortOrder, setSortOrder] = useState<SortOrder>('newest');
  const sort = SORT_ORDERS[sortOrder];
  const list = useInvoiceList(filterState.filter, sort);
  const totals = useInvoiceTotals(filterState.filter);
  const sync = useSync();
  const hasUploads = useWorkspaceUploads().length > 0;

  // Until a new sort order has loaded, the rows are still in the previous one.
  const [hasMonthSections, setHasMonthSections] = useState(true);
  if (!list.isPlaceholderData && hasMonthSections !== (sort.field === 'date')) {
    setHasMonthSections(sort.field === 'date');
  }
  const entries = useMemo(
    () => buildListEntries(list.data ?? [], hasMonthSections),
    [list.data, hasMonthSections],
  );

  function getStatus(): ListStatus {
    if (entries.length > 0) {
      return 'ready';
    }
    if (list.isError || (!sync.hasSynced && sync.hasFailed)) {
      return 'error';
    }
    if (list.isPending || !sync.hasSynced) {
      return 'loading';
    }
    if (filterState.isFiltered) {
      return 'noResults';
    }
    return hasUploads ? 'ready' : 'empty';
  }

  return {
    status: getStatus(),
    entries,
    totals: totals.data,
    filterState,
    selection,
    sortOrder,
    setSortOrder,
    isRefreshing: sync.isRefreshing,
    refresh: () => {
      sync.refresh();
      list.refetch();
    },
    loadMore: () => {
      if (list.hasNextPage) {
        list.fetchNextPage({ cancelRefetch: false });
      }
    },
  };
}
