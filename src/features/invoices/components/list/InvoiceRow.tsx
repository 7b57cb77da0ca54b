import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { i18n } from '../../../../i18n';
import type { Invoice, InvoiceStatus } from '../../../../services/api';
import type { InvoiceListItem } from '../../../../services/data';
import {
  AmountRow,
  Avatar,
  Divider,
  Icon,
} from '../../../../shared/components/ui';
import { useIsCompactLayout } from '../../../../shared/hooks';
import {
  formatDate,
  formatShortDate,
  joinDetails,
} from '../../../../shared/utils';
import { createStyles, radii, sizes } from '../../../../theme';
import type { Tone } from '../../../../theme';
import {
  formatField,
  getFailureMessage,
  getInvoiceTitle,
  hasFields,
} from '../../utils/fields';

const STATUS_TONES: Record<InvoiceStatus, Tone> = {
  queued: 'info',
  extracting: 'info',
  parsed: 'success',
  needs_review: 'warning',
  failed: 'error',
};

interface InvoiceRowProps {
  invoice: InvoiceListItem;
  isFirst: boolean;
  isLast: boolean;
  /** True under a month heading, which already names the year. */
  omitsYear?: boolean;
  /** Shown instead of the invoice number unless it is empty. */
  tagNames?: string;
  /** Replaces the status in the chip. */
  chipLabel?: string;
  /** Defined only while rows are being selected. */
  isSelected?: boolean;
  onPress: (invoice: Invoice) => void;
  onLongPress?: (invoice: Invoice) => void;
}

function getSubtitle(
  invoice: InvoiceListItem,
  omitsYear: boolean,
  tagNames: string,
): string {
  if (invoice.status === 'failed') {
    return getFailureMessage(invoice);
  }
  if (!hasFields(invoice)) {
    return i18n.t('invoices.list.reading');
  }
  const isCreditNote = invoice.total?.startsWith('-');
  return joinDetails([
    omitsYear
      ? formatDate(invoice.effectiveDate, 'dayMonth')
      : formatShortDate(invoice.effectiveDate),
    isCreditNote
      ? i18n.t('invoices.creditNote')
      : tagNames || invoice.invoiceNumber,
  ]);
}

function UnmemoizedInvoiceRow({
  invoice,
  isFirst,
  isLast,
  omitsYear = false,
  tagNames = '',
  chipLabel,
  isSelected,
  onPress,
  onLongPress,
}: InvoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const isSelecting = isSelected !== undefined;
  const checkbox = (
    <View style={!isCompactLayout && styles.checkbox}>
      <Icon
        name={isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'}
        size={26}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
    </View>
  );
  return (
    <View
      style={[
        styles.card,
        isFirst && styles.first,
        isLast && styles.last,
        isSelected && styles.selected,
      ]}
    >
      {!isFirst && <Divider />}
      <AmountRow
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        leading={
          isSelecting
            ? checkbox
            : !isCompactLayout && <InvoiceAvatar invoice={invoice} />
        }
        title={getInvoiceTitle(invoice)}
        subtitle={getSubtitle(invoice, omitsYear, tagNames)}
        amount={
          invoice.total === null ? undefined : formatField(invoice, 'total')
        }
        chipLabel={chipLabel ?? t(`common.statuses.${invoice.status}`)}
        chipTone={STATUS_TONES[invoice.status]}
        onPress={() => onPress(invoice)}
        onLongPress={onLongPress && (() => onLongPress(invoice))}
      />
    </View>
  );
}

export const InvoiceRow = memo(UnmemoizedInvoiceRow);

function InvoiceAvatar({ invoice }: { invoice: Invoice }): ReactElement {
  if (invoice.status === 'failed') {
    return <Avatar icon="alert-circle-outline" tone="error" />;
  }
  if (!hasFields(invoice)) {
    return <Avatar icon="text-recognition" tone="info" />;
  }
  return invoice.vendorName === null ? (
    <Avatar icon="file-document-outline" />
  ) : (
    <Avatar name={invoice.vendorName} />
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { backgroundColor: colors.surface, overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
  selected: { backgroundColor: colors.accentTint },
  checkbox: { width: sizes.avatar, alignItems: 'center' },
}));
