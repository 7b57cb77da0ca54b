import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';

import { type LocalFile, useDeviceServices } from '../../../services/device';
import { type Draft, useDraftFiles } from './useDraftFiles';
import { type DraftSubmission, useDraftSubmission } from './useDraftSubmission';
import { useSharedFiles } from './useSharedFiles';

interface ShareIntakeModel {
  draft: Draft;
  submission: DraftSubmission;
  /** True when every shared file was refused or removed. */
  isEmpty: boolean;
}

export function useShareIntakeScreen(): ShareIntakeModel {
  const navigation = useNavigation();
  const { shareIntake } = useDeviceServices();
  const draft = useDraftFiles();
  const submission = useDraftSubmission(draft.files, { isGuarded: false });
  const receivedFiles = useRef<LocalFile[]>([]);

  const { addFiles } = draft;
  const { isSubmitting } = submission;
  useSharedFiles(
    useCallback(
      files => {
        const newFiles = files.filter(
          file => !receivedFiles.current.some(({ uri }) => uri === file.uri),
        );
        // A file that arrives during the submission is not part of it, and stays in the inbox.
        if (newFiles.length > 0 && !isSubmitting) {
          receivedFiles.current.push(...newFiles);
          addFiles(newFiles);
        }
      },
      [addFiles, isSubmitting],
    ),
  );

  // Leaving means that the files were queued or declined. A sign-out or a crash keeps the inbox.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () =>
        shareIntake.removeFiles(receivedFiles.current),
      ),
    [navigation, shareIntake],
  );

  const isEmpty =
    receivedFiles.current.length > 0 &&
    draft.files.length + draft.preparingCount === 0;
  return { draft, submission, isEmpty };
}
