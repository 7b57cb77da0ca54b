import type { ApiClient } from '../client';
import type { Usage, Workspace } from '../types';

export class WorkspacesApi {
  constructor(private readonly client: ApiClient) {}

  listWorkspaces(): Promise<Workspace[]> {
    return this.client.sendRequest('get', '/workspaces', {});
  }

  createWorkspace(name: string): Promise<Workspace> {
    return this.client.sendRequest('post', '/workspaces', { body: { name } });
  }

  renameWorkspace(id: string, name: string): Promise<Workspace> {
    return this.client.sendRequest('patch', '/workspaces/{id}', {
      path: { id },
      body: { name },
    });
  }

  deleteWorkspace(id: string): Promise<void> {
    return this.client.sendRequest('delete', '/workspaces/{id}', {
      path: { id },
    });
  }

  leaveWorkspace(id: string): Promise<void> {
    return this.client.sendRequest('post', '/workspaces/{id}/leave', {
      path: { id },
    });
  }

  transferWorkspace(id: string, userId: string): Promise<Workspace> {
    return this.client.sendRequest('post', '/workspaces/{id}/transfer', {
      path: { id },
      body: { userId },
    });
  }

  getUsage(workspaceId: string): Promise<Usage> {
    return this.client.sendRequest('get', '/usage', { query: { workspaceId } });
  }
}
