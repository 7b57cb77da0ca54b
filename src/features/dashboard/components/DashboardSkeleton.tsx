import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, Skeleton } from '../../../shared/components/ui';
import { spacing } from '../../../theme';

const BAR_HEIGHTS = [48, 72, 56, 112, 80, 64, 40, 72, 96, 84, 128, 76];
const VENDOR_WIDTHS = ['100%', '80%', '60%', '45%'] as const;

export function DashboardSkeleton(): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.cards}
    >
      <Card>
        <Skeleton width="30%" height={16} />
        <View style={styles.bars}>
          {BAR_HEIGHTS.map((height, index) => (
            <Skeleton key={index} width="6%" height={height} radius={5} />
          ))}
        </View>
      </Card>
      <Card style={styles.vendors}>
        <Skeleton width="35%" height={16} />
        {VENDOR_WIDTHS.map(width => (
          <Skeleton key={width} width={width} />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  bars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
  },
  vendors: { gap: spacing.xl },
});
