import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { useUploads } from '../../../services/data';
import type { RootScreenProps } from '../../../shared/navigation';
import { useUpgradeSheet } from '../../billing';
import { isSuccessStage, type TrackedUpload } from '../utils/uploadStage';
import { useTrackedUploads } from './useTrackedUploads';

/** Long enough to see the last stage being ticked. */
const SUCCESS_DELAY_MS = 300;

/** Tracks the route's uploads, and leaves the screen when a single one succeeds or none is left. */
export function useProcessing({
  navigation,
  route,
}: RootScreenProps<'Processing'>): TrackedUpload[] {
  const { uploadIds, isNewUpload = false } = route.params;
  const isFocused = useIsFocused();
  const { openUpgradeSheet } = useUpgradeSheet();
  const trackedUploads = useTrackedUploads(
    useUploads(upload => uploadIds.includes(upload.id)),
  ).filter(({ stage }) => stage !== 'deleted');

  const isEmpty = trackedUploads.length === 0;
  useEffect(() => {
    if (isEmpty && isFocused) {
      navigation.goBack();
    }
  }, [isEmpty, isFocused, navigation]);

  const finishedInvoiceId =
    uploadIds.length === 1
      ? trackedUploads.find(({ stage }) => isSuccessStage(stage))?.invoice?.id
      : undefined;
  useEffect(() => {
    if (finishedInvoiceId === undefined || !isFocused) {
      return undefined;
    }
    const timer = setTimeout(
      () => navigation.replace('Success', { invoiceId: finishedInvoiceId }),
      SUCCESS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [finishedInvoiceId, isFocused, navigation]);

  const isBlockedByQuota = trackedUploads.some(
    ({ stage }) => stage === 'quota_exceeded',
  );
  const offerUpgrade = useEffectEvent(() => openUpgradeSheet());
  useEffect(() => {
    if (isBlockedByQuota && isNewUpload) {
      offerUpgrade();
    }
  }, [isBlockedByQuota, isNewUpload]);

  return trackedUploads;
}
