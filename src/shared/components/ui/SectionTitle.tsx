import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme';
import { Text } from './Text';

interface SectionTitleProps {
  title: string;
  /** Text at the trailing edge, such as the section's sum. */
  detail?: string;
}

/** The small uppercase caption above a card. */
export function SectionTitle({
  title,
  detail,
}: SectionTitleProps): ReactElement {
  return (
    <View style={styles.row}>
      <Text role="heading" variant="overline" color="textSecondary">
        {title}
      </Text>
      {detail !== undefined && (
        <Text
          variant="captionStrong"
          color="textSecondary"
          align="right"
          isTabular
          style={styles.detail}
        >
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
  },
  detail: { flex: 1 },
});
