import { useIsFocused } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useInvoiceSelection } from '../../../services/data';
import type { InvoiceFilter } from '../../../services/data';
import { useBackButton } from '../../../shared/hooks';
import { toggleItem } from '../utils/listFilters';

export interface RowSelection {
  isSelecting: boolean;
  /** Holds only invoices that `filter` matches, so that no action reaches a hidden row. */
  selectedIds: ReadonlySet<string>;
  startSelecting: () => void;
  stopSelecting: () => void;
  toggleInvoice: (invoiceId: string) => void;
  toggleAll: () => void;
}

export function useRowSelection(filter: InvoiceFilter): RowSelection {
  const [markedIds, setMarkedIds] = useState<string[] | null>(null);
  const isSelecting = markedIds !== null;
  const listedIds = useInvoiceSelection(filter, { enabled: isSelecting }).data
    ?.invoiceIds;

  const selectedIds = useMemo(() => {
    const marked = new Set(markedIds);
    return new Set(listedIds?.filter(id => marked.has(id)));
  }, [markedIds, listedIds]);

  const stopSelecting = useCallback(() => setMarkedIds(null), []);
  const toggleInvoice = useCallback(
    (invoiceId: string) =>
      setMarkedIds(ids => toggleItem(ids ?? [], invoiceId)),
    [],
  );
  useBackButton(useIsFocused() && isSelecting, stopSelecting);

  return {
    isSelecting,
    selectedIds,
    startSelecting: () => setMarkedIds([]),
    stopSelecting,
    toggleInvoice,
    toggleAll: () =>
      setMarkedIds(
        selectedIds.size === listedIds?.length ? [] : listedIds ?? [],
      ),
  };
}
