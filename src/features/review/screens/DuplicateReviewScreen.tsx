import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../shared/components/layout';
import {
  Button,
  EmptyState,
  ErrorState,
  Notice,
  SkeletonRows,
} from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation';
import { ConnectionNotice } from '../../invoices';
import { DuplicateComparison } from '../components/DuplicateComparison';
import { useDuplicateReview } from '../hooks/useDuplicateReview';

export function DuplicateReviewScreen({
  route,
}: RootScreenProps<'DuplicateReview'>): ReactElement {
  const { t } = useTranslation();
  const { invoiceId, isInReviewQueue = false } = route.params;
  const review = useDuplicateReview(invoiceId, isInReviewQueue);

  function renderPlaceholder(): ReactElement {
    if (review.isError) {
      return <ErrorState onRetry={review.reload} />;
    }
    if (review.isLoading) {
      return <SkeletonRows rowCount={4} />;
    }
    return (
      <EmptyState
        icon="check-decagram-outline"
        tone="success"
        title={t('review.duplicate.resolvedTitle')}
        message={t('review.duplicate.resolvedMessage')}
        action={{
          label: t('review.duplicate.continue'),
          onPress: review.continueReview,
        }}
      />
    );
  }

  return (
    <Screen
      header={
        <>
          <Header title={t('review.duplicate.title')} />
          <ConnectionNotice />
        </>
      }
      footer={
        review.pair && (
          <Button
            label={t('review.duplicate.keepBoth')}
            isLoading={review.isKeeping}
            onPress={review.keepBoth}
          />
        )
      }
    >
      {review.pair ? (
        <>
          <Notice
            tone="warning"
            icon="content-copy"
            title={t('review.duplicate.question')}
            message={t('review.duplicate.explanation')}
          />
          <DuplicateComparison
            pair={review.pair}
            onDelete={review.deleteInvoice}
          />
        </>
      ) : (
        renderPlaceholder()
      )}
    </Screen>
  );
}
