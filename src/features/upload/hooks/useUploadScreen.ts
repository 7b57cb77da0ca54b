import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_BATCH_FILE_COUNT } from '../../../config';
import { type LocalFile, useDeviceServices } from '../../../services/device';
import { useToast } from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation';
import { useCameraPermission } from './useCameraPermission';
import { type Draft, useDraftFiles } from './useDraftFiles';
import { type DraftSubmission, useDraftSubmission } from './useDraftSubmission';

export interface FileSources {
  isCameraDenied: boolean;
  isBatchFull: boolean;
  openCamera(): void;
  openSystemSettings(): void;
  pickFiles(): void;
  pickPhotos(): void;
}

interface UploadScreenModel {
  draft: Draft;
  submission: DraftSubmission;
  sources: FileSources;
}

export function useUploadScreen({
  navigation,
  route,
}: RootScreenProps<'Upload'>): UploadScreenModel {
  const { t } = useTranslation();
  const showToast = useToast();
  const { camera, pickers } = useDeviceServices();
  const cameraAccess = useCameraPermission();
  const draft = useDraftFiles();
  const [capturedUris, setCapturedUris] = useState<string[]>([]);
  // A picked file still exists where it came from; a photographed page exists only here.
  const submission = useDraftSubmission(draft.files, {
    isGuarded: draft.files.some(file => capturedUris.includes(file.sourceUri)),
  });
  const remainingFileCount = MAX_BATCH_FILE_COUNT - draft.files.length;

  const { addFiles } = draft;
  const capturedFile = route.params?.capturedFile;
  useEffect(() => {
    if (capturedFile) {
      setCapturedUris(uris => [...uris, capturedFile.uri]);
      addFiles([capturedFile]);
    }
  }, [addFiles, capturedFile]);

  async function addPickedFiles(
    selection: Promise<LocalFile[]>,
  ): Promise<void> {
    try {
      await addFiles(await selection);
    } catch {
      showToast({ message: t('upload.pickerFailed') });
    }
  }

  async function openCamera(): Promise<void> {
    if (await cameraAccess.requestAccess()) {
      navigation.navigate('Camera');
    }
  }

  return {
    draft,
    submission,
    sources: {
      isCameraDenied: cameraAccess.isDenied,
      isBatchFull: remainingFileCount <= 0,
      openCamera,
      openSystemSettings: () => camera.openSystemSettings(),
      pickFiles: () => addPickedFiles(pickers.pickFiles()),
      pickPhotos: () => addPickedFiles(pickers.pickPhotos(remainingFileCount)),
    },
  };
}
