import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import {
  getRemainingParseCount,
  getUsedParseCount,
} from '../../../services/api';
import type { Usage } from '../../../services/api';
import { useCurrentWorkspace, useUsage } from '../../../services/data';
import { useDeviceServices } from '../../../services/device';
import { Button, Card, ProgressBar, Text } from '../../../shared/components/ui';
import { formatDate, joinDetails, toCalendarDate } from '../../../shared/utils';
import { spacing } from '../../../theme';
import { useUpgradeSheet } from '../hooks/useUpgradeSheet';
import { formatResetDate } from '../quota';

/** The current workspace's plan and this month's usage. */
export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const { billing } = useDeviceServices();
  const { plan, planRenewsAt, role } = useCurrentWorkspace();
  const { data: usage } = useUsage();
  const { openUpgradeSheet } = useUpgradeSheet();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.title}>
          {t(`billing.planTitles.${plan}`)}
        </Text>
        {plan === 'free' && (
          <Button
            label={t('billing.upgrade')}
            variant="plain"
            isCompact
            onPress={openUpgradeSheet}
            style={styles.action}
          />
        )}
        {plan === 'paid' && role === 'owner' && (
          <Button
            label={t('billing.manage')}
            accessibilityLabel={t('billing.manageSubscription')}
            variant="plain"
            isCompact
            onPress={() => Linking.openURL(billing.manageSubscriptionsUrl)}
            style={styles.action}
          />
        )}
      </View>
      {usage ? (
        <UsageMeter usage={usage} />
      ) : (
        <Text variant="caption" color="textSecondary">
          {t('billing.usageUnavailable')}
        </Text>
      )}
      {plan === 'paid' && planRenewsAt && (
        <Text variant="caption" color="textSecondary">
          {t('billing.paidThrough', {
            date: formatDate(toCalendarDate(new Date(planRenewsAt)), 'long'),
          })}
        </Text>
      )}
    </Card>
  );
}

function UsageMeter({ usage }: { usage: Usage }): ReactElement {
  const { t } = useTranslation();
  const usedCount = getUsedParseCount(usage);
  const label = t('billing.usage', { usedCount, limit: usage.parseLimit });
  return (
    <>
      <ProgressBar
        fraction={usedCount / usage.parseLimit}
        tone={getRemainingParseCount(usage) === 0 ? 'warning' : 'accent'}
        accessibilityLabel={label}
      />
      <Text variant="caption" color="textSecondary">
        {joinDetails([
          label,
          t('billing.resets', { date: formatResetDate(usage) }),
        ])}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
  // The touch target extends into the card's padding.
  action: { margin: -spacing.md },
});
