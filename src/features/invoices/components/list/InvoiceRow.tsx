import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { i18n } from '../../../../i18n';
import type { Invoice, InvoiceStatus } from '../../../../services/api';
import type { InvoiceListItem } from '../../../../services/data';
import {
  Avatar,
  Divider,
  Icon,
  StatusChip,
  Text,
  Touchable,
} from '../../../../shared/components/ui';
import { useIsCramped } from '../../../../shared/hooks';
import {
  formatDate,
  formatShortDate,
  joinDetails,
} from '../../../../shared/utils';
import { createStyles, radii, sizes, spacing } from '../../../../theme';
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
  /** Replaces the status in the chip. */
  chipLabel?: string;
  /** Defined only while rows are being selected. */
  isSelected?: boolean;
  onPress: (invoice: Invoice) => void;
  onLongPress?: (invoice: Invoice) => void;
}

function getSubtitle(invoice: InvoiceListItem, omitsYear: boolean): string {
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
    isCreditNote ? i18n.t('invoices.creditNote') : invoice.invoiceNumber,
  ]);
}

function UnmemoizedInvoiceRow({
  invoice,
  isFirst,
  isLast,
  omitsYear = false,
  chipLabel,
  isSelected,
  onPress,
  onLongPress,
}: InvoiceRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCramped = useIsCramped();
  const title = getInvoiceTitle(invoice);
  const subtitle = getSubtitle(invoice, omitsYear);
  const amount =
    invoice.total === null ? undefined : formatField(invoice, 'total');
  const status = chipLabel ?? t(`common.statuses.${invoice.status}`);
  const isSelecting = isSelected !== undefined;
  return (
    <View style={[styles.card, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <Touchable
        role={isSelecting ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        aria-label={[title, subtitle, amount, status]
          .filter(Boolean)
          .join(', ')}
        onPress={() => onPress(invoice)}
        onLongPress={onLongPress && (() => onLongPress(invoice))}
        style={[styles.row, isSelected && styles.selected]}
      >
        {isSelecting && (
          <View style={!isCramped && styles.checkbox}>
            <Icon
              name={
                isSelected ? 'check-circle' : 'checkbox-blank-circle-outline'
              }
              size={26}
              color={isSelected ? 'accent' : 'textSecondary'}
            />
          </View>
        )}
        {!isSelecting && !isCramped && <InvoiceAvatar invoice={invoice} />}
        <View style={styles.lines}>
          <View style={styles.line}>
            <Text
              variant="bodyStrong"
              numberOfLines={isCramped ? 2 : 1}
              style={styles.fill}
            >
              {title}
            </Text>
            <Text variant="bodyStrong" isTabular>
              {amount}
            </Text>
          </View>
          <View style={styles.line}>
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={1}
              style={styles.fill}
            >
              {subtitle}
            </Text>
            <StatusChip label={status} tone={STATUS_TONES[invoice.status]} />
          </View>
        </View>
      </Touchable>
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
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  selected: { backgroundColor: colors.accentTint },
  checkbox: { width: sizes.avatar, alignItems: 'center' },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1, minWidth: 0 },
}));
