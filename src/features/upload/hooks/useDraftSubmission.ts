import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentWorkspace, useUploadQueue } from '../../../services/data';
import { useDiscardGuard } from '../../../shared/hooks';
import type { RootNavigation } from '../../../shared/navigation';
import type { DraftFile } from './useDraftFiles';

export interface DraftSubmission {
  submit(): void;
  isSubmitting: boolean;
  hasFailed: boolean;
}

/** Queues `files` and opens Processing. With `isGuarded`, leaving before that asks first. */
export function useDraftSubmission(
  files: DraftFile[],
  { isGuarded }: { isGuarded: boolean },
): DraftSubmission {
  const navigation = useNavigation<RootNavigation>();
  const uploadQueue = useUploadQueue();
  const workspace = useCurrentWorkspace();
  const {
    mutate,
    data: uploadIds,
    isPending,
    isError,
  } = useMutation({
    mutationFn: () => uploadQueue.enqueueFiles(workspace.id, files),
  });

  useDiscardGuard(isGuarded && uploadIds === undefined);
  useEffect(() => {
    if (uploadIds) {
      navigation.replace('Processing', { uploadIds, isNewUpload: true });
    }
  }, [navigation, uploadIds]);

  return {
    submit: mutate,
    isSubmitting: isPending || uploadIds !== undefined,
    hasFailed: isError,
  };
}
