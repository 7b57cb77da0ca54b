import type { ReactElement } from 'react';

import { RowGroup } from '../../../shared/components/ui';
import { useTrackedUploads } from '../hooks/useTrackedUploads';
import { useWorkspaceUploads } from '../hooks/useWorkspaceUploads';
import { UploadRow } from './UploadRow';

/** The files that have not reached the server, for the top of the invoice list. */
export function QueuedUploadList(): ReactElement | null {
  const trackedUploads = useTrackedUploads(useWorkspaceUploads());
  if (trackedUploads.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {trackedUploads.map(trackedUpload => (
        <UploadRow key={trackedUpload.upload.id} {...trackedUpload} />
      ))}
    </RowGroup>
  );
}
