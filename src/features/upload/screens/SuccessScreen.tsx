import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Invoice } from '../../../services/api';
import { useInvoice } from '../../../services/data';
import { Screen } from '../../../shared/components/layout';
import {
  Avatar,
  Button,
  EmptyState,
  Notice,
  SkeletonRows,
  StatusChip,
  Text,
} from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation';
import { formatMoney } from '../../../shared/utils';
import { spacing } from '../../../theme';
import { ExtractedSummary } from '../components/ExtractedSummary';
import { listDoubtfulFields } from '../utils/doubtfulFields';

const CHECK_MARK_SIZE = 64;

function Summary({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const doubtfulFields = listDoubtfulFields(invoice);
  const doubtCount =
    doubtfulFields.length +
    Number(invoice.reviewReasons.includes('line_sum_mismatch'));
  return (
    <>
      <View style={styles.headline}>
        <Avatar icon="check" tone="success" size={CHECK_MARK_SIZE} isRound />
        <Text
          role="heading"
          color="textSecondary"
          align="center"
          style={styles.vendorName}
        >
          {invoice.vendorName ?? invoice.fileName}
        </Text>
        {invoice.total !== null && (
          <Text
            variant="headline"
            align="center"
            isTabular
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatMoney(invoice.total, invoice.currency)}
          </Text>
        )}
        {doubtCount > 0 && (
          <StatusChip
            tone="warning"
            label={t('upload.success.fieldsToCheck', { count: doubtCount })}
          />
        )}
        {doubtCount === 0 && invoice.status === 'parsed' && (
          <StatusChip tone="success" label={t('upload.success.saved')} />
        )}
      </View>
      {invoice.duplicateOfId !== null && (
        <Notice
          tone="warning"
          icon="content-copy"
          message={t('upload.success.possibleDuplicate')}
        />
      )}
      <ExtractedSummary invoice={invoice} doubtfulFields={doubtfulFields} />
    </>
  );
}

export function SuccessScreen({
  navigation,
  route,
}: RootScreenProps<'Success'>): ReactElement {
  const { t } = useTranslation();
  const { invoiceId } = route.params;
  const { data: invoice, isPending } = useInvoice(invoiceId);
  const footer = (
    <>
      {invoice && (
        <Button
          label={t('upload.success.review')}
          onPress={() => navigation.replace('InvoiceDetails', { invoiceId })}
        />
      )}
      <Button
        label={t('upload.success.uploadAnother')}
        variant="secondary"
        onPress={() => navigation.replace('Upload')}
      />
      <Button
        label={t('common.done')}
        variant="plain"
        onPress={navigation.goBack}
      />
    </>
  );
  return (
    <Screen footer={footer} contentStyle={styles.content}>
      {isPending && <SkeletonRows rowCount={4} />}
      {invoice && <Summary invoice={invoice} />}
      {!isPending && !invoice && (
        <EmptyState
          icon="trash-can-outline"
          title={t('upload.stages.deleted')}
          message={t('errors.api.not_found')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.lg,
  },
  headline: { alignItems: 'center', gap: spacing.xs },
  vendorName: { marginTop: spacing.md },
});
