import { useState } from 'react';

import {
  type CurrencyTotal,
  useInvoiceCount,
  useIsOnline,
  usePreferences,
  useSpendingDateRange,
  useSpendingSummary,
  useSync,
  type VendorTotal,
} from '../../../services/data';
import { useWorkspaceUploads } from '../../upload';
import { type ChartBar, createChartBars } from '../utils/chartBars';
import { type DashboardPeriod, useDashboardPeriod } from './useDashboardPeriod';

export type DashboardState =
  | 'loading'
  | 'error'
  | 'noInvoices'
  | 'nothingSummed'
  | 'emptyPeriod'
  | 'ready';

export interface Dashboard {
  state: DashboardState;
  isOnline: boolean;
  period: DashboardPeriod;
  currencies: CurrencyTotal[];
  /** Drives the headline, the chart and the vendors. Zero in an empty period. */
  selectedTotal: CurrencyTotal;
  bars: ChartBar[];
  topVendors: VendorTotal[];
  selectCurrency(currency: string): void;
  showLatestInvoice(): void;
  retry(): void;
}

export function useDashboard(): Dashboard {
  const sync = useSync();
  const isOnline = useIsOnline();
  const { defaultCurrency } = usePreferences();
  const uploads = useWorkspaceUploads();
  const invoiceCount = useInvoiceCount({});
  const invoiceDates = useSpendingDateRange();
  const period = useDashboardPeriod(invoiceDates.data ?? null);
  const summary = useSpendingSummary(
    period.range,
    period.unit === 'year' ? 'month' : 'day',
  );
  const [chosenCurrency, selectCurrency] = useState<string>();

  const queries = [invoiceCount, invoiceDates, summary];
  const {
    currencies = [],
    intervals = {},
    topVendors = [],
  } = summary.data ?? {};
  const selectedTotal = currencies.find(
    ({ currency }) => currency === chosenCurrency,
  ) ??
    currencies[0] ?? {
      currency: defaultCurrency,
      total: '0.00',
      tax: '0.00',
      invoiceCount: 0,
    };

  function getState(): DashboardState {
    const hasFirstSyncFailed =
      !sync.hasSynced && (sync.hasFailed || !isOnline) && !sync.isRefreshing;
    if (queries.some(query => query.isError)) {
      return 'error';
    }
    if (queries.some(query => query.isPending)) {
      return 'loading';
    }
    if (!sync.hasSynced) {
      return hasFirstSyncFailed ? 'error' : 'loading';
    }
    if (invoiceDates.data === null) {
      return invoiceCount.data === 0 && uploads.length === 0
        ? 'noInvoices'
        : 'nothingSummed';
    }
    if (currencies.length > 0) {
      return 'ready';
    }
    // Placeholder data belongs to the previous period.
    return summary.isPlaceholderData ? 'loading' : 'emptyPeriod';
  }

  return {
    state: getState(),
    isOnline,
    period,
    currencies,
    selectedTotal,
    bars: createChartBars(
      period.unit,
      period.range,
      intervals,
      selectedTotal.currency,
    ),
    topVendors: topVendors.filter(
      vendor => vendor.currency === selectedTotal.currency,
    ),
    selectCurrency,
    showLatestInvoice: () =>
      invoiceDates.data && period.showDate(invoiceDates.data.to),
    retry: () => {
      sync.refresh();
      queries.forEach(query => query.refetch());
    },
  };
}
