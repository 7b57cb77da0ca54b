import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../services/api';
import { useInvoice } from '../../../services/data';
import { Header, Screen } from '../../../shared/components/layout';
import {
  EmptyState,
  ErrorState,
  Skeleton,
  SkeletonRows,
} from '../../../shared/components/ui';
import { radii } from '../../../theme';

interface InvoiceLoaderProps {
  invoiceId: string;
  /** Keeps rendering the last copy of an invoice that is deleted, so that a form keeps its input. */
  keepsDeletedInvoice?: boolean;
  children: (invoice: Invoice) => ReactElement;
}

/** Renders a screen's loading, error and not-found states, and otherwise `children`. */
export function InvoiceLoader({
  invoiceId,
  keepsDeletedInvoice = false,
  children,
}: InvoiceLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data, isPending, isError, refetch } = useInvoice(invoiceId);
  const [lastInvoice, setLastInvoice] = useState(data);
  if (data && data !== lastInvoice) {
    setLastInvoice(data);
  }

  const invoice = keepsDeletedInvoice ? data ?? lastInvoice : data;
  if (invoice) {
    return children(invoice);
  }
  return (
    <Screen header={<Header title={t('invoices.details.title')} />}>
      {isPending && (
        <>
          <Skeleton height={180} radius={radii.card} />
          <SkeletonRows rowCount={4} />
        </>
      )}
      {isError && <ErrorState onRetry={refetch} />}
      {data === null && (
        <EmptyState
          icon="file-hidden"
          title={t('invoices.details.goneTitle')}
          message={t('invoices.details.goneMessage')}
          action={{
            label: t('invoices.deleted.backToList'),
            onPress: navigation.goBack,
          }}
        />
      )}
    </Screen>
  );
}
