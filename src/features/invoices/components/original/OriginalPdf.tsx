import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import type { Invoice } from '../../../../services/api';
import { useOriginalFile } from '../../../../services/data';
import { useDeviceServices } from '../../../../services/device';
import type { PdfFailure } from '../../../../services/device';
import { EmptyState } from '../../../../shared/components/ui';
import { createStyles, useTheme } from '../../../../theme';
import { OriginalUnavailable } from './OriginalUnavailable';

/** The uploaded PDF itself, in the platform's viewer. */
export function OriginalPdf({ invoice }: { invoice: Invoice }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const { PdfViewer } = useDeviceServices();
  const { data: uri, isError, refetch } = useOriginalFile(invoice);
  const [failure, setFailure] = useState<PdfFailure>();
  if (failure) {
    return (
      <EmptyState
        icon="file-hidden"
        tone="error"
        title={t('invoices.original.unavailable')}
        message={t(`errors.failures.${failure}`)}
      />
    );
  }
  if (isError) {
    return <OriginalUnavailable onRetry={refetch} />;
  }
  if (uri === undefined) {
    return (
      <ActivityIndicator
        aria-label={t('common.loading')}
        color={colors.textSecondary}
        style={styles.viewer}
      />
    );
  }
  return <PdfViewer uri={uri} onError={setFailure} style={styles.viewer} />;
}

const useStyles = createStyles(({ colors }) => ({
  viewer: { flex: 1, backgroundColor: colors.border },
}));
