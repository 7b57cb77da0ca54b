import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useStore } from 'zustand';

import type { Invitation, Member, Tag, Usage, Workspace } from '../api';
import { findWorkspaceDetail, listInvitations, queryKeys } from '../database';
import { resolveCurrentWorkspace } from '../runtime';
import { useAccount, useRuntimeServices } from './DataProvider';

export function useWorkspaces(): Workspace[] {
  return useStore(useAccount().cache.workspaceStore, state => state.workspaces);
}

export function useCurrentWorkspace(): Workspace {
  const selectedWorkspaceId = useStore(
    useRuntimeServices().preferences.store,
    state => state.selectedWorkspaceId,
  );
  return resolveCurrentWorkspace(useWorkspaces(), selectedWorkspaceId);
}

export function useSelectWorkspace(): (workspaceId: string) => void {
  const { preferences } = useRuntimeServices();
  return useCallback(
    workspaceId => preferences.selectWorkspace(workspaceId),
    [preferences],
  );
}

export function useTags(): UseQueryResult<Tag[]> {
  const { database } = useRuntimeServices();
  const { id } = useCurrentWorkspace();
  return useQuery({
    queryKey: [...queryKeys.workspaceDetails, id, 'tags'],
    queryFn: async () =>
      (await findWorkspaceDetail(database, id, 'tags')) ?? [],
  });
}

export function useMembers(): UseQueryResult<Member[]> {
  const { database } = useRuntimeServices();
  const { id } = useCurrentWorkspace();
  return useQuery({
    queryKey: [...queryKeys.workspaceDetails, id, 'members'],
    queryFn: async () =>
      (await findWorkspaceDetail(database, id, 'members')) ?? [],
  });
}

/** `workspaceId` defaults to the current workspace. The data is null before the first sync. */
export function useUsage(workspaceId?: string): UseQueryResult<Usage | null> {
  const { database } = useRuntimeServices();
  const currentWorkspace = useCurrentWorkspace();
  const id = workspaceId ?? currentWorkspace.id;
  return useQuery({
    queryKey: [...queryKeys.workspaceDetails, id, 'usage'],
    queryFn: () => findWorkspaceDetail(database, id, 'usage'),
  });
}

export function useInvitations(): UseQueryResult<Invitation[]> {
  const { database } = useRuntimeServices();
  return useQuery({
    queryKey: queryKeys.invitations,
    queryFn: () => listInvitations(database),
  });
}
