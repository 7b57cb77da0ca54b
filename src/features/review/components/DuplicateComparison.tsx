import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FieldName, Invoice } from '../../../services/api';
import {
  Button,
  RowGroup,
  StatusChip,
  Text,
} from '../../../shared/components/ui';
import { formatDate, toCalendarDate } from '../../../shared/utils';
import { spacing } from '../../../theme';
import { formatField, PagePreview } from '../../invoices';
import type { InvoicePair } from '../hooks/useDuplicateReview';

const COMPARED_FIELDS: FieldName[] = [
  'vendorName',
  'total',
  'invoiceNumber',
  'invoiceDate',
];
const SIDES = ['earlier', 'newer'] as const;
const DELETE_LABELS = {
  earlier: 'review.duplicate.deleteEarlier',
  newer: 'review.duplicate.deleteNewer',
} as const;
const PREVIEW_HEIGHT = 150;

interface DuplicateComparisonProps {
  pair: InvoicePair;
  onDelete: (invoice: Invoice) => void;
}

export function DuplicateComparison({
  pair,
  onDelete,
}: DuplicateComparisonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Columns
        renderSide={side => (
          <>
            <Text variant="overline" color="textSecondary" align="center">
              {t(`review.duplicate.${side}`)}
            </Text>
            <PagePreview invoice={pair[side]} height={PREVIEW_HEIGHT} />
            <Button
              isCompact
              variant="destructive"
              icon="trash-can-outline"
              label={t('common.delete')}
              accessibilityLabel={t(DELETE_LABELS[side])}
              onPress={() => onDelete(pair[side])}
            />
          </>
        )}
      />
      <RowGroup>
        {COMPARED_FIELDS.map(field => (
          <ComparisonRow
            key={field}
            label={t(`common.fields.${field}`)}
            pair={pair}
            isDifferent={pair.earlier[field] !== pair.newer[field]}
            formatValue={invoice => formatField(invoice, field)}
          />
        ))}
        <ComparisonRow
          label={t('review.duplicate.file')}
          pair={pair}
          formatValue={invoice => invoice.fileName}
        />
        <ComparisonRow
          label={t('review.duplicate.added')}
          pair={pair}
          formatValue={invoice =>
            formatDate(toCalendarDate(new Date(invoice.createdAt)))
          }
        />
      </RowGroup>
    </>
  );
}

interface ComparisonRowProps {
  label: string;
  pair: InvoicePair;
  formatValue: (invoice: Invoice) => string;
  isDifferent?: boolean;
}

function ComparisonRow({
  label,
  pair,
  formatValue,
  isDifferent = false,
}: ComparisonRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible style={styles.row}>
      <View style={styles.label}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        {isDifferent && (
          <StatusChip tone="warning" label={t('review.duplicate.differs')} />
        )}
      </View>
      <Columns
        renderSide={side => (
          <Text variant="bodyStrong">{formatValue(pair[side])}</Text>
        )}
      />
    </View>
  );
}

function Columns({
  renderSide,
}: {
  renderSide: (side: keyof InvoicePair) => ReactNode;
}): ReactElement {
  return (
    <View style={styles.columns}>
      {SIDES.map(side => (
        <View key={side} style={styles.column}>
          {renderSide(side)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1, gap: spacing.sm },
});
