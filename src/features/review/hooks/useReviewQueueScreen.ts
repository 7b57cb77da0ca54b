import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Invoice } from '../../../services/api';
import { useReviewQueue, useSync } from '../../../services/data';
import type { InvoiceListItem } from '../../../services/data';
import { getReviewRouteName } from '../../invoices';

interface ReviewQueueState {
  invoices: InvoiceListItem[];
  isLoading: boolean;
  isError: boolean;
  isRefreshing: boolean;
  refresh: () => void;
  openInvoice: (invoice: Invoice) => void;
}

export function useReviewQueueScreen(): ReviewQueueState {
  const navigation = useNavigation();
  const queue = useReviewQueue();
  const sync = useSync();
  return {
    invoices: queue.data ?? [],
    isLoading: queue.isPending || !sync.hasSynced,
    isError: queue.isError || (!sync.hasSynced && sync.hasFailed),
    isRefreshing: sync.isRefreshing,
    refresh: () => {
      sync.refresh();
      queue.refetch();
    },
    openInvoice: useCallback(
      invoice =>
        navigation.navigate(getReviewRouteName(invoice), {
          invoiceId: invoice.id,
          isInReviewQueue: true,
        }),
      [navigation],
    ),
  };
}
