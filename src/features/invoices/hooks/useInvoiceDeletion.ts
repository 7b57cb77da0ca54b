import { useTranslation } from 'react-i18next';
import { useDeleteInvoices, useRestoreInvoices } from '../../../services/data';
import { useConfirm, useToast } from '../../../shared/components/ui';
import { useErrorToast } from '../../../shared/hooks';

/** Returns a function that restores invoices and reports the outcome in a toast. */
export function useRestoreWithToast(): (invoiceIds: string[]) => Promise<void> {
  const { t } = useTranslation();
  const showToast = useToast();
  const showError = useErrorToast();
  const restoration = useRestoreInvoices();
  return invoiceIds =>
    restoration.mutateAsync(invoiceIds).then(
      () =>
        showToast({
          message: t('invoices.deleted.restored', {
            count: invoiceIds.length,
          }),
        }),
      showError,
    );
}

/** Returns a function that asks, deletes, offers Undo and resolves to whether it deleted. */
export function useDeleteWithUndo(): (
  invoiceIds: string[],
) => Promise<boolean> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const showError = useErrorToast();
  const deletion = useDeleteInvoices();
  const restoreInvoices = useRestoreWithToast();

  return async invoiceIds => {
    const count = invoiceIds.length;
    const isConfirmed = await confirm({
      title: t('invoices.deletion.title', { count }),
      message: t('invoices.deletion.message', { count }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    try {
      await deletion.mutateAsync(invoiceIds);
    } catch (error) {
      showError(error);
      return false;
    }
    showToast({
      message: t('invoices.deletion.done', { count }),
      action: {
        label: t('common.undo'),
        onPress: () => restoreInvoices(invoiceIds),
      },
    });
    return true;
  };
}
