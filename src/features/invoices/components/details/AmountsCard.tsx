import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { i18n } from '../../../../i18n';
import type { LineItem, TaxLine } from '../../../../services/api';
import {
  Button,
  RowGroup,
  StatusChip,
  Text,
} from '../../../../shared/components/ui';
import { formatDecimal, formatMoney } from '../../../../shared/utils';
import { spacing } from '../../../../theme';
import type { InvoiceDetailsState } from '../../hooks/useInvoiceDetails';
import { NO_VALUE } from '../../utils/fields';
import { formatQuantityAndPrice } from '../../utils/invoiceText';
import { isBalanced } from '../../utils/sums';
import { FieldLine } from './FieldLine';

const COLLAPSED_ITEM_COUNT = 12;

function describeTaxLine(
  { rate, netAmount }: TaxLine,
  currency: string | null,
): string {
  if (rate === null) {
    return i18n.t('invoices.details.otherTax');
  }
  return netAmount === null
    ? i18n.t('invoices.details.taxRate', { rate: formatDecimal(rate) })
    : i18n.t('invoices.details.taxRateOnNet', {
        rate: formatDecimal(rate),
        net: formatMoney(netAmount, currency),
      });
}

/** The line items, then the sums in the order in which an invoice prints them. */
export function AmountsCard({
  details,
}: {
  details: InvoiceDetailsState;
}): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { draft } = details;
  const { currency } = draft;
  const items = draft.lineItems.filter(line => line.kind === 'item');
  const adjustments = draft.lineItems.filter(
    line => line.kind === 'adjustment',
  );
  const visibleItems = isExpanded
    ? items
    : items.slice(0, COLLAPSED_ITEM_COUNT);
  const isTaxIncluded = draft.subtotal === null && draft.tax !== null;

  // A single line without a rate would only repeat the tax.
  const taxLines = draft.taxLines.filter(
    line => line.rate !== null || draft.taxLines.length > 1,
  );

  const taxRows = (
    <>
      <FieldLine
        details={details}
        field="tax"
        label={isTaxIncluded ? t('invoices.details.includedTax') : undefined}
      />
      {taxLines.map((line, index) => (
        <View key={index} accessible style={[styles.row, styles.taxLine]}>
          <Text variant="caption" color="textSecondary" style={styles.fill}>
            {describeTaxLine(line, currency)}
          </Text>
          {taxLines.length > 1 && (
            <Text variant="caption" color="textSecondary" isTabular>
              {formatMoney(line.taxAmount, currency)}
            </Text>
          )}
        </View>
      ))}
    </>
  );

  return (
    <RowGroup>
      {visibleItems.map(line => (
        <LineItemRow key={line.id} line={line} currency={currency} />
      ))}
      {visibleItems.length < items.length && (
        <Button
          isCompact
          variant="plain"
          label={t('invoices.details.showAllLines', { count: items.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <View>
        {draft.subtotal !== null && (
          <FieldLine details={details} field="subtotal" />
        )}
        {adjustments.map(line => (
          <LineItemRow key={line.id} line={line} currency={currency} />
        ))}
        {!isTaxIncluded && taxRows}
        <FieldLine
          details={details}
          field="total"
          badge={
            isBalanced(draft) && (
              <StatusChip
                tone="success"
                icon="check"
                label={t('invoices.details.addsUp')}
              />
            )
          }
        />
        {isTaxIncluded && taxRows}
      </View>
    </RowGroup>
  );
}

function LineItemRow({
  line,
  currency,
}: {
  line: LineItem;
  currency: string | null;
}): ReactElement {
  const detail = formatQuantityAndPrice(line, currency);
  return (
    <View accessible style={[styles.row, styles.lineItem]}>
      <View style={styles.description}>
        <Text color={line.kind === 'item' ? 'text' : 'textSecondary'}>
          {line.description || NO_VALUE}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      <Text variant="bodyStrong" isTabular>
        {formatMoney(line.amount, currency)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  lineItem: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: spacing.md,
  },
  description: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  taxLine: {
    marginTop: -spacing.sm,
    paddingBottom: spacing.sm + 2,
    pointerEvents: 'none',
  },
  fill: { flex: 1 },
});
