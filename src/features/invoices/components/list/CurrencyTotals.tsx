import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CurrencyTotal } from '../../../../services/data';
import { Text } from '../../../../shared/components/ui';
import { formatMoney, joinDetails } from '../../../../shared/utils';
import { createStyles, radii, spacing } from '../../../../theme';

/** One tile per currency: amounts in different currencies are never added. */
export function CurrencyTotals({
  totals,
}: {
  totals: CurrencyTotal[];
}): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  if (totals.length === 0) {
    return null;
  }
  return (
    <View
      role="group"
      aria-label={t('invoices.list.totals')}
      style={styles.tiles}
    >
      {totals.map(({ currency, total, tax, invoiceCount }) => (
        <View key={currency} accessible style={styles.tile}>
          <Text variant="caption" color="textSecondary">
            {joinDetails([
              currency,
              t('common.invoiceCount', { count: invoiceCount }),
            ])}
          </Text>
          <View style={totals.length === 1 && styles.sideBySide}>
            <Text variant="subheading" color="accent" isTabular>
              {formatMoney(total, currency)}
            </Text>
            <Text variant="caption" color="textSecondary" isTabular>
              {t('invoices.list.tax', { amount: formatMoney(tax, currency) })}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '45%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm + 2,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  sideBySide: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
}));
