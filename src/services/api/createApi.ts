import { ApiClient, type ApiClientOptions } from './client';
import { AccountApi } from './endpoints/account.api';
import { AuthApi } from './endpoints/auth.api';
import { BillingApi } from './endpoints/billing.api';
import { FilesApi } from './endpoints/files.api';
import { InvitationsApi } from './endpoints/invitations.api';
import { InvoicesApi } from './endpoints/invoices.api';
import { MembersApi } from './endpoints/members.api';
import { TagsApi } from './endpoints/tags.api';
import { WorkspacesApi } from './endpoints/workspaces.api';

export interface Api {
  account: AccountApi;
  auth: AuthApi;
  billing: BillingApi;
  files: FilesApi;
  invitations: InvitationsApi;
  invoices: InvoicesApi;
  members: MembersApi;
  tags: TagsApi;
  workspaces: WorkspacesApi;
}

export function createApi(options: ApiClientOptions): Api {
  const client = new ApiClient(options);
  return {
    account: new AccountApi(client),
    auth: new AuthApi(client),
    billing: new BillingApi(client),
    files: new FilesApi(client, options.fileSystem),
    invitations: new InvitationsApi(client),
    invoices: new InvoicesApi(client),
    members: new MembersApi(client),
    tags: new TagsApi(client),
    workspaces: new WorkspacesApi(client),
  };
}
