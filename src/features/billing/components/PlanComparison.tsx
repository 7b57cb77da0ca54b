import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../../shared/components/ui';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import { MONTHLY_PARSE_LIMITS } from '../quota';

const PLANS = ['free', 'paid'] as const;

export function PlanComparison(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.tiles}>
      {PLANS.map(plan => (
        <View key={plan} accessible style={[styles.tile, styles[plan]]}>
          <Text
            variant="captionStrong"
            color={plan === 'paid' ? 'accent' : 'textSecondary'}
          >
            {t(`billing.plans.${plan}`)}
          </Text>
          <Text variant="screenTitle">{MONTHLY_PARSE_LIMITS[plan]}</Text>
          <Text variant="caption" color="textSecondary">
            {t('billing.parsesPerMonth')}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', gap: spacing.md },
  tile: {
    flex: 1,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: sizes.border,
  },
  free: { borderColor: colors.border },
  paid: { borderColor: colors.accent, backgroundColor: colors.accentTint },
}));
