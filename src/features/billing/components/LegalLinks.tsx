import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useConfig } from '../../../services/data';
import { Text, Touchable } from '../../../shared/components/ui';
import { sizes, spacing } from '../../../theme';

export function LegalLinks(): ReactElement {
  const { t } = useTranslation();
  const { termsUrl, privacyUrl } = useConfig();
  const links = [
    { label: t('billing.terms'), url: termsUrl },
    { label: t('billing.privacy'), url: privacyUrl },
  ];
  return (
    <View style={styles.links}>
      {links.map(({ label, url }) => (
        <Touchable
          key={label}
          role="link"
          aria-label={label}
          onPress={() => Linking.openURL(url)}
          style={styles.link}
        >
          <Text variant="caption" color="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  link: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
