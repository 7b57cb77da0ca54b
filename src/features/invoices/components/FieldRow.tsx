import { Children } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing } from '../../../theme';

interface FieldRowProps {
  /** At the default text size. Fields that would be narrower wrap to the next line. */
  minFieldWidth?: number;
  children: ReactNode;
}

/** Lays form fields out side by side in equal widths. */
export function FieldRow({
  minFieldWidth = 130,
  children,
}: FieldRowProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.row}>
      {Children.map(children, field => (
        <View style={[styles.field, { flexBasis: minFieldWidth * fontScale }]}>
          {field}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    rowGap: spacing.md,
  },
  field: { flexGrow: 1, flexShrink: 1 },
});
