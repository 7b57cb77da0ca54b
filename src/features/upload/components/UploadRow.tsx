import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUploadProgress } from '../../../services/data';
import { Avatar, Row, StatusChip, Text } from '../../../shared/components/ui';
import type { RootNavigation } from '../../../shared/navigation';
import { formatMoney, joinDetails } from '../../../shared/utils';
import { spacing } from '../../../theme';
import { getStagePresentation } from '../utils/stagePresentation';
import { isSuccessStage, type TrackedUpload } from '../utils/uploadStage';

/** Opens the finished invoice or, before that, the file's own Processing screen. */
export function UploadRow(trackedUpload: TrackedUpload): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const { upload, stage } = trackedUpload;
  const { icon, tone, chipLabel, title, message } =
    getStagePresentation(trackedUpload);
  const sentFraction = useUploadProgress(upload.id);
  const invoice = isSuccessStage(stage) ? trackedUpload.invoice : null;
  const total = invoice?.total && formatMoney(invoice.total, invoice.currency);
  const name = invoice?.vendorName ?? upload.fileName;

  function getSubtitle(): string {
    if (invoice) {
      return upload.fileName;
    }
    if (stage === 'uploading') {
      return t('upload.percent', {
        percent: Math.round((sentFraction ?? 0) * 100),
      });
    }
    return stage === 'extraction_failed' ? message : title;
  }

  return (
    <Row
      leading={<Avatar icon={icon} tone={tone} />}
      title={name}
      subtitle={getSubtitle()}
      accessibilityLabel={joinDetails([name, getSubtitle(), total, chipLabel])}
      trailing={
        <View style={styles.trailing}>
          {total ? (
            <Text
              variant="bodyStrong"
              isTabular
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {total}
            </Text>
          ) : null}
          <StatusChip label={chipLabel} tone={tone} />
        </View>
      }
      onPress={() =>
        invoice
          ? navigation.navigate('InvoiceDetails', { invoiceId: invoice.id })
          : navigation.push('Processing', { uploadIds: [upload.id] })
      }
    />
  );
}

const styles = StyleSheet.create({
  trailing: { maxWidth: '45%', alignItems: 'flex-end', gap: spacing.xs / 2 },
});
