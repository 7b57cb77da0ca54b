import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../../shared/components/ui';
import { spacing } from '../../../../theme';
import type { InvoiceDetailsState } from '../../hooks/useInvoiceDetails';

/** The footer of a failed invoice, of one that needs review, or of a resolved one in the queue. */
export function DetailsActions({
  details,
}: {
  details: InvoiceDetailsState;
}): ReactElement {
  const { t } = useTranslation();
  const { draft, review } = details;
  if (draft.status === 'failed') {
    return (
      <>
        <Button
          label={t('upload.actions.enterManually')}
          onPress={details.openEditor}
        />
        <Button
          variant="secondary"
          label={t('common.retry')}
          isLoading={details.isRetrying}
          onPress={details.retryParsing}
        />
      </>
    );
  }
  if (draft.status !== 'needs_review') {
    return (
      <Button
        label={t(
          review.hasNextInvoice ? 'invoices.details.next' : 'common.done',
        )}
        onPress={() => review.advanceQueue()}
      />
    );
  }
  const isComplete = draft.total !== null && draft.currency !== null;
  return (
    <View style={styles.row}>
      {review.hasNextInvoice && (
        <Button
          variant="secondary"
          label={t('invoices.details.skip')}
          onPress={() => review.advanceQueue()}
        />
      )}
      <Button
        label={t(
          isComplete
            ? 'invoices.details.looksRight'
            : 'invoices.details.complete',
        )}
        isLoading={details.isConfirming}
        onPress={isComplete ? details.confirmInvoice : details.openEditor}
        style={styles.mainAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  mainAction: { flex: 1 },
});
