import type { ApiClient } from '../client';
import type { RequestBody } from '../operations';
import type { Session } from '../types';

export class AuthApi {
  constructor(private readonly client: ApiClient) {}

  requestCode(body: RequestBody<'post', '/auth/code'>): Promise<void> {
    return this.client.sendRequest('post', '/auth/code', { body });
  }

  verifyCode(body: RequestBody<'post', '/auth/verify'>): Promise<Session> {
    return this.client.sendRequest('post', '/auth/verify', { body });
  }

  createNonce(): Promise<{ nonce: string }> {
    return this.client.sendRequest('post', '/auth/nonce', {});
  }

  verifyIdentity(
    body: RequestBody<'post', '/auth/identity'>,
  ): Promise<Session> {
    return this.client.sendRequest('post', '/auth/identity', { body });
  }

  renewSession(body: RequestBody<'post', '/auth/renew'>): Promise<Session> {
    return this.client.sendRequest('post', '/auth/renew', { body });
  }

  signOut(): Promise<void> {
    return this.client.sendRequest('post', '/auth/sign-out', {});
  }
}
