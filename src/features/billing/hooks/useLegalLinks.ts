import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useConfig } from '../../../services/data';
import type { Action } from '../../../shared/components/ui';

/** The Terms of Use and the Privacy Policy, each opening in the browser. */
export function useLegalLinks(): Action[] {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useConfig();
  return [
    { label: t('billing.terms'), onPress: () => Linking.openURL(termsUrl) },
    { label: t('billing.privacy'), onPress: () => Linking.openURL(privacyUrl) },
  ];
}
