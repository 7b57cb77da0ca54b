import Big from 'big.js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CurrencyTotal } from '../../../services/data';
import { Card, Text, Touchable } from '../../../shared/components/ui';
import { type DateRange, formatMoney } from '../../../shared/utils';
import { createStyles, sizes, spacing } from '../../../theme';
import { getBarHitSlop } from '../utils/barHitSlop';
import type { ChartBar, DashboardUnit } from '../utils/chartBars';
import { getProportion } from '../utils/proportion';
import { BarStepper } from './BarStepper';

const PLOT_HEIGHT = 112;
const MIN_BAR_HEIGHT = 3;
const AXIS_LABEL_WIDTH = 24;

interface SpendingChartProps {
  unit: DashboardUnit;
  bars: ChartBar[];
  currencyTotal: CurrencyTotal;
  onBarPress(range: DateRange): void;
}

/** The selected bar, at first the tallest, is emphasized. The top line carries the tallest amount. */
export function SpendingChart({
  unit,
  bars,
  currencyTotal: { currency, tax },
  onBarPress,
}: SpendingChartProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selectedName, setSelectedName] = useState<string>();
  const filledBars = bars.filter(bar => bar.hasInvoices);
  const tallestBar = bars.reduce((tallest, bar) =>
    new Big(bar.total).gt(tallest.total) ? bar : tallest,
  );
  // With only credit notes, the tallest bar is an empty one.
  const selectedBar: ChartBar | undefined =
    filledBars.find(bar => bar.name === selectedName) ??
    (tallestBar.hasInvoices ? tallestBar : filledBars[0]);

  function renderBar(bar: ChartBar, index: number): ReactElement {
    const proportion = getProportion(bar.total, tallestBar.total);
    return (
      <Touchable
        key={bar.range.from}
        aria-label={`${bar.name}, ${formatMoney(bar.total, currency)}`}
        onPress={() => onBarPress(bar.range)}
        hitSlop={bar.hasInvoices ? getBarHitSlop(bars, index) : undefined}
        style={[styles.column, bar.hasInvoices && styles.filledColumn]}
      >
        <View style={styles.plot}>
          <View
            style={[
              styles.bar,
              proportion === 0 && styles.emptyBar,
              bar === selectedBar && styles.selectedBar,
              { height: Math.max(MIN_BAR_HEIGHT, proportion * PLOT_HEIGHT) },
            ]}
          />
        </View>
        <Text
          variant="chip"
          color="textSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}
          style={styles.axisLabel}
        >
          {bar.axisLabel}
        </Text>
      </Touchable>
    );
  }

  return (
    <Card>
      <View style={styles.titleRow}>
        <Text role="heading" variant="cardTitle">
          {t(`dashboard.chartTitle.${unit}`)}
        </Text>
        <Text variant="caption" color="textSecondary">
          {t('dashboard.taxPaid')}{' '}
          <Text variant="captionStrong" isTabular>
            {formatMoney(tax, currency)}
          </Text>
        </Text>
      </View>
      <View>
        <View style={styles.maximumLine}>
          <Text variant="chip" color="textSecondary" isTabular>
            {formatMoney(tallestBar.total, currency)}
          </Text>
        </View>
        <View style={styles.columns}>{bars.map(renderBar)}</View>
      </View>
      {selectedBar && (
        <BarStepper
          unit={unit}
          bars={filledBars}
          selectedBar={selectedBar}
          currency={currency}
          onSelect={bar => setSelectedName(bar.name)}
          onOpen={bar => onBarPress(bar.range)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  maximumLine: {
    paddingBottom: spacing.xs,
    borderBottomWidth: sizes.border,
    borderBottomColor: colors.border,
  },
  columns: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center', gap: spacing.sm },
  // Above the empty columns, which its hit slop overlaps.
  filledColumn: { zIndex: 1 },
  plot: { width: '68%', height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { borderRadius: 5, backgroundColor: colors.chartBar },
  selectedBar: { backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.border },
  axisLabel: {
    width: AXIS_LABEL_WIDTH,
    fontWeight: '400',
    pointerEvents: 'none',
  },
}));
