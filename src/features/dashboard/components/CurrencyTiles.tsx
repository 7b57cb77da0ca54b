import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { CurrencyTotal } from '../../../services/data';
import { Text, Touchable } from '../../../shared/components/ui';
import { formatMoney, joinDetails } from '../../../shared/utils';
import { createStyles, radii, spacing } from '../../../theme';

interface CurrencyTilesProps {
  totals: CurrencyTotal[];
  selectedCurrency: string;
  onSelect(currency: string): void;
}

/** One tile for each currency, since amounts in different currencies are never added. */
export function CurrencyTiles({
  totals,
  selectedCurrency,
  onSelect,
}: CurrencyTilesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('common.fields.currency')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.tiles}
    >
      {totals.map(({ currency, total, invoiceCount }) => {
        const caption = joinDetails([
          currency,
          t('common.invoiceCount', { count: invoiceCount }),
        ]);
        const amount = formatMoney(total, currency);
        const isSelected = currency === selectedCurrency;
        return (
          <Touchable
            key={currency}
            role="radio"
            aria-label={`${caption}, ${amount}`}
            aria-checked={isSelected}
            onPress={() => onSelect(currency)}
            style={[styles.tile, isSelected && styles.selectedTile]}
          >
            <Text variant="caption" color="onHeaderSecondary">
              {caption}
            </Text>
            <Text variant="bodyStrong" color="onHeader" isTabular>
              {amount}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scroller: { marginHorizontal: -spacing.xl },
  tiles: { flexGrow: 1, gap: spacing.sm, paddingHorizontal: spacing.xl },
  tile: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1.5,
    borderColor: colors.header,
    backgroundColor: colors.headerTile,
  },
  selectedTile: { borderColor: colors.onHeader },
}));
