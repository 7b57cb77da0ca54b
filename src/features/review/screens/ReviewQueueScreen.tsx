import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Screen, TabHeader } from '../../../shared/components/layout';
import {
  Button,
  Card,
  EmptyState,
  ErrorState,
  RefreshControl,
  SkeletonRows,
  Text,
} from '../../../shared/components/ui';
import type { TabScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import { ConnectionNotice, InvoiceRow } from '../../invoices';
import { useReviewQueueScreen } from '../hooks/useReviewQueueScreen';
import { getMainReason } from '../utils/mainReason';

export function ReviewQueueScreen({
  navigation,
}: TabScreenProps<'Review'>): ReactElement {
  const { t } = useTranslation();
  const { invoices, isLoading, isError, isRefreshing, refresh, openInvoice } =
    useReviewQueueScreen();
  const [firstInvoice] = invoices;

  function renderPlaceholder(): ReactElement {
    if (isError) {
      return <ErrorState onRetry={refresh} />;
    }
    if (isLoading) {
      return <SkeletonRows rowCount={4} />;
    }
    return (
      <EmptyState
        icon="check-decagram-outline"
        tone="success"
        title={t('review.emptyTitle')}
        message={t('review.emptyMessage')}
        action={{
          label: t('review.seeInvoices'),
          onPress: () => navigation.navigate('Invoices'),
        }}
      />
    );
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <TabHeader title={t('common.tabs.Review')} />
          <ConnectionNotice />
        </>
      }
    >
      <FlatList
        data={invoices}
        renderItem={({ item, index }) => (
          <InvoiceRow
            invoice={item}
            isFirst={index === 0}
            isLast={index === invoices.length - 1}
            chipLabel={t(`review.reasons.${getMainReason(item)}`)}
            onPress={openInvoice}
          />
        )}
        refreshControl={
          <RefreshControl refreshing={isRefreshing} onRefresh={refresh} />
        }
        ListHeaderComponent={
          firstInvoice && (
            <Card style={styles.introduction}>
              <Text variant="subheading">
                {t('review.waiting', { count: invoices.length })}
              </Text>
              <Text variant="caption" color="textSecondary">
                {t('review.hint')}
              </Text>
              <Button
                label={t('review.start')}
                onPress={() => openInvoice(firstInvoice)}
                style={styles.start}
              />
            </Card>
          )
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
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.xxxl,
  },
  introduction: { gap: spacing.xs, marginBottom: spacing.md },
  start: { marginTop: spacing.sm },
});
