import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type RefObject, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_PAGE_COUNT } from '../../../config';
import {
  type CameraViewHandle,
  type LocalFile,
  useDeviceServices,
} from '../../../services/device';
import { useToast } from '../../../shared/components/ui';
import { useDiscardGuard } from '../../../shared/hooks';
import type { RootNavigation } from '../../../shared/navigation';
import { combinePhotos } from '../utils/combinePhotos';

export interface PageCapture {
  cameraRef: RefObject<CameraViewHandle | null>;
  pages: LocalFile[];
  /** The page on screen or, in the viewfinder, the page that the next photo becomes. */
  pageIndex: number;
  isReviewing: boolean;
  canAddPage: boolean;
  isCapturing: boolean;
  isFinishing: boolean;
  capturePage(): void;
  reviewPage(pageIndex: number): void;
  retakePage(): void;
  addPage(): void;
  removePage(): void;
  finish(): void;
}

/** The pages of one invoice. `finish` returns them to the Upload screen as one file. */
export function usePageCapture(): PageCapture {
  const { t } = useTranslation();
  const navigation = useNavigation<RootNavigation>();
  const showToast = useToast();
  const services = useDeviceServices();
  const cameraRef = useRef<CameraViewHandle>(null);
  const [pages, setPages] = useState<LocalFile[]>([]);
  const [{ pageIndex, isReviewing }, setView] = useState({
    pageIndex: 0,
    isReviewing: false,
  });

  const capture = useMutation({
    mutationFn: async () => {
      const photo = await cameraRef.current!.capturePhoto();
      setPages([
        ...pages.slice(0, pageIndex),
        photo,
        ...pages.slice(pageIndex + 1),
      ]);
      setView({ pageIndex, isReviewing: true });
    },
    onError: () => showToast({ message: t('upload.camera.captureFailed') }),
  });
  const combination = useMutation({
    mutationFn: () => combinePhotos(services, pages),
    onError: () => showToast({ message: t('upload.camera.combineFailed') }),
  });

  const capturedFile = combination.data;
  useDiscardGuard(pages.length > 0 && capturedFile === undefined);
  useEffect(() => {
    if (capturedFile) {
      navigation.popTo('Upload', { capturedFile });
    }
  }, [capturedFile, navigation]);

  function removePage(): void {
    const remainingPages = pages.filter((_page, index) => index !== pageIndex);
    setPages(remainingPages);
    setView({
      pageIndex: Math.max(0, pageIndex - 1),
      isReviewing: remainingPages.length > 0,
    });
  }

  return {
    cameraRef,
    pages,
    pageIndex,
    isReviewing,
    canAddPage: pages.length < MAX_PAGE_COUNT,
    isCapturing: capture.isPending,
    isFinishing: combination.isPending,
    capturePage: () => capture.mutate(),
    reviewPage: index => setView({ pageIndex: index, isReviewing: true }),
    retakePage: () => setView({ pageIndex, isReviewing: false }),
    addPage: () => setView({ pageIndex: pages.length, isReviewing: false }),
    removePage,
    finish: () => combination.mutate(),
  };
}
