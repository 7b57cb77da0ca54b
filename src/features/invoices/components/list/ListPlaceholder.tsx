import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  SkeletonRows,
} from '../../../../shared/components/ui';
import type { ListStatus } from '../../hooks/useInvoiceListScreen';

interface ListPlaceholderProps {
  status: ListStatus;
  onRetry: () => void;
  onClearFilters: () => void;
}

/** What the list shows when it has no rows. */
export function ListPlaceholder({
  status,
  onRetry,
  onClearFilters,
}: ListPlaceholderProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  switch (status) {
    case 'loading':
      return <SkeletonRows />;
    case 'error':
      return <ErrorState onRetry={onRetry} />;
    case 'noResults':
      return (
        <EmptyState
          icon="file-search-outline"
          title={t('invoices.list.noResultsTitle')}
          message={t('invoices.list.noResultsMessage')}
          action={{
            label: t('invoices.list.clearFilters'),
            onPress: onClearFilters,
          }}
        />
      );
    case 'empty':
      return (
        <EmptyState
          icon="file-document-outline"
          title={t('invoices.list.emptyTitle')}
          message={t('invoices.list.emptyMessage')}
          action={{
            label: t('invoices.list.upload'),
            onPress: () => navigation.navigate('Upload'),
          }}
        />
      );
    case 'ready':
      return null;
  }
}
