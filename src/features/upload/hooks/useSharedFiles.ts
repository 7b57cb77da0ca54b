import { useEffect } from 'react';

import { type LocalFile, useDeviceServices } from '../../../services/device';

/** Calls `onFiles` with the share inbox, if it has files, on mount and on each new share. */
export function useSharedFiles(onFiles: (files: LocalFile[]) => void): void {
  const { shareIntake } = useDeviceServices();
  useEffect(() => {
    async function readInbox(): Promise<void> {
      const files = await shareIntake.getPendingFiles();
      if (files.length > 0) {
        onFiles(files);
      }
    }
    readInbox();
    return shareIntake.subscribe(readInbox);
  }, [onFiles, shareIntake]);
}
