import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Invoice } from '../../../../services/api';
import { useTags } from '../../../../services/data';
import { RefreshControl, SectionTitle } from '../../../../shared/components/ui';
import {
  formatDate,
  formatMoney,
  isInCurrentYear,
  joinDetails,
} from '../../../../shared/utils';
import { spacing } from '../../../../theme';
import { QueuedUploadList } from '../../../upload';
import type { InvoiceListState } from '../../hooks/useInvoiceListScreen';
import type { ListEntry } from '../../utils/listEntries';
import { CurrencyTotals } from './CurrencyTotals';
import { InvoiceRow } from './InvoiceRow';
import { ListPlaceholder } from './ListPlaceholder';

export function InvoiceList({
  list,
}: {
  list: InvoiceListState;
}): ReactElement {
  const navigation = useNavigation();
  const { data: tags = [] } = useTags();
  const { totals, entries } = list;
  const { isSelecting, selectedIds, toggleInvoice } = list.selection;
  const hasMonthSections = entries[0]?.type === 'month';
  const listRef = useRef<FlatList<ListEntry>>(null);
  useScrollToTop(listRef);

  const queryKey = JSON.stringify([list.filterState.filter, list.sortOrder]);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [queryKey]);

  const openInvoice = useCallback(
    ({ id }: Invoice) =>
      navigation.navigate('InvoiceDetails', { invoiceId: id }),
    [navigation],
  );
  const selectInvoice = useCallback(
    ({ id }: Invoice) => toggleInvoice(id),
    [toggleInvoice],
  );

  function renderEntry({ item: entry }: { item: ListEntry }): ReactElement {
    if (entry.type === 'month') {
      const firstDay = `${entry.month}-01`;
      const sums = totals?.months[entry.month]?.map(({ total, currency }) =>
        formatMoney(total, currency),
      );
      return (
        <View style={styles.month}>
          <SectionTitle
            title={formatDate(
              firstDay,
              isInCurrentYear(firstDay) ? 'month' : 'monthYear',
            )}
            detail={joinDetails(sums ?? [])}
          />
        </View>
      );
    }
    return (
      <InvoiceRow
        invoice={entry.invoice}
        isFirst={entry.isFirst}
        isLast={entry.isLast}
        omitsYear={hasMonthSections}
        tagNames={tags
          .filter(tag => entry.invoice.tagIds.includes(tag.id))
          .map(tag => tag.name)
          .join(', ')}
        isSelected={isSelecting ? selectedIds.has(entry.invoice.id) : undefined}
        onPress={isSelecting ? selectInvoice : openInvoice}
        onLongPress={selectInvoice}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      data={entries}
      renderItem={renderEntry}
      initialNumToRender={14}
      onEndReached={list.loadMore}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={
        <RefreshControl
          refreshing={list.isRefreshing}
          onRefresh={list.refresh}
        />
      }
      ListHeaderComponent={
        <View
          style={[
            styles.header,
            entries.length > 0 && !hasMonthSections && styles.headerAboveRow,
          ]}
        >
          {totals && <CurrencyTotals totals={totals.currencies} />}
          <QueuedUploadList />
        </View>
      }
      ListEmptyComponent={
        <ListPlaceholder
          status={list.status}
          onRetry={list.refresh}
          onClearFilters={list.filterState.clearFilters}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  header: { gap: spacing.md },
  headerAboveRow: { paddingBottom: spacing.md },
  month: { paddingTop: spacing.md, paddingBottom: spacing.sm },
});
