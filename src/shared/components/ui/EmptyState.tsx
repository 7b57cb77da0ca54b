import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import type { Tone } from '../../../theme';
import { Avatar } from './Avatar';
import { Button } from './Button';
import type { Action } from './Button';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: Action;
  tone?: Tone;
}

export function EmptyState({
  icon,
  title,
  message,
  action,
  tone,
}: EmptyStateProps): ReactElement {
  return (
    <View style={styles.container}>
      <Avatar icon={icon} tone={tone} size={72} isRound />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        style={styles.title}
      >
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

interface ErrorStateProps {
  message?: string;
  onRetry: () => void;
}

export function ErrorState({
  message,
  onRetry,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t('common.errorTitle')}
      message={message ?? t('common.errorMessage')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xxl,
    paddingVertical: spacing.xxxl,
  },
  title: { marginTop: spacing.md },
  message: { maxWidth: 300 },
  action: { minWidth: 180, marginTop: spacing.lg },
});
