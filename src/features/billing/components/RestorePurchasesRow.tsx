import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentWorkspace } from '../../../services/data';
import { Row, useToast } from '../../../shared/components/ui';
import { usePlanPurchase } from '../hooks/usePlanPurchase';

export function RestorePurchasesRow(): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const { startAction, runningAction } = usePlanPurchase(
    useCurrentWorkspace(),
    ({ message }) => showToast({ message }),
  );
  return (
    <Row
      icon="restore"
      title={t('billing.restore')}
      hasChevron={false}
      isDisabled={runningAction !== null}
      onPress={() => startAction('restore')}
    />
  );
}
