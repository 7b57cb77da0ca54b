import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { FieldName, Invoice } from '../../../services/api';
import { Icon, RowGroup, Text } from '../../../shared/components/ui';
import { formatDate, formatMoney } from '../../../shared/utils';
import { createStyles, sizes, spacing } from '../../../theme';

interface SummaryRowProps {
  label: string;
  value: string;
  isDoubtful: boolean;
}

function SummaryRow({
  label,
  value,
  isDoubtful,
}: SummaryRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      accessible
      aria-label={t(
        isDoubtful ? 'upload.success.doubtfulField' : 'upload.success.field',
        { label, value },
      )}
      style={[styles.row, isDoubtful && styles.doubtfulRow]}
    >
      {isDoubtful && (
        <Icon name="alert-outline" size={sizes.iconSmall} color="warning" />
      )}
      <Text
        color={isDoubtful ? 'warning' : 'textSecondary'}
        style={styles.label}
      >
        {label}
      </Text>
      <Text
        variant="bodyStrong"
        color={isDoubtful ? 'warning' : 'text'}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </View>
  );
}

interface ExtractedSummaryProps {
  invoice: Invoice;
  doubtfulFields: FieldName[];
}

/** The vendor, currency and total are in the screen's headline, and get a row only when in doubt. */
export function ExtractedSummary({
  invoice,
  doubtfulFields,
}: ExtractedSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatAmount = (amount: string | null): string | null =>
    amount && formatMoney(amount, invoice.currency);

  function renderField(
    field: FieldName,
    value: string | null,
    isInHeadline = false,
  ): ReactElement | null {
    const isDoubtful = doubtfulFields.includes(field);
    if (!isDoubtful && (isInHeadline || value === null)) {
      return null;
    }
    return (
      <SummaryRow
        label={t(`common.fields.${field}`)}
        value={value ?? t('upload.success.notFound')}
        isDoubtful={isDoubtful}
      />
    );
  }

  return (
    <RowGroup>
      {renderField('vendorName', invoice.vendorName, true)}
      {renderField('invoiceNumber', invoice.invoiceNumber)}
      {renderField(
        'invoiceDate',
        invoice.invoiceDate && formatDate(invoice.invoiceDate),
      )}
      {renderField('dueDate', invoice.dueDate && formatDate(invoice.dueDate))}
      {renderField('currency', invoice.currency, true)}
      <SummaryRow
        label={t('common.fields.lineItems')}
        value={String(
          invoice.lineItems.filter(lineItem => lineItem.kind === 'item').length,
        )}
        isDoubtful={invoice.reviewReasons.includes('line_sum_mismatch')}
      />
      {renderField('subtotal', formatAmount(invoice.subtotal))}
      {renderField('tax', formatAmount(invoice.tax))}
      {renderField('total', formatAmount(invoice.total), true)}
    </RowGroup>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  doubtfulRow: { backgroundColor: colors.warningTint },
  label: { maxWidth: '55%' },
  value: { flex: 1, marginLeft: spacing.sm },
}));
