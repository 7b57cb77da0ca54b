import {
  type QueuedUpload,
  useCurrentWorkspace,
  useQueuedUploads,
} from '../../../services/data';

/** The current workspace's unsent files, and those that need a new workspace. */
export function useWorkspaceUploads(): QueuedUpload[] {
  const { id } = useCurrentWorkspace();
  return useQueuedUploads().filter(
    upload => upload.workspaceId === id || upload.state === 'workspace_lost',
  );
}
