import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Text } from './Text';

/** The explanation under a card. */
export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" style={styles.text}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  text: {
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
});
