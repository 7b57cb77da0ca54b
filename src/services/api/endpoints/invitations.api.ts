import type { ApiClient } from '../client';
import type { Invitation, Workspace } from '../types';

export class InvitationsApi {
  constructor(private readonly client: ApiClient) {}

  listInvitations(): Promise<Invitation[]> {
    return this.client.sendRequest('get', '/invitations', {});
  }

  acceptInvitation(id: string): Promise<Workspace> {
    return this.client.sendRequest('post', '/invitations/{id}/accept', {
      path: { id },
    });
  }

  declineInvitation(id: string): Promise<void> {
    return this.client.sendRequest('post', '/invitations/{id}/decline', {
      path: { id },
    });
  }
}
