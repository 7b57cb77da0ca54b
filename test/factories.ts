import { addDays } from 'date-fns';
import type {
  FieldEvidence,
  Invoice,
  LineItem,
  Member,
  Session,
  Tag,
  Usage,
  User,
  Workspace,
} from '../src/services/api';

export const USER_ID = 'user-1';
export const WORKSPACE_ID = 'workspace-1';

let idCount = 0;

export function createId(prefix: string) {
  idCount += 1;
  return `${prefix}-id-${idCount}`;
}

export function createUser(overrides: Partial<User> = {}): User {
  return {
    id: USER_ID,
    email: 'hello@example.com',
    appearance: 'system',
    defaultCurrency: 'EUR',
    createdAt: '2026-01-01T09:00:00Z',
    ...overrides,
  };
}

export function createSession(overrides: Partial<Session> = {}): Session {
  return {
    token: createId('token'),
    expiresAt: addDays(new Date(), 30).toISOString(),
    sessionId: 'session-1',
    sessionSecret: 'session-secret',
    user: createUser(),
    ...overrides,
  };
}

export function createWorkspace(overrides: Partial<Workspace> = {}): Workspace {
  return {
    id: WORKSPACE_ID,
    name: 'Studio Marlow',
    ownerId: USER_ID,
    role: 'owner',
    plan: 'free',
    planRenewsAt: null,
    memberCount: 1,
    createdAt: '2026-01-01T09:00:00Z',
    ...overrides,
  };
}

export function createUsage(overrides: Partial<Usage> = {}): Usage {
  return {
    workspaceId: WORKSPACE_ID,
    plan: 'free',
    month: '2026-03',
    parsesUsed: 0,
    parsesQueued: 0,
    parseLimit: 10,
    resetsAt: '2026-04-01T00:00:00Z',
    ...overrides,
  };
}

export function createTag(overrides: Partial<Tag> = {}): Tag {
  return {
    id: createId('tag'),
    workspaceId: WORKSPACE_ID,
    name: 'Travel',
    color: '#3B82F6',
    ...overrides,
  };
}

export function createLineItem(overrides: Partial<LineItem> = {}): LineItem {
  return {
    id: createId('line'),
    position: 0,
    kind: 'item',
    description: 'Brand workshop',
    quantity: '1',
    unitPrice: '100.00',
    amount: '100.00',
    ...overrides,
  };
}

export function createEvidence(
  overrides: Partial<FieldEvidence> = {},
): FieldEvidence {
  return {
    field: 'invoiceDate',
    confidence: 0.98,
    printedText: null,
    location: {
      pageIndex: 0,
      bounds: { left: 0.7, top: 0.1, right: 0.9, bottom: 0.12 },
    },
    alternativeValues: [],
    ...overrides,
  };
}

export function createInvoice(overrides: Partial<Invoice> = {}): Invoice {
  return {
    id: createId('invoice'),
    workspaceId: WORKSPACE_ID,
    uploadedBy: USER_ID,
    version: 1,
    fileName: 'invoice.pdf',
    mimeType: 'application/pdf',
    fileBytes: 184_000,
    pageCount: 1,
    status: 'parsed',
    failureCode: null,
    failureReason: null,
    reviewReasons: [],
    vendorId: null,
    vendorName: 'Nordlicht Studio',
    invoiceNumber: 'NS-2041',
    invoiceDate: '2026-03-14',
    dueDate: null,
    currency: 'EUR',
    isCurrencyAssumed: false,
    subtotal: '100.00',
    tax: '20.00',
    total: '120.00',
    confidence: 0.98,
    editedByUser: false,
    lineItems: [createLineItem()],
    taxLines: [],
    fieldEvidence: [],
    tagIds: [],
    suggestedTagIds: [],
    duplicateOfId: null,
    createdAt: '2026-03-15T12:00:00Z',
    updatedAt: '2026-03-15T12:00:00Z',
    deletedAt: null,
    ...overrides,
  };
}

export function createMember(overrides: Partial<Member> = {}): Member {
  return {
    id: createId('member'),
    userId: createId('user'),
    email: 'ana@example.com',
    role: 'member',
    status: 'active',
    ...overrides,
  };
}
