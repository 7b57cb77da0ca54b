import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text, Touchable } from '../../../shared/components/ui';
import { formatMoney } from '../../../shared/utils';
import { createStyles, radii, sizes, spacing } from '../../../theme';
import type { ChartBar, DashboardUnit } from '../utils/chartBars';

interface BarStepperProps {
  unit: DashboardUnit;
  /** The bars that have invoices. */
  bars: ChartBar[];
  selectedBar: ChartBar;
  currency: string;
  onSelect(bar: ChartBar): void;
  onOpen(bar: ChartBar): void;
}

/** Reaches each bar with full-size buttons, since a day's bar is narrower than a finger. */
export function BarStepper({
  unit,
  bars,
  selectedBar,
  currency,
  onSelect,
  onOpen,
}: BarStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const index = bars.indexOf(selectedBar);
  const amount = formatMoney(selectedBar.total, currency);
  return (
    <View style={styles.row}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={t(`dashboard.previousBar.${unit}`)}
        isDisabled={index === 0}
        onPress={() => onSelect(bars[index - 1])}
      />
      <Touchable
        aria-label={t('dashboard.openBar', { name: selectedBar.name, amount })}
        onPress={() => onOpen(selectedBar)}
        style={styles.openButton}
      >
        <Text variant="caption" color="accent" align="center">
          {selectedBar.name}
        </Text>
        <Text variant="bodyStrong" color="accent" align="center" isTabular>
          {amount}
        </Text>
      </Touchable>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={t(`dashboard.nextBar.${unit}`)}
        isDisabled={index === bars.length - 1}
        onPress={() => onSelect(bars[index + 1])}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: -spacing.sm,
  },
  openButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.accentTint,
  },
}));
