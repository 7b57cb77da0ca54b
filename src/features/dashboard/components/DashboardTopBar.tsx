import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl } from '../../../shared/components/ui';
import { spacing } from '../../../theme';
import { WorkspaceSwitcher } from '../../workspaces';
import type { DashboardPeriod } from '../hooks/useDashboardPeriod';

const UNITS = ['month', 'year'] as const;

export function DashboardTopBar({
  period,
}: {
  period: DashboardPeriod;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.bar}>
      <View style={styles.workspace}>
        <WorkspaceSwitcher />
      </View>
      <SegmentedControl
        variant="header"
        accessibilityLabel={t('dashboard.period')}
        options={UNITS.map(unit => ({
          value: unit,
          label: t(`dashboard.units.${unit}`),
        }))}
        value={period.unit}
        onChange={period.setUnit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.xs,
  },
  workspace: { flex: 1, flexDirection: 'row' },
});
