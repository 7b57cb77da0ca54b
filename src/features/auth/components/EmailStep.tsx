import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { z } from 'zod';

import { translateError } from '../../../i18n';
import { useHasSessionExpired } from '../../../services/data';
import { Button, Notice, Text, TextField } from '../../../shared/components/ui';
import { createEmailSchema } from '../../../shared/utils';
import { createStyles, sizes, spacing } from '../../../theme';
import type { SignInFlow } from '../hooks/useSignIn';

const emailFormSchema = z.object({ email: createEmailSchema() });

interface EmailStepProps {
  flow: SignInFlow;
  initialEmail: string;
  onEmailSubmit(email: string): void;
}

export function EmailStep({
  flow,
  initialEmail,
  onEmailSubmit,
}: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasSessionExpired = useHasSessionExpired();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'email',
  });
  const submitEmail = form.handleSubmit(({ email }) => onEmailSubmit(email));

  return (
    <>
      {hasSessionExpired && (
        <Notice tone="info" message={t('auth.sessionExpired')} />
      )}
      {flow.unconfirmedProvider && (
        <Notice
          tone="info"
          message={t('auth.confirmIdentity', {
            provider: t(`auth.providers.${flow.unconfirmedProvider}`),
          })}
        />
      )}
      <TextField
        label={t('auth.email')}
        placeholder={t('auth.emailPlaceholder')}
        error={fieldState.error && t('auth.invalidEmail')}
        value={field.value}
        onChangeText={text => {
          field.onChange(text);
          flow.clearError();
        }}
        onSubmitEditing={() => submitEmail()}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      {flow.error && (
        <Notice tone="error" message={translateError(flow.error)} />
      )}
      <Button
        label={t('auth.sendCode')}
        isLoading={flow.pendingAction === 'requestCode'}
        onPress={submitEmail}
      />
      {flow.providers.length > 0 && (
        <View style={styles.separator}>
          <View style={styles.line} />
          <Text variant="caption" color="textSecondary">
            {t('auth.or')}
          </Text>
          <View style={styles.line} />
        </View>
      )}
      {flow.providers.map(provider => (
        <Button
          key={provider}
          label={t('auth.continueWith', {
            provider: t(`auth.providers.${provider}`),
          })}
          icon={provider}
          variant={provider === 'apple' ? 'inverse' : 'secondary'}
          isLoading={flow.pendingAction === provider}
          onPress={() => flow.runAction({ type: provider })}
        />
      ))}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  separator: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginVertical: spacing.sm,
  },
  line: { flex: 1, height: sizes.border, backgroundColor: colors.border },
}));
