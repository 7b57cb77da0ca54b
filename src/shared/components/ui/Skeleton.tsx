import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DimensionValue } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../../theme';
import { RowGroup } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
}

/** A block in the shape of content that is loading. */
export function Skeleton({
  width = '100%',
  height = 12,
  radius = radii.input,
}: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radius,
        backgroundColor: colors.border,
      }}
    />
  );
}

/** The loading state of a list, announced as "Loading". */
export function SkeletonRows({
  rowCount = 6,
}: {
  rowCount?: number;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup accessible role="progressbar" aria-label={t('common.loading')}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <Skeleton
            width={sizes.avatar}
            height={sizes.avatar}
            radius={radii.button}
          />
          <View style={styles.lines}>
            <Skeleton width={index % 2 === 0 ? '70%' : '55%'} />
            <Skeleton width="40%" height={10} />
          </View>
          <Skeleton width={56} />
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
