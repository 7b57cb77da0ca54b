import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRemainingParseCount } from '../../../services/api';
import type { Workspace } from '../../../services/api';
import { useUsage } from '../../../services/data';
import { Button, Notice, Sheet } from '../../../shared/components/ui';
import { formatResetDate } from '../quota';
import { PlanComparison } from './PlanComparison';
import { PurchaseControls } from './PurchaseControls';

interface UpgradeSheetProps {
  workspace: Workspace;
  onClose: () => void;
}

function useSheetHeading(workspace: Workspace): {
  title: string;
  subtitle: string;
} {
  const { t } = useTranslation();
  const { data: usage } = useUsage(workspace.id);
  if (!usage || getRemainingParseCount(usage) > 0) {
    return {
      title: t(
        workspace.plan === 'paid'
          ? 'billing.activeTitle'
          : 'billing.upgradeTitle',
      ),
      subtitle: t('billing.upgradeSubtitle', { workspaceName: workspace.name }),
    };
  }
  const canUpgrade = workspace.plan === 'free' && workspace.role === 'owner';
  return {
    title: t('billing.exhaustedTitle', { limit: usage.parseLimit }),
    subtitle: t(
      canUpgrade ? 'billing.exhaustedSubtitle' : 'billing.resumeSubtitle',
      { date: formatResetDate(usage) },
    ),
  };
}

export function UpgradeSheet({
  workspace,
  onClose,
}: UpgradeSheetProps): ReactElement {
  const { t } = useTranslation();
  const heading = useSheetHeading(workspace);
  return (
    <Sheet isOpen onClose={onClose} {...heading}>
      {workspace.plan === 'paid' ? (
        <Button label={t('common.done')} onPress={onClose} />
      ) : (
        <>
          <PlanComparison />
          {workspace.role === 'owner' ? (
            <PurchaseControls workspace={workspace} onActivated={onClose} />
          ) : (
            <Notice
              tone="info"
              message={t('billing.ownerOnly', {
                workspaceName: workspace.name,
              })}
            />
          )}
        </>
      )}
    </Sheet>
  );
}
