import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, Touchable } from '../../../shared/components/ui';
import { sizes, spacing } from '../../../theme';
import { useLegalLinks } from '../hooks/useLegalLinks';

export function LegalLinks(): ReactElement {
  const links = useLegalLinks();
  return (
    <View style={styles.links}>
      {links.map(({ label, onPress }) => (
        <Touchable
          key={label}
          role="link"
          aria-label={label}
          onPress={onPress}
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
