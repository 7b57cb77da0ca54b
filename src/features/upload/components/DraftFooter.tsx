import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRemainingParseCount } from '../../../services/api';
import { useIsOnline, useUsage } from '../../../services/data';
import { Button, Notice, Text } from '../../../shared/components/ui';
import type { Draft } from '../hooks/useDraftFiles';
import type { DraftSubmission } from '../hooks/useDraftSubmission';

function useUploadHint(fileCount: number): string | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data: usage } = useUsage();
  if (!isOnline) {
    return t('upload.hints.offline');
  }
  if (!usage) {
    return null;
  }
  const remainingCount = getRemainingParseCount(usage);
  if (remainingCount === 0) {
    return t('upload.hints.noParses');
  }
  return t(
    fileCount > remainingCount
      ? 'upload.hints.tooFewParses'
      : 'upload.hints.parses',
    { count: remainingCount, fileCount },
  );
}

interface DraftFooterProps {
  draft: Draft;
  submission: DraftSubmission;
}

export function DraftFooter({
  draft,
  submission,
}: DraftFooterProps): ReactElement {
  const { t } = useTranslation();
  const fileCount = draft.files.length;
  const hint = useUploadHint(fileCount);
  return (
    <>
      {submission.hasFailed && (
        <Notice tone="error" message={t('upload.queueFailed')} />
      )}
      {hint !== null && (
        <Text variant="caption" color="textSecondary" align="center">
          {hint}
        </Text>
      )}
      <Button
        label={t('upload.submit', { count: fileCount })}
        isDisabled={draft.preparingCount > 0}
        isLoading={submission.isSubmitting}
        onPress={submission.submit}
      />
    </>
  );
}
