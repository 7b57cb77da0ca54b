import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCurrentWorkspace } from '../../../services/data';
import { Screen } from '../../../shared/components/layout';
import type { TabScreenProps } from '../../../shared/navigation';
import type { DateRange } from '../../../shared/utils';
import { spacing } from '../../../theme';
import { ConnectionNotice } from '../components/ConnectionNotice';
import { FilterChips } from '../components/list/FilterChips';
import { InvoiceList } from '../components/list/InvoiceList';
import { ListHeader } from '../components/list/ListHeader';
import { SearchBox } from '../components/list/SearchBox';
import { SelectionHeader } from '../components/list/SelectionHeader';
import { useInvoiceListScreen } from '../hooks/useInvoiceListScreen';

/** Filters and selection belong to one workspace, so switching it resets them. */
export function InvoiceListScreen({
  route,
}: TabScreenProps<'Invoices'>): ReactElement {
  return (
    <WorkspaceInvoices
      key={useCurrentWorkspace().id}
      requestedRange={route.params?.range}
    />
  );
}

function WorkspaceInvoices({
  requestedRange,
}: {
  requestedRange?: DateRange;
}): ReactElement {
  const list = useInvoiceListScreen(requestedRange);
  const { searchText, setSearchText, filters, changeFilters } =
    list.filterState;
  return (
    <Screen
      isScrollable={false}
      header={
        <>
          {list.selection.isSelecting ? (
            <SelectionHeader list={list} />
          ) : (
            <ListHeader list={list} />
          )}
          <ConnectionNotice />
          <View style={styles.search}>
            <SearchBox text={searchText} onChangeText={setSearchText} />
          </View>
          <FilterChips filters={filters} onChange={changeFilters} />
        </>
      }
    >
      <InvoiceList list={list} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg },
});
