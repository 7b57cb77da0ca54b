import type { Api, CsvExportRequest, Invoice, ZipExportRequest } from '../api';
import type { FileSystem } from '../device';
import {
  createSafeFileName,
  FILE_EXTENSIONS,
  type InvoiceMimeType,
} from './fileNames';

export type InvoiceFileSource = Pick<
  Invoice,
  'id' | 'workspaceId' | 'fileName' | 'mimeType'
>;

const ROOT_DIRECTORY = 'workspaces';

/** Downloaded originals, page images and exports. The loading methods return a local URI. */
export class FileCache {
  private readonly pendingDownloads = new Map<string, Promise<string>>();

  constructor(
    private readonly fileSystem: FileSystem,
    private readonly api: Api,
  ) {}

  /** The file keeps its own name, which the share sheet shows. */
  loadOriginal({
    id,
    workspaceId,
    fileName,
    mimeType,
  }: InvoiceFileSource): Promise<string> {
    const safeFileName = createSafeFileName(
      fileName,
      FILE_EXTENSIONS[mimeType as InvoiceMimeType],
    );
    const uri = this.getUri(workspaceId, id, 'original', safeFileName);
    return this.loadFile(uri, () => this.api.files.downloadOriginal(id, uri));
  }

  loadPageImage(
    { id, workspaceId }: InvoiceFileSource,
    pageIndex: number,
  ): Promise<string> {
    const uri = this.getUri(workspaceId, id, 'pages', `${pageIndex}.jpg`);
    return this.loadFile(uri, () =>
      this.api.files.downloadPageImage(id, pageIndex, uri),
    );
  }

  /** The file lies in the invoice's directory, so that it is deleted with the invoice. */
  async writeInvoiceCsv(
    { id, workspaceId, fileName }: InvoiceFileSource,
    text: string,
  ): Promise<string> {
    const uri = this.getUri(
      workspaceId,
      id,
      createSafeFileName(fileName, 'csv'),
    );
    await this.fileSystem.writeText(uri, text);
    return uri;
  }

  async downloadCsv(
    request: CsvExportRequest,
    fileName: string,
  ): Promise<string> {
    const uri = this.getExportUri(request.workspaceId, fileName, 'csv');
    await this.api.files.downloadCsvExport(request, uri);
    return uri;
  }

  async downloadZip(
    request: ZipExportRequest,
    fileName: string,
  ): Promise<string> {
    const uri = this.getExportUri(request.workspaceId, fileName, 'zip');
    await this.api.files.downloadZipExport(request, uri);
    return uri;
  }

  async deleteInvoiceFiles(
    workspaceId: string,
    invoiceIds: string[],
  ): Promise<void> {
    for (const invoiceId of invoiceIds) {
      await this.fileSystem.deletePath(this.getUri(workspaceId, invoiceId));
    }
  }

  deleteWorkspaceFiles(workspaceId: string): Promise<void> {
    return this.fileSystem.deletePath(this.getUri(workspaceId));
  }

  /** Also deletes the temporary copies of picked, photographed and compressed files. */
  deleteAllFiles(): Promise<void> {
    return this.fileSystem.deleteTemporaryFiles();
  }

  private getExportUri(
    workspaceId: string,
    fileName: string,
    extension: string,
  ): string {
    return this.getUri(
      workspaceId,
      'exports',
      createSafeFileName(fileName, extension),
    );
  }

  private getUri(...segments: string[]): string {
    return this.fileSystem.getUri(
      'cache',
      [ROOT_DIRECTORY, ...segments].join('/'),
    );
  }

  /** Concurrent callers share one download, so that none reads a partial file. */
  private loadFile(
    uri: string,
    download: () => Promise<void>,
  ): Promise<string> {
    const pendingDownload =
      this.pendingDownloads.get(uri) ??
      this.fileSystem
        .exists(uri)
        .then(isCached => (isCached ? undefined : download()))
        .then(() => uri)
        .finally(() => this.pendingDownloads.delete(uri));
    this.pendingDownloads.set(uri, pendingDownload);
    return pendingDownload;
  }
}
