import type { ApiClient } from '../client';
import type { RequestBody } from '../operations';
import type { Member } from '../types';

export class MembersApi {
  constructor(private readonly client: ApiClient) {}

  listMembers(workspaceId: string): Promise<Member[]> {
    return this.client.sendRequest('get', '/workspaces/{id}/members', {
      path: { id: workspaceId },
    });
  }

  inviteMember(
    workspaceId: string,
    body: RequestBody<'post', '/workspaces/{id}/invitations'>,
  ): Promise<Member> {
    return this.client.sendRequest('post', '/workspaces/{id}/invitations', {
      path: { id: workspaceId },
      body,
    });
  }

  /** Removes an active member or revokes an invitation. */
  removeMember(workspaceId: string, memberId: string): Promise<void> {
    return this.client.sendRequest(
      'delete',
      '/workspaces/{id}/members/{memberId}',
      { path: { id: workspaceId, memberId } },
    );
  }
}
