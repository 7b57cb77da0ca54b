import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useTags } from '../../../services/data';
import type { InvoiceFilter } from '../../../services/data';
import { useDebouncedValue } from '../../../shared/hooks';
import type { TabScreenProps } from '../../../shared/navigation';
import type { DateRange } from '../../../shared/utils';
import { buildInvoiceFilter } from '../utils/listFilters';
import type { ListFilters } from '../utils/listFilters';

const SEARCH_DEBOUNCE_MS = 300;
const NO_FILTERS: ListFilters = { tagIds: [] };

export interface ListFilterState {
  searchText: string;
  setSearchText: (text: string) => void;
  filters: ListFilters;
  changeFilters: (changes: Partial<ListFilters>) => void;
  clearFilters: () => void;
  /** The filters and the debounced search text, as the queries take them. */
  filter: InvoiceFilter;
  isFiltered: boolean;
}

/** `requestedRange` comes from the route and replaces all filters once. */
export function useListFilters(
  requestedRange: DateRange | undefined,
): ListFilterState {
  const navigation = useNavigation<TabScreenProps<'Invoices'>['navigation']>();
  const { data: tags } = useTags();
  const [searchText, setSearchText] = useState('');
  const [storedFilters, setFilters] = useState<ListFilters>({
    ...NO_FILTERS,
    period: requestedRange,
  });
  const debouncedText = useDebouncedValue(searchText, SEARCH_DEBOUNCE_MS);
  const search = searchText === '' ? '' : debouncedText;

  useEffect(() => {
    if (requestedRange) {
      setSearchText('');
      setFilters({ ...NO_FILTERS, period: requestedRange });
      navigation.setParams({ range: undefined });
    }
  }, [requestedRange, navigation]);

  // A deleted tag has no chip, so it must not keep filtering.
  const filters = useMemo(
    () => ({
      ...storedFilters,
      tagIds: storedFilters.tagIds.filter(id =>
        tags?.some(tag => tag.id === id),
      ),
    }),
    [storedFilters, tags],
  );
  const filter = buildInvoiceFilter(filters, search);

  return {
    searchText,
    setSearchText,
    filters,
    changeFilters: changes => setFilters({ ...filters, ...changes }),
    clearFilters: () => {
      setSearchText('');
      setFilters(NO_FILTERS);
    },
    filter,
    isFiltered: Object.values(filter).some(value => value !== undefined),
  };
}
