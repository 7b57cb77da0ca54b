import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { translateError } from '../../../i18n';
import { useDeletedInvoices } from '../../../services/data';
import { Header, Screen } from '../../../shared/components/layout';
import {
  EmptyState,
  ErrorState,
  SkeletonRows,
  Text,
} from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import { DeletedInvoiceRow } from '../components/list/DeletedInvoiceRow';

export function RecentlyDeletedScreen({
  navigation,
}: RootScreenProps<'RecentlyDeleted'>): ReactElement {
  const { t } = useTranslation();
  const {
    data: deletedInvoices = [],
    isPending,
    error,
    refetch,
  } = useDeletedInvoices();

  function renderPlaceholder(): ReactElement {
    if (isPending) {
      return <SkeletonRows rowCount={3} />;
    }
    if (error) {
      return <ErrorState message={translateError(error)} onRetry={refetch} />;
    }
    return (
      <EmptyState
        icon="delete-clock-outline"
        title={t('invoices.deleted.emptyTitle')}
        message={t('invoices.deleted.explanation')}
        action={{
          label: t('invoices.deleted.backToList'),
          onPress: navigation.goBack,
        }}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t('invoices.deleted.title')} />}
    >
      <FlatList
        data={deletedInvoices}
        keyExtractor={({ invoice }) => invoice.id}
        renderItem={({ item }) => <DeletedInvoiceRow {...item} />}
        ListHeaderComponent={
          deletedInvoices.length > 0 ? (
            <Text variant="caption" color="textSecondary" align="center">
              {t('invoices.deleted.explanation')}
            </Text>
          ) : null
        }
        ListEmptyComponent={renderPlaceholder()}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
});
