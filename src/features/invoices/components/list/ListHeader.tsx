import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TabHeader } from '../../../../shared/components/layout';
import {
  Icon,
  IconButton,
  Row,
  Select,
  Sheet,
  SheetRows,
} from '../../../../shared/components/ui';
import { joinDetails } from '../../../../shared/utils';
import { sizes } from '../../../../theme';
import type { InvoiceListState } from '../../hooks/useInvoiceListScreen';
import { getPeriodLabel, SORT_ORDERS } from '../../utils/listFilters';
import type { SortOrder } from '../../utils/listFilters';
import { ExportSummary } from './ExportSummary';

export function ListHeader({ list }: { list: InvoiceListState }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'export' | 'menu'>();
  const { filter, filters } = list.filterState;
  const hasOtherFilters = Object.values({ ...filter, period: undefined }).some(
    Boolean,
  );
  const hasRows = list.entries.length > 0;
  const sortOptions = (Object.keys(SORT_ORDERS) as SortOrder[]).map(value => ({
    value,
    label: t(`invoices.sort.${value}`),
  }));
  const closeSheet = (): void => setOpenSheet(undefined);
  const closeSheetAnd = (action: () => void) => () => {
    closeSheet();
    action();
  };

  return (
    <>
      <TabHeader
        title={t('common.tabs.Invoices')}
        actions={
          <>
            <Select
              label={t('invoices.sort.title')}
              options={sortOptions}
              value={list.sortOrder}
              onChange={list.setSortOrder}
            >
              <View style={styles.sortButton}>
                <Icon
                  name="swap-vertical"
                  size={24}
                  color={list.sortOrder === 'newest' ? 'text' : 'accent'}
                />
              </View>
            </Select>
            <IconButton
              icon="export-variant"
              accessibilityLabel={t('invoices.export.title')}
              isDisabled={!hasRows}
              onPress={() => setOpenSheet('export')}
            />
            <IconButton
              icon="dots-vertical"
              accessibilityLabel={t('invoices.list.more')}
              onPress={() => setOpenSheet('menu')}
            />
          </>
        }
      />
      <Sheet
        title={t('invoices.export.title')}
        subtitle={joinDetails([
          getPeriodLabel(filters.period),
          hasOtherFilters && t('invoices.export.filtered'),
        ])}
        isOpen={openSheet === 'export'}
        onClose={closeSheet}
      >
        <ExportSummary
          filter={filter}
          onExported={closeSheet}
          onReview={closeSheetAnd(() =>
            navigation.navigate('Tabs', { screen: 'Review' }),
          )}
        />
      </Sheet>
      <Sheet
        title={t('common.tabs.Invoices')}
        isOpen={openSheet === 'menu'}
        onClose={closeSheet}
      >
        <SheetRows>
          <Row
            icon="checkbox-marked-circle-outline"
            title={t('invoices.list.select')}
            hasChevron={false}
            isDisabled={!hasRows}
            onPress={closeSheetAnd(list.selection.startSelecting)}
          />
          <Row
            icon="delete-clock-outline"
            title={t('invoices.deleted.title')}
            onPress={closeSheetAnd(() =>
              navigation.navigate('RecentlyDeleted'),
            )}
          />
        </SheetRows>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  sortButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
