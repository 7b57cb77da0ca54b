import type { ApiClient } from '../client';
import type { RequestBody } from '../operations';
import type { Tag } from '../types';

export class TagsApi {
  constructor(private readonly client: ApiClient) {}

  createTag(body: RequestBody<'post', '/tags'>): Promise<Tag> {
    return this.client.sendRequest('post', '/tags', { body });
  }

  updateTag(
    id: string,
    body: RequestBody<'patch', '/tags/{id}'>,
  ): Promise<Tag> {
    return this.client.sendRequest('patch', '/tags/{id}', {
      path: { id },
      body,
    });
  }

  deleteTag(id: string): Promise<void> {
    return this.client.sendRequest('delete', '/tags/{id}', { path: { id } });
  }
}
