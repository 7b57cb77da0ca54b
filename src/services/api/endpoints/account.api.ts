import type { ApiClient } from '../client';
import type { RequestBody } from '../operations';
import type { User } from '../types';

export class AccountApi {
  constructor(private readonly client: ApiClient) {}

  getAccount(): Promise<User> {
    return this.client.sendRequest('get', '/account', {});
  }

  updateAccount(body: RequestBody<'patch', '/account'>): Promise<User> {
    return this.client.sendRequest('patch', '/account', { body });
  }

  deleteAccount(): Promise<void> {
    return this.client.sendRequest('delete', '/account', {});
  }
}
