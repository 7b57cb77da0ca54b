import type { Account } from './account';

export function renameWorkspace(owner: Account, name: string) {
  return owner.sendRequest('PATCH', `/workspaces/${owner.workspaceId}`, {
    data: { name },
  });
}

export function inviteMember(owner: Account, email: string) {
  return owner.sendRequest(
    'POST',
    `/workspaces/${owner.workspaceId}/invitations`,
    { data: { email } },
  );
}

/** Makes `member` an active member of the workspace of `owner`. */
export async function addMember(owner: Account, member: Account) {
  await inviteMember(owner, member.email);
  const [invitation] = await member.sendRequest('GET', '/invitations');
  await member.sendRequest('POST', `/invitations/${invitation.id}/accept`);
}
