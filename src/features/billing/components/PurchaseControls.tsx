import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Workspace } from '../../../services/api';
import { useIsOnline } from '../../../services/data';
import { useDeviceServices } from '../../../services/device';
import { Button, Notice, Text, useToast } from '../../../shared/components/ui';
import { usePlanPurchase } from '../hooks/usePlanPurchase';
import type { PurchaseFeedback } from '../hooks/usePlanPurchase';
import { STORE_RETRY_OPTIONS } from '../storeRetry';
import { LegalLinks } from './LegalLinks';

interface PurchaseControlsProps {
  workspace: Workspace;
  onActivated: () => void;
}

export function PurchaseControls({
  workspace,
  onActivated,
}: PurchaseControlsProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useDeviceServices();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const [feedback, setFeedback] = useState<PurchaseFeedback>();
  const price = useQuery({
    ...STORE_RETRY_OPTIONS,
    queryKey: ['billing', 'price'],
    queryFn: () => billing.getLocalizedPrice('paid'),
    enabled: isOnline,
    // The store account, and with it the price, can change between two openings.
    gcTime: 0,
  });
  const { startAction, runningAction } = usePlanPurchase(workspace, result => {
    if (result.tone === 'success') {
      showToast({ message: result.message });
      onActivated();
    } else {
      setFeedback(result);
    }
  });

  if (!isOnline) {
    return (
      <Notice
        tone="info"
        icon="cloud-off-outline"
        message={t('billing.offline')}
      />
    );
  }
  return (
    <>
      {feedback && !runningAction && <Notice {...feedback} />}
      {price.isError && (
        <Notice tone="error" message={t('billing.storeUnavailable')} />
      )}
      <View>
        {price.isError ? (
          <Button label={t('common.tryAgain')} onPress={price.refetch} />
        ) : (
          <Button
            label={
              price.data
                ? t('billing.upgradeWithPrice', { price: price.data })
                : t('billing.upgrade')
            }
            isLoading={price.isPending || runningAction === 'buy'}
            isDisabled={runningAction !== null}
            onPress={() => startAction('buy')}
          />
        )}
        <Button
          label={t('billing.restore')}
          variant="plain"
          isLoading={runningAction === 'restore'}
          isDisabled={runningAction !== null}
          onPress={() => startAction('restore')}
        />
        <Text variant="caption" color="textSecondary" align="center">
          {t('billing.renewalTerms')}
        </Text>
        <LegalLinks />
      </View>
    </>
  );
}
