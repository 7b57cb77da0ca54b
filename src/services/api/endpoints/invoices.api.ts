import type { ApiClient } from '../client';
import type { RequestBody } from '../operations';
import type {
  DeletedInvoice,
  Invoice,
  InvoiceChanges,
  InvoicePatch,
} from '../types';

export class InvoicesApi {
  constructor(private readonly client: ApiClient) {}

  /** Returns one page of changes after the cursor `since`, or from the beginning without one. */
  listChanges(workspaceId: string, since?: string): Promise<InvoiceChanges> {
    return this.client.sendRequest('get', '/invoices', {
      query: { workspaceId, since },
    });
  }

  getInvoice(id: string): Promise<Invoice> {
    return this.client.sendRequest('get', '/invoices/{id}', { path: { id } });
  }

  updateInvoice(id: string, body: InvoicePatch): Promise<Invoice> {
    return this.client.sendRequest('patch', '/invoices/{id}', {
      path: { id },
      body,
    });
  }

  /** Deletes the invoice that the upload created, if there is one. */
  cancelUpload(
    body: RequestBody<'post', '/invoices/cancel-upload'>,
  ): Promise<void> {
    return this.client.sendRequest('post', '/invoices/cancel-upload', { body });
  }

  retryInvoice(id: string): Promise<Invoice> {
    return this.client.sendRequest('post', '/invoices/{id}/retry', {
      path: { id },
    });
  }

  keepDuplicate(id: string): Promise<Invoice> {
    return this.client.sendRequest('post', '/invoices/{id}/keep-duplicate', {
      path: { id },
    });
  }

  tagInvoices(body: RequestBody<'post', '/invoices/bulk-tag'>): Promise<void> {
    return this.client.sendRequest('post', '/invoices/bulk-tag', { body });
  }

  deleteInvoices(
    body: RequestBody<'post', '/invoices/bulk-delete'>,
  ): Promise<void> {
    return this.client.sendRequest('post', '/invoices/bulk-delete', { body });
  }

  restoreInvoices(
    body: RequestBody<'post', '/invoices/bulk-restore'>,
  ): Promise<void> {
    return this.client.sendRequest('post', '/invoices/bulk-restore', { body });
  }

  listDeletedInvoices(workspaceId: string): Promise<DeletedInvoice[]> {
    return this.client.sendRequest('get', '/invoices/deleted', {
      query: { workspaceId },
    });
  }
}
