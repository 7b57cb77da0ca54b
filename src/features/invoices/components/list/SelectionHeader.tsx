import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, Text } from '../../../../shared/components/ui';
import { sizes, spacing } from '../../../../theme';
import { useDeleteWithUndo } from '../../hooks/useInvoiceDeletion';
import type { InvoiceListState } from '../../hooks/useInvoiceListScreen';
import { TagPicker } from '../TagPicker';

/** Replaces the list's title while rows are being selected. */
export function SelectionHeader({
  list,
}: {
  list: InvoiceListState;
}): ReactElement {
  const { t } = useTranslation();
  const deleteWithUndo = useDeleteWithUndo();
  const [isTagging, setIsTagging] = useState(false);
  const { selectedIds, stopSelecting, toggleAll } = list.selection;
  const isEmpty = selectedIds.size === 0;
  const loadedInvoices = list.entries.flatMap(entry =>
    entry.type === 'invoice' && selectedIds.has(entry.invoice.id)
      ? [entry.invoice]
      : [],
  );

  async function deleteSelection(): Promise<void> {
    if (await deleteWithUndo([...selectedIds])) {
      stopSelecting();
    }
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon="close"
        accessibilityLabel={t('invoices.selection.stop')}
        onPress={stopSelecting}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="subheading"
        numberOfLines={1}
        style={styles.title}
      >
        {t('invoices.selection.count', { count: selectedIds.size })}
      </Text>
      <IconButton
        icon="checkbox-multiple-marked-circle-outline"
        accessibilityLabel={t('invoices.selection.all')}
        onPress={toggleAll}
      />
      <IconButton
        icon="tag-outline"
        accessibilityLabel={t('invoices.selection.tag')}
        isDisabled={isEmpty}
        onPress={() => setIsTagging(true)}
      />
      <IconButton
        icon="trash-can-outline"
        color="error"
        accessibilityLabel={t('invoices.selection.delete')}
        isDisabled={isEmpty}
        onPress={deleteSelection}
      />
      {isTagging && (
        <TagPicker
          invoiceIds={[...selectedIds]}
          loadedInvoices={loadedInvoices}
          onClose={() => setIsTagging(false)}
          onSaved={stopSelecting}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
});
