import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '../../../shared/components/ui';
import { formatMoney, formatMoneyParts } from '../../../shared/utils';
import { createStyles, radii, spacing, typography } from '../../../theme';
import type { Dashboard } from '../hooks/useDashboard';
import { CurrencyTiles } from './CurrencyTiles';

/** Covers the background that a pull past the top would reveal on iOS. */
const OVERSCROLL_HEIGHT = 1000;
const LONG_AMOUNT_LENGTH = 10;

function HeadlineAmount({
  amount,
  currency,
}: {
  amount: string;
  currency: string;
}): ReactElement {
  const { whole, fraction, suffix } = formatMoneyParts(amount, currency);
  const isLong = whole.length > LONG_AMOUNT_LENGTH;
  return (
    <Text
      aria-label={formatMoney(amount, currency)}
      variant={isLong ? 'screenTitle' : 'headline'}
      color="onHeader"
      isTabular
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {whole}
      <Text
        variant={isLong ? 'cardTitle' : 'heading'}
        color="onHeaderSecondary"
        style={{
          lineHeight:
            typography[isLong ? 'screenTitle' : 'headline'].lineHeight,
        }}
      >
        {fraction + suffix}
      </Text>
    </Text>
  );
}

export function SpendingHeader({
  dashboard,
}: {
  dashboard: Dashboard;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { period, selectedTotal, state } = dashboard;
  const isKnown = state !== 'loading' && state !== 'error';
  return (
    <View style={styles.header}>
      <View style={styles.overscroll} />
      <View>
        <View style={styles.periodRow}>
          <Text
            role="heading"
            color="onHeaderSecondary"
            style={styles.periodName}
          >
            {t('dashboard.spentIn', { period: period.name })}
          </Text>
          <IconButton
            icon="chevron-left"
            color="onHeader"
            accessibilityLabel={t(`dashboard.previous.${period.unit}`)}
            isDisabled={!period.hasPrevious}
            onPress={() => period.shiftPeriod(-1)}
          />
          <IconButton
            icon="chevron-right"
            color="onHeader"
            accessibilityLabel={t(`dashboard.next.${period.unit}`)}
            isDisabled={!period.hasNext}
            onPress={() => period.shiftPeriod(1)}
          />
        </View>
        {isKnown && (
          <HeadlineAmount
            amount={selectedTotal.total}
            currency={selectedTotal.currency}
          />
        )}
        {state === 'loading' && <View style={styles.amountPlaceholder} />}
        {state === 'error' && (
          <Text aria-hidden variant="headline" color="onHeaderSecondary">
            –
          </Text>
        )}
      </View>
      {state === 'ready' && (
        <CurrencyTiles
          totals={dashboard.currencies}
          selectedCurrency={selectedTotal.currency}
          onSelect={dashboard.selectCurrency}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xl,
    backgroundColor: colors.header,
  },
  overscroll: {
    position: 'absolute',
    left: 0,
    right: 0,
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
    backgroundColor: colors.header,
  },
  periodRow: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
    zIndex: 1,
  },
  periodName: { flex: 1 },
  amountPlaceholder: {
    width: '55%',
    height: typography.headline.lineHeight,
    borderRadius: radii.input,
    backgroundColor: colors.headerTile,
  },
}));
