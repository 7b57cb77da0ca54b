import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../services/api';
import {
  useCancelUpload,
  useCurrentWorkspace,
  useDeleteInvoices,
  useRetryInvoice,
  useUploadProgress,
  useUploadQueue,
} from '../../../services/data';
import { type Action, useConfirm } from '../../../shared/components/ui';
import { useErrorToast } from '../../../shared/hooks';
import type { RootNavigation } from '../../../shared/navigation';
import { useUpgradeSheet } from '../../billing';
import type { TrackedUpload } from '../utils/uploadStage';

export interface UploadAction extends Action {
  variant: 'primary' | 'secondary' | 'plain' | 'destructive';
  isLoading?: boolean;
}

type ConfirmDeletion = (message: string, remove: () => void) => Promise<void>;

function useConfirmDeletion(fileName: string): ConfirmDeletion {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (message, remove) => {
    const title = t('upload.deleteTitle', { fileName });
    if (
      await confirm({
        title,
        message,
        confirmLabel: t('common.delete'),
        isDestructive: true,
      })
    ) {
      remove();
    }
  };
}

function useFailedInvoiceActions({ upload }: TrackedUpload): UploadAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const showErrorToast = useErrorToast();
  const confirmDeletion = useConfirmDeletion(upload.fileName);
  const { openUpgradeSheet } = useUpgradeSheet();
  const retry = useRetryInvoice();
  const deletion = useDeleteInvoices();
  const { invoiceId } = upload;
  if (invoiceId === null) {
    return [];
  }

  function onError(error: Error): void {
    if (hasErrorCode(error, 'quota_exceeded')) {
      openUpgradeSheet();
    } else {
      showErrorToast(error);
    }
  }

  return [
    {
      label: t('upload.actions.enterManually'),
      variant: 'primary',
      onPress: () => navigation.replace('InvoiceEdit', { invoiceId }),
    },
    {
      label: t('common.retry'),
      variant: 'secondary',
      isLoading: retry.isPending,
      onPress: () => retry.mutate(invoiceId, { onError }),
    },
    {
      label: t('common.delete'),
      variant: 'destructive',
      isLoading: deletion.isPending,
      onPress: () =>
        confirmDeletion(t('upload.deleteInvoiceMessage'), () =>
          deletion.mutate([invoiceId], { onError }),
        ),
    },
  ];
}

/** Returns what the user can do at the upload's stage, the main action first. */
export function useUploadActions(trackedUpload: TrackedUpload): UploadAction[] {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const uploadQueue = useUploadQueue();
  const cancelUpload = useCancelUpload();
  const workspace = useCurrentWorkspace();
  const { openUpgradeSheet } = useUpgradeSheet();
  const { id, fileName, invoiceId } = trackedUpload.upload;
  const isFullySent = useUploadProgress(id) === 1;
  const confirmDeletion = useConfirmDeletion(fileName);
  const failedInvoiceActions = useFailedInvoiceActions(trackedUpload);

  const removeUpload = (): Promise<void> => uploadQueue.removeUpload(id);
  const leave: UploadAction = {
    label: t('upload.actions.continueInBackground'),
    variant: 'plain',
    onPress: navigation.goBack,
  };
  const remove: UploadAction = {
    label: t('common.delete'),
    variant: 'destructive',
    onPress: () =>
      confirmDeletion(t('upload.deleteUploadMessage'), removeUpload),
  };

  function openExistingInvoice(): void {
    navigation.replace('InvoiceDetails', { invoiceId: invoiceId! });
    removeUpload();
  }

  switch (trackedUpload.stage) {
    case 'waiting':
    case 'uploading':
    case 'retrying':
    case 'offline':
      // Once the server has every byte, cancelling would not stop it.
      return isFullySent
        ? [leave]
        : [
            {
              label: t('upload.actions.cancelUpload'),
              variant: 'secondary',
              onPress: () => cancelUpload(id),
            },
            leave,
          ];
    case 'failed':
      return [
        {
          label: t('common.retry'),
          variant: 'primary',
          onPress: () => uploadQueue.retryUpload(id),
        },
        remove,
      ];
    case 'quota_exceeded':
      return [
        {
          label: t('upload.actions.seePlans'),
          variant: 'primary',
          onPress: () => openUpgradeSheet(),
        },
        remove,
      ];
    case 'workspace_lost':
      return [
        {
          label: t('upload.actions.uploadTo', { workspace: workspace.name }),
          variant: 'primary',
          onPress: () => uploadQueue.moveUpload(id, workspace.id),
        },
        remove,
      ];
    case 'duplicate':
      return [
        {
          label: t('upload.actions.openExisting'),
          variant: 'primary',
          onPress: openExistingInvoice,
        },
        {
          label: t('upload.actions.uploadAnyway'),
          variant: 'secondary',
          onPress: () => uploadQueue.uploadDuplicate(id),
        },
        {
          label: t('upload.actions.skipFile'),
          variant: 'plain',
          onPress: removeUpload,
        },
      ];
    case 'extraction_failed':
      return failedInvoiceActions;
    case 'unsupported_type':
    case 'file_too_large':
    case 'file_missing':
      return [remove];
    default:
      return [leave];
  }
}
