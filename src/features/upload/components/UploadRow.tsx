import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useUploadProgress } from '../../../services/data';
import {
  Avatar,
  StatusChip,
  Text,
  Touchable,
} from '../../../shared/components/ui';
import { useIsCramped } from '../../../shared/hooks';
import type { RootNavigation } from '../../../shared/navigation';
import { formatMoney, joinDetails } from '../../../shared/utils';
import { spacing } from '../../../theme';
import { getStagePresentation } from '../utils/stagePresentation';
import { isSuccessStage, type TrackedUpload } from '../utils/uploadStage';

/** Opens the finished invoice or, before that, the file's own Processing screen. */
export function UploadRow(trackedUpload: TrackedUpload): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isCramped = useIsCramped();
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

  function openUpload(): void {
    if (invoice) {
      navigation.navigate('InvoiceDetails', { invoiceId: invoice.id });
    } else {
      navigation.push('Processing', { uploadIds: [upload.id] });
    }
  }

  return (
    <Touchable
      aria-label={joinDetails([name, getSubtitle(), total, chipLabel])}
      onPress={openUpload}
      style={styles.row}
    >
      {!isCramped && <Avatar icon={icon} tone={tone} />}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
            {name}
          </Text>
          <Text variant="bodyStrong" isTabular>
            {total}
          </Text>
        </View>
        <View style={styles.line}>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={invoice ? 1 : 2}
            style={styles.fill}
          >
            {getSubtitle()}
          </Text>
          <StatusChip label={chipLabel} tone={tone} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
});
