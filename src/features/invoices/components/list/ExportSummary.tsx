import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { translateError } from '../../../../i18n';
import { useInvoiceTotals } from '../../../../services/data';
import type { InvoiceFilter } from '../../../../services/data';
import {
  Button,
  Notice,
  SkeletonRows,
  Text,
} from '../../../../shared/components/ui';
import { useAccountantExport } from '../../hooks/useAccountantExport';
import { CurrencyTotals } from './CurrencyTotals';

interface ExportSummaryProps {
  filter: InvoiceFilter;
  onExported: () => void;
  onReview: () => void;
}

/** What the accountant's ZIP will hold, and what is not ready for it. */
export function ExportSummary({
  filter,
  onExported,
  onReview,
}: ExportSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { data: totals } = useInvoiceTotals(filter);
  const exporter = useAccountantExport(filter, onExported);
  if (exporter.isLoading) {
    return <SkeletonRows rowCount={3} />;
  }
  return (
    <>
      <CurrencyTotals totals={totals?.currencies ?? []} />
      {exporter.warnings.length > 0 ? (
        <Notice
          tone="warning"
          title={t('invoices.export.before')}
          message={exporter.warnings.join('\n')}
        />
      ) : (
        <Notice tone="success" message={t('invoices.export.ready')} />
      )}
      <Text variant="caption" color="textSecondary">
        {t('invoices.export.contents')}
      </Text>
      {exporter.error && (
        <Notice tone="error" message={translateError(exporter.error)} />
      )}
      <Button
        icon="folder-zip-outline"
        label={t('invoices.export.action', { count: exporter.invoiceCount })}
        isLoading={exporter.isExporting}
        isDisabled={exporter.invoiceCount === 0}
        onPress={exporter.exportInvoices}
      />
      {exporter.hasInvoicesToReview && (
        <Button
          variant="plain"
          label={t('invoices.export.reviewFirst')}
          onPress={onReview}
        />
      )}
    </>
  );
}
