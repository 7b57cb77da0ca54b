import { nanoid } from 'nanoid';
import { useCallback, useState } from 'react';
import { createStore, useStore } from 'zustand';

import { MAX_BATCH_FILE_COUNT } from '../../../config';
import {
  type LocalFile,
  type PdfFailure,
  useDeviceServices,
} from '../../../services/device';
import {
  type PreparedFile,
  prepareFile,
  type RejectionReason,
} from '../utils/prepareFile';

export interface DraftFile extends PreparedFile {
  id: string;
  /** The URI that was added, before any compression. */
  sourceUri: string;
  /** Null until a PDF has been opened. */
  pageCount: number | null;
  pdfFailure: PdfFailure | null;
}

export interface RejectedFile {
  fileName: string;
  reason: RejectionReason;
}

interface DraftState {
  files: DraftFile[];
  /** The files of the latest `addFiles` call that were not added. */
  rejections: RejectedFile[];
  preparingCount: number;
}

export interface Draft extends DraftState {
  addFiles(files: LocalFile[]): Promise<void>;
  updateFile(id: string, changes: Partial<DraftFile>): void;
  removeFile(id: string): void;
}

/** The files that the user has chosen but not yet confirmed. */
export function useDraftFiles(): Draft {
  const services = useDeviceServices();
  const [store] = useState(() =>
    createStore<DraftState>(() => ({
      files: [],
      rejections: [],
      preparingCount: 0,
    })),
  );

  const addFile = useCallback(
    async (source: LocalFile): Promise<RejectionReason | null> => {
      if (store.getState().files.length >= MAX_BATCH_FILE_COUNT) {
        return 'batch_limit';
      }
      const preparation = await prepareFile(services, source);
      if ('rejectionReason' in preparation) {
        return preparation.rejectionReason;
      }
      const pageCount =
        preparation.file.mimeType === 'application/pdf' ? null : 1;
      const file = {
        ...preparation.file,
        id: nanoid(),
        sourceUri: source.uri,
        pageCount,
        pdfFailure: null,
      };
      store.setState(({ files }) => ({ files: [...files, file] }));
      return null;
    },
    [services, store],
  );

  const addFiles = useCallback(
    async (sources: LocalFile[]) => {
      store.setState(state => ({
        rejections: [],
        preparingCount: state.preparingCount + sources.length,
      }));
      // One at a time: a decoded photo takes about 50 MB of memory.
      for (const source of sources) {
        const reason = await addFile(source);
        store.setState(({ rejections, preparingCount }) => ({
          rejections: reason
            ? [...rejections, { fileName: source.name, reason }]
            : rejections,
          preparingCount: preparingCount - 1,
        }));
      }
    },
    [addFile, store],
  );

  return {
    ...useStore(store),
    addFiles,
    updateFile: (id, changes) =>
      store.setState(({ files }) => ({
        files: files.map(file =>
          file.id === id ? { ...file, ...changes } : file,
        ),
      })),
    removeFile: id =>
      store.setState(({ files }) => ({
        files: files.filter(file => file.id !== id),
      })),
  };
}
