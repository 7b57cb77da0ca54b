import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../../shared/components/ui';
import { formatDate, joinDetails } from '../../../../shared/utils';
import { radii, sizes, spacing } from '../../../../theme';
import type { InvoiceDetailsState } from '../../hooks/useInvoiceDetails';
import { formatField, getInvoiceTitle } from '../../utils/fields';
import { FieldTarget } from './FieldTarget';

/** The vendor and the total. A long name or amount moves the total to its own line. */
export function InvoiceSummary({
  details,
}: {
  details: InvoiceDetailsState;
}): ReactElement {
  const { t } = useTranslation();
  const { draft } = details;
  const subtitle = joinDetails([
    draft.total?.startsWith('-') && t('invoices.creditNote'),
    draft.invoiceDate !== null && formatDate(draft.invoiceDate),
    t(`common.statuses.${draft.status}`),
  ]);
  return (
    <View style={styles.summary}>
      <FieldTarget details={details} field="vendorName" style={styles.vendor}>
        <Text variant="subheading">{getInvoiceTitle(draft)}</Text>
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      </FieldTarget>
      {draft.total !== null && (
        <Text variant="heading" isTabular>
          {formatField(draft, 'total')}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
  },
  vendor: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.input,
  },
});
