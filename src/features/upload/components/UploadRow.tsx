import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useUploadProgress } from '../../../services/data';
import { AmountRow, Avatar } from '../../../shared/components/ui';
import { useIsCompactLayout } from '../../../shared/hooks';
import type { RootNavigation } from '../../../shared/navigation';
import { formatMoney } from '../../../shared/utils';
import { getStagePresentation } from '../utils/stagePresentation';
import { isSuccessStage, type TrackedUpload } from '../utils/uploadStage';

/** Opens the finished invoice or, before that, the file's own Processing screen. */
export function UploadRow(trackedUpload: TrackedUpload): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const isCompactLayout = useIsCompactLayout();
  const { upload, stage } = trackedUpload;
  const { icon, tone, chipLabel, title, message } =
    getStagePresentation(trackedUpload);
  const sentFraction = useUploadProgress(upload.id);
  const invoice = isSuccessStage(stage) ? trackedUpload.invoice : null;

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
    <AmountRow
      leading={!isCompactLayout && <Avatar icon={icon} tone={tone} />}
      title={invoice?.vendorName ?? upload.fileName}
      subtitle={getSubtitle()}
      subtitleLineCount={invoice ? 1 : 2}
      amount={invoice?.total && formatMoney(invoice.total, invoice.currency)}
      chipLabel={chipLabel}
      chipTone={tone}
      onPress={openUpload}
    />
  );
}
