import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { translateError } from '../../../i18n';
import { hasErrorCode } from '../../../services/api';
import { Button, Notice, Text, TextField } from '../../../shared/components/ui';
import { useBackButton } from '../../../shared/hooks';
import { spacing, typography } from '../../../theme';
import { useCountdown } from '../hooks/useCountdown';
import type { CodeRequest, SignInFlow } from '../hooks/useSignIn';

const CODE_LENGTH = 6;
const COMPLETE_CODE = /\b\d{6}\b/;
const RESEND_DELAY_SECONDS = 30;

/** Accepts a pasted "123 456", or a whole sentence of the e-mail. */
function extractCode(text: string): string {
  return (
    text.match(COMPLETE_CODE)?.[0] ??
    text.replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}

interface CodeStepProps {
  flow: SignInFlow;
  codeRequest: CodeRequest;
}

export function CodeStep({
  flow,
  codeRequest: { email, requestNumber },
}: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const resendSeconds = useCountdown(RESEND_DELAY_SECONDS);
  const isCodeInvalid = hasErrorCode(flow.error, 'invalid_code');
  useBackButton(true, flow.returnToEmail);

  function changeCode(text: string): void {
    const newCode = extractCode(text);
    setCode(newCode);
    flow.clearError();
    if (newCode.length === CODE_LENGTH && newCode !== code) {
      flow.runAction({ type: 'verifyCode', email, code: newCode });
    }
  }

  return (
    <>
      <View style={styles.titles}>
        <Text role="heading" variant="heading">
          {t('auth.checkEmail')}
        </Text>
        <Text color="textSecondary" aria-live="polite">
          {t(requestNumber > 1 ? 'auth.codeResent' : 'auth.codeSent', {
            email,
          })}
        </Text>
      </View>
      <TextField
        label={t('auth.code')}
        error={isCodeInvalid ? t('errors.api.invalid_code') : undefined}
        value={code}
        onChangeText={changeCode}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        style={styles.code}
      />
      {flow.error && !isCodeInvalid && (
        <Notice tone="error" message={translateError(flow.error)} />
      )}
      <Button
        label={t('auth.signIn')}
        isDisabled={code.length < CODE_LENGTH}
        isLoading={flow.pendingAction === 'verifyCode'}
        onPress={() => flow.runAction({ type: 'verifyCode', email, code })}
      />
      <View>
        {resendSeconds > 0 ? (
          <Text
            color="textSecondary"
            align="center"
            isTabular
            style={styles.countdown}
          >
            {t('auth.resendIn', { seconds: resendSeconds })}
          </Text>
        ) : (
          <Button
            variant="plain"
            isCompact
            label={t('auth.resend')}
            isLoading={flow.pendingAction === 'requestCode'}
            onPress={() => flow.runAction({ type: 'requestCode', email })}
          />
        )}
        <Button
          variant="plain"
          isCompact
          label={t('auth.changeEmail')}
          onPress={flow.returnToEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titles: { gap: spacing.xs },
  countdown: { paddingVertical: spacing.md },
  code: {
    paddingVertical: spacing.md,
    fontSize: typography.screenTitle.fontSize,
    fontWeight: typography.bodyStrong.fontWeight,
    fontVariant: ['tabular-nums'],
    letterSpacing: spacing.sm,
    textAlign: 'center',
  },
});
