import type { FileSystem, UploadFile } from '../../device';
import type { ApiClient } from '../client';
import type { RequestBody, RequestQuery } from '../operations';
import type { Invoice } from '../types';

export type CsvExportRequest = RequestQuery<'get', '/export.csv'>;
export type ZipExportRequest = RequestBody<'post', '/export.zip'>;

export interface InvoiceUploadRequest {
  idempotencyKey: string;
  workspaceId: string;
  allowDuplicate: boolean;
  file: UploadFile;
  /** The only way to end a stalled upload: the request itself has no timeout. */
  signal: AbortSignal;
  onProgress(fraction: number): void;
}

/** The routes that transfer files. */
export class FilesApi {
  constructor(
    private readonly client: ApiClient,
    private readonly fileSystem: FileSystem,
  ) {}

  async uploadInvoice(request: InvoiceUploadRequest): Promise<Invoice> {
    const form = new FormData();
    form.append('workspaceId', request.workspaceId);
    form.append('allowDuplicate', String(request.allowDuplicate));
    await this.fileSystem.appendToForm(form, 'file', request.file);
    return this.client.sendRawRequest({
      method: 'post',
      url: '/invoices',
      data: form,
      headers: {
        'Content-Type': 'multipart/form-data',
        'Idempotency-Key': request.idempotencyKey,
      },
      timeout: 0,
      signal: request.signal,
      onUploadProgress: event => request.onProgress(event.progress ?? 0),
    });
  }

  async downloadOriginal(id: string, destinationUri: string): Promise<void> {
    const { url } = await this.client.sendRequest(
      'get',
      '/invoices/{id}/file',
      { path: { id } },
    );
    await this.client.downloadSignedUrl(url, destinationUri);
  }

  async downloadPageImage(
    id: string,
    pageIndex: number,
    destinationUri: string,
  ): Promise<void> {
    const { url } = await this.client.sendRequest(
      'get',
      '/invoices/{id}/pages/{pageIndex}',
      { path: { id, pageIndex } },
    );
    await this.client.downloadSignedUrl(url, destinationUri);
  }

  downloadCsvExport(
    query: CsvExportRequest,
    destinationUri: string,
  ): Promise<void> {
    return this.client.downloadFile({
      url: '/export.csv',
      query,
      destinationUri,
    });
  }

  downloadZipExport(
    body: ZipExportRequest,
    destinationUri: string,
  ): Promise<void> {
    return this.client.downloadFile({
      url: '/export.zip',
      body,
      destinationUri,
    });
  }
}
