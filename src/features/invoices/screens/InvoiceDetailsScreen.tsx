import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../services/api';
import { Screen } from '../../../shared/components/layout';
import { Notice } from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation';
import { AmountsCard } from '../components/details/AmountsCard';
import { DetailsActions } from '../components/details/DetailsActions';
import { DetailsHeader } from '../components/details/DetailsHeader';
import { FieldsCard } from '../components/details/FieldsCard';
import { FileCard } from '../components/details/FileCard';
import { InvoiceSummary } from '../components/details/InvoiceSummary';
import { InvoiceTags } from '../components/details/InvoiceTags';
import { ReviewNotices } from '../components/details/ReviewNotices';
import { InvoiceLoader } from '../components/InvoiceLoader';
import { useInvoiceDetails } from '../hooks/useInvoiceDetails';
import { getFailureMessage, hasFields } from '../utils/fields';

export function InvoiceDetailsScreen({
  route,
}: RootScreenProps<'InvoiceDetails'>): ReactElement {
  const { invoiceId, isInReviewQueue = false } = route.params;
  return (
    <InvoiceLoader key={invoiceId} invoiceId={invoiceId}>
      {invoice => (
        <InvoiceDetails invoice={invoice} isInReviewQueue={isInReviewQueue} />
      )}
    </InvoiceLoader>
  );
}

interface InvoiceDetailsProps {
  invoice: Invoice;
  isInReviewQueue: boolean;
}

function InvoiceDetails({
  invoice,
  isInReviewQueue,
}: InvoiceDetailsProps): ReactElement {
  const { t } = useTranslation();
  const details = useInvoiceDetails(invoice, isInReviewQueue);
  const { status } = invoice;
  const { queueLength } = details.review;
  const title =
    isInReviewQueue && queueLength > 0
      ? t('invoices.details.queueTitle', { count: queueLength })
      : t('invoices.details.title');
  const hasActions =
    isInReviewQueue || status === 'needs_review' || status === 'failed';
  return (
    <Screen
      header={<DetailsHeader title={title} details={details} />}
      footer={hasActions && <DetailsActions details={details} />}
    >
      {status === 'failed' && (
        <Notice
          tone="error"
          title={t('invoices.details.failedTitle')}
          message={getFailureMessage(invoice)}
        />
      )}
      {(status === 'queued' || status === 'extracting') && (
        <Notice
          tone="info"
          icon="text-recognition"
          title={t('invoices.list.reading')}
          message={t('invoices.details.readingMessage')}
        />
      )}
      {hasFields(invoice) && (
        <>
          <InvoiceSummary details={details} />
          <ReviewNotices details={details} />
          <AmountsCard details={details} />
          <FieldsCard details={details} />
          <InvoiceTags invoice={invoice} />
        </>
      )}
      <FileCard invoice={invoice} onDelete={details.deleteInvoice} />
    </Screen>
  );
}
