import { useNavigation } from '@react-navigation/native';
import { useIsMutating } from '@tanstack/react-query';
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
import { useLastPresentValue } from '../../../shared/hooks';
import { radii } from '../../../theme';
import { useInvoiceWorkspace } from '../hooks/useInvoiceWorkspace';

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
  const lastInvoice = useLastPresentValue(data);
  // A deletion from this screen leaves it when it ends, and must not show "gone" first.
  const isMutating = useIsMutating() > 0;
  const invoice = keepsDeletedInvoice || isMutating ? lastInvoice : data;
  useInvoiceWorkspace(invoice);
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
