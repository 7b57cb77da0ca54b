import { type APIRequestContext, expect } from '@playwright/test';
import { randomUUID } from 'crypto';
import { apiUrl } from './environment';
import type { TestFile } from './files';

/** A user on the real server, for arranging and inspecting data without the app. */
export type Account = Awaited<ReturnType<typeof createAccount>>;

export function createEmailAddress() {
  return `user-${randomUUID().slice(0, 8)}@tallyfold.test`;
}

/** Returns the code in the newest message that the development mailer sent to `email`. */
export async function readSignInCode(
  request: APIRequestContext,
  email: string,
): Promise<string> {
  const response = await request.get(`${apiUrl}/dev/mail`, {
    params: { to: email },
  });
  const [newestMessage] = await response.json();
  return newestMessage.body.match(/\b\d{6}\b/)[0];
}

export async function createAccount(
  request: APIRequestContext,
  email = createEmailAddress(),
) {
  await request.post(`${apiUrl}/auth/code`, { data: { email } });
  const verification = await request.post(`${apiUrl}/auth/verify`, {
    data: {
      email,
      code: await readSignInCode(request, email),
      defaultCurrency: 'EUR',
    },
  });
  const { token } = await verification.json();

  /** Returns the response's JSON body, if it has one, and throws on an error status. */
  async function sendRequest(
    method: string,
    path: string,
    options: Parameters<APIRequestContext['fetch']>[1] = {},
  ) {
    const response = await request.fetch(`${apiUrl}${path}`, {
      ...options,
      method,
      headers: { ...options.headers, Authorization: `Bearer ${token}` },
      failOnStatusCode: true,
    });
    return response.status() === 204 ? undefined : response.json();
  }

  const [{ id: workspaceId }] = await sendRequest('GET', '/workspaces');

  /** Uploads `file` and returns its invoice once the parser has finished. */
  async function uploadInvoice(file: TestFile) {
    const { id } = await sendRequest('POST', '/invoices', {
      headers: { 'Idempotency-Key': randomUUID() },
      multipart: { workspaceId, file },
    });
    const getInvoice = () => sendRequest('GET', `/invoices/${id}`);
    await expect
      .poll(async () => (await getInvoice()).status, { intervals: [100] })
      .toMatch(/parsed|needs_review|failed/);
    return getInvoice();
  }

  async function listInvoices() {
    const changes = await sendRequest('GET', '/invoices', {
      params: { workspaceId },
    });
    return changes.invoices;
  }

  const getUsage = () =>
    sendRequest('GET', '/usage', { params: { workspaceId } });

  const buyPaidPlan = () =>
    sendRequest('POST', '/billing/receipt', {
      data: {
        workspaceId,
        store: 'app_store',
        receipt: `dev-receipt:${workspaceId}`,
      },
    });

  return {
    email,
    workspaceId,
    sendRequest,
    uploadInvoice,
    listInvoices,
    getUsage,
    buyPaidPlan,
  };
}
