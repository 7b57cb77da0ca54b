import type {
  Invitation,
  Invoice,
  Member,
  Tag,
  Usage,
  User,
  Workspace,
} from '../src/services/api';
import {
  createInvoice,
  createSession,
  createUsage,
  createUser,
  createWorkspace,
} from './factories';
import { FakeHttp, type FakeRequest, HttpError } from './fakeHttp';

export const VALID_CODE = '123456';

export interface ServerData {
  user: User;
  workspaces: Workspace[];
  invoices: Invoice[];
  tags: Tag[];
  members: Member[];
  invitations: Invitation[];
  usage: Usage;
  pageSize: number;
}

/** The part of the API that every screen needs. A test adds or replaces routes with `on`. */
export class FakeServer extends FakeHttp {
  readonly data: Omit<ServerData, 'invoices'>;
  /** Every state that an invoice has had, oldest first. A cursor is an index into it. */
  private readonly changeLog: Invoice[];
  private readonly invoiceIdsByKey = new Map<string, string>();

  constructor({ invoices = [], ...data }: Partial<ServerData> = {}) {
    super();
    this.changeLog = [...invoices];
    this.data = {
      user: createUser(),
      workspaces: [createWorkspace()],
      tags: [],
      members: [],
      invitations: [],
      usage: createUsage(),
      pageSize: 500,
      ...data,
    };
    this.addAccountRoutes();
    this.addInvoiceRoutes();
  }

  /** Returns the latest state of each invoice, deleted ones included. */
  getInvoices() {
    return keepLatestStates(this.changeLog);
  }

  addInvoice(invoice: Invoice) {
    this.changeLog.push(invoice);
    return invoice;
  }

  changeInvoice(id: string, changes: Partial<Invoice>) {
    const invoice = this.getInvoice(id);
    const updatedAt = new Date(
      Date.parse(invoice.updatedAt) + 1000,
    ).toISOString();
    return this.addInvoice({
      ...invoice,
      ...changes,
      version: invoice.version + 1,
      updatedAt,
    });
  }

  /** Creates a queued invoice, once for each idempotency key. */
  acceptUpload({ headers, body }: FakeRequest) {
    const key = headers['Idempotency-Key'];
    if (!this.invoiceIdsByKey.has(key)) {
      const invoice = createInvoice({
        workspaceId: body.workspaceId,
        fileName: body.file.name,
        status: 'queued',
      });
      this.invoiceIdsByKey.set(key, this.addInvoice(invoice).id);
      this.data.usage.parsesUsed += 1;
    }
    return this.getInvoice(this.invoiceIdsByKey.get(key)!);
  }

  private getInvoice(id: string) {
    const invoice = this.getInvoices().find(candidate => candidate.id === id);
    if (!invoice) {
      throw new HttpError(404, 'not_found');
    }
    return invoice;
  }

  private listChanges(workspaceId: string, cursor: number) {
    const nextCursor = Math.min(
      cursor + this.data.pageSize,
      this.changeLog.length,
    );
    const changes = keepLatestStates(
      this.changeLog.slice(cursor, nextCursor),
    ).filter(invoice => invoice.workspaceId === workspaceId);
    return {
      invoices: changes.filter(invoice => !invoice.deletedAt),
      deletedInvoiceIds: changes
        .filter(invoice => invoice.deletedAt)
        .map(invoice => invoice.id),
      tags: this.data.tags.filter(tag => tag.workspaceId === workspaceId),
      cursor: String(nextCursor),
      hasMore: nextCursor < this.changeLog.length,
    };
  }

  private addAccountRoutes() {
    const { data } = this;
    const startSession = () => createSession({ user: data.user });
    this.on('POST /auth/code', () => undefined);
    this.on('POST /auth/verify', ({ body }) =>
      body.code === VALID_CODE
        ? startSession()
        : Promise.reject(new HttpError(401, 'invalid_code')),
    );
    this.on('POST /auth/nonce', () => ({ nonce: 'nonce-1' }));
    this.on('POST /auth/identity', startSession);
    this.on('POST /auth/renew', startSession);
    this.on('POST /auth/sign-out', () => undefined);
    this.on('GET /account', () => data.user);
    this.on('PATCH /account', ({ body }) => Object.assign(data.user, body));
    this.on('DELETE /account', () => undefined);
    this.on('GET /workspaces', () => data.workspaces);
    this.on('GET /workspaces/:id/members', () => data.members);
    this.on('GET /invitations', () => data.invitations);
    this.on('GET /usage', ({ query }) => ({
      ...data.usage,
      workspaceId: query.workspaceId,
    }));
  }

  private addInvoiceRoutes() {
    const changeInvoices = (ids: string[], changes: Partial<Invoice>) =>
      ids.forEach(id => this.changeInvoice(id, changes));
    const createSignedUrl = ({ route }: FakeRequest) => ({
      url: `https://files.test${route.split(' ')[1]}`,
    });
    this.on('GET /invoices', ({ query }) =>
      this.listChanges(query.workspaceId, Number(query.since ?? 0)),
    );
    this.on('POST /invoices', request => this.acceptUpload(request));
    this.on('POST /invoices/cancel-upload', ({ body }) => {
      const id = this.invoiceIdsByKey.get(body.idempotencyKey);
      changeInvoices(id ? [id] : [], { deletedAt: new Date().toISOString() });
    });
    this.on('GET /invoices/:id', ({ path }) => this.getInvoice(path.id));
    this.on('GET /invoices/:id/file', createSignedUrl);
    this.on('GET /invoices/:id/pages/:pageIndex', createSignedUrl);
    this.on('POST /invoices/:id/retry', ({ path }) =>
      this.changeInvoice(path.id, { status: 'queued', failureCode: null }),
    );
    this.on('POST /invoices/bulk-delete', ({ body }) =>
      changeInvoices(body.invoiceIds, { deletedAt: new Date().toISOString() }),
    );
    this.on('POST /invoices/bulk-restore', ({ body }) =>
      changeInvoices(body.invoiceIds, { deletedAt: null }),
    );
  }
}

function keepLatestStates(states: Invoice[]) {
  return [...new Map(states.map(invoice => [invoice.id, invoice])).values()];
}
