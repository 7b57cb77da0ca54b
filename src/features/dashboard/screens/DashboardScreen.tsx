import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '../../../shared/components/layout';
import {
  EmptyState,
  ErrorState,
  OfflineBanner,
} from '../../../shared/components/ui';
import type { TabScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import { DashboardSkeleton } from '../components/DashboardSkeleton';
import { DashboardTopBar } from '../components/DashboardTopBar';
import { SpendingChart } from '../components/SpendingChart';
import { SpendingHeader } from '../components/SpendingHeader';
import { TopVendors } from '../components/TopVendors';
import { UsageCard } from '../components/UsageCard';
import { useDashboard } from '../hooks/useDashboard';

export function DashboardScreen({
  navigation,
}: TabScreenProps<'Dashboard'>): ReactElement {
  const { t } = useTranslation();
  const dashboard = useDashboard();
  const { period } = dashboard;

  function renderContent(): ReactElement {
    switch (dashboard.state) {
      case 'loading':
        return <DashboardSkeleton />;
      case 'error':
        return <ErrorState onRetry={dashboard.retry} />;
      case 'noInvoices':
        return (
          <EmptyState
            icon="receipt-text-plus-outline"
            title={t('dashboard.noInvoices.title')}
            message={t('dashboard.noInvoices.message')}
            action={{
              label: t('dashboard.noInvoices.action'),
              onPress: () => navigation.navigate('Upload'),
            }}
          />
        );
      case 'nothingSummed':
        return (
          <EmptyState
            icon="timer-sand"
            title={t('dashboard.nothingSummed.title')}
            message={t('dashboard.nothingSummed.message')}
            action={{
              label: t('dashboard.nothingSummed.action'),
              onPress: () => navigation.navigate('Invoices'),
            }}
          />
        );
      case 'emptyPeriod':
        return (
          <EmptyState
            icon="calendar-blank-outline"
            title={t('dashboard.emptyPeriod.title', { period: period.name })}
            message={t('dashboard.emptyPeriod.message')}
            action={{
              label: t('dashboard.emptyPeriod.action'),
              onPress: dashboard.showLatestInvoice,
            }}
          />
        );
      case 'ready':
        return (
          <>
            <SpendingChart
              unit={period.unit}
              bars={dashboard.bars}
              currencyTotal={dashboard.selectedTotal}
              onBarPress={range => navigation.navigate('Invoices', { range })}
            />
            {dashboard.topVendors.length > 0 && (
              <TopVendors vendors={dashboard.topVendors} />
            )}
          </>
        );
    }
  }

  return (
    <Screen
      hasBrandHeader
      header={<DashboardTopBar period={period} />}
      contentStyle={styles.content}
    >
      <SpendingHeader dashboard={dashboard} />
      <View style={styles.cards}>
        {!dashboard.isOnline && <OfflineBanner />}
        {renderContent()}
        <UsageCard />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingHorizontal: 0, paddingTop: 0 },
  cards: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
