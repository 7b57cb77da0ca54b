import type { ApiClient } from '../client';
import type { RequestBody } from '../operations';
import type { Workspace } from '../types';

export class BillingApi {
  constructor(private readonly client: ApiClient) {}

  submitReceipt(
    body: RequestBody<'post', '/billing/receipt'>,
  ): Promise<Workspace> {
    return this.client.sendRequest('post', '/billing/receipt', { body });
  }
}
