import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useQueuedUploads, useSignOut } from '../../../services/data';
import { Row, useConfirm } from '../../../shared/components/ui';
import { useErrorToast } from '../../../shared/hooks';

/** Asks first if files are still queued. */
export function SignOutRow(): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showError = useErrorToast();
  const queuedCount = useQueuedUploads().length;
  const { mutate, isPending } = useSignOut();

  async function signOut(): Promise<void> {
    const isConfirmed =
      queuedCount === 0 ||
      (await confirm({
        title: t('settings.signOutTitle'),
        message: t('settings.signOutMessage', { count: queuedCount }),
        confirmLabel: t('settings.signOut'),
      }));
    if (isConfirmed) {
      mutate(undefined, {
        onError: showError,
      });
    }
  }

  return (
    <Row
      icon="logout"
      title={t('settings.signOut')}
      hasChevron={false}
      isDisabled={isPending}
      onPress={signOut}
    />
  );
}
