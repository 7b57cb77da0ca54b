import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BATCH_FILE_COUNT } from '../../../config';
import { Notice } from '../../../shared/components/ui';
import type { RejectedFile } from '../hooks/useDraftFiles';

const MESSAGE_KEYS = {
  unsupported_type: 'errors.api.unsupported_type',
  file_too_large: 'errors.api.file_too_large',
  unreadable: 'errors.failures.damaged',
  batch_limit: 'upload.batchLimit',
} as const;

/** One notice for each reason, which names its files. */
export function RejectionNotices({
  rejections,
}: {
  rejections: RejectedFile[];
}): ReactElement {
  const { t } = useTranslation();
  const reasons = [...new Set(rejections.map(rejection => rejection.reason))];
  return (
    <>
      {reasons.map(reason => (
        <Notice
          key={reason}
          tone="error"
          title={t(MESSAGE_KEYS[reason], { limit: MAX_BATCH_FILE_COUNT })}
          message={t('upload.notAdded', {
            fileNames: rejections
              .filter(rejection => rejection.reason === reason)
              .map(rejection => rejection.fileName)
              .join(', '),
          })}
        />
      ))}
    </>
  );
}
