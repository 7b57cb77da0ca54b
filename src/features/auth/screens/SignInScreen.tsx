import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../../shared/components/layout';
import { Icon, Text } from '../../../shared/components/ui';
import { sizes, spacing } from '../../../theme';
import { BrandHeader } from '../components/BrandHeader';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { useSignIn } from '../hooks/useSignIn';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const flow = useSignIn();
  const [submittedEmail, setSubmittedEmail] = useState('');
  const { codeRequest } = flow;

  function submitEmail(email: string): void {
    setSubmittedEmail(email);
    flow.runAction({ type: 'requestCode', email });
  }

  return (
    <Screen hasBrandHeader contentStyle={styles.content}>
      <BrandHeader isCompact={codeRequest !== null} />
      <View style={styles.form}>
        {codeRequest ? (
          <CodeStep
            key={codeRequest.requestNumber}
            flow={flow}
            codeRequest={codeRequest}
          />
        ) : (
          <EmailStep
            flow={flow}
            initialEmail={submittedEmail}
            onEmailSubmit={submitEmail}
          />
        )}
      </View>
      <View style={styles.privacyNote}>
        <Icon
          name="lock-outline"
          size={sizes.iconSmall}
          color="textSecondary"
        />
        <Text
          variant="caption"
          color="textSecondary"
          style={styles.privacyText}
        >
          {t('auth.privacyNote')}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.xxl,
    paddingHorizontal: 0,
    paddingTop: 0,
    paddingBottom: spacing.lg,
  },
  form: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.xl },
  privacyNote: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
  },
  privacyText: { flexShrink: 1 },
});
