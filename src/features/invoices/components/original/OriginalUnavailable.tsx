import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../../../services/data';
import { ErrorState } from '../../../../shared/components/ui';

export function OriginalUnavailable({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <ErrorState
      message={t(
        isOnline
          ? 'invoices.original.unavailable'
          : 'invoices.original.offline',
      )}
      onRetry={onRetry}
    />
  );
}
