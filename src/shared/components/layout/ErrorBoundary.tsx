import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary as BaseErrorBoundary } from 'react-error-boundary';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../../../theme';
import { EmptyState } from '../ui';

/** Catches a render error. Its button remounts `children`, which returns to the first screen. */
export function ErrorBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <BaseErrorBoundary FallbackComponent={CrashFallback}>
      {children}
    </BaseErrorBoundary>
  );
}

function CrashFallback({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.screen}>
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t('common.errorTitle')}
        message={t('common.crashMessage')}
        action={{ label: t('common.backToStart'), onPress: resetErrorBoundary }}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
