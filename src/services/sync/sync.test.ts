import { ConnectionError, HttpError } from '../../../test/fakeHttp';
import {
  createInvoice,
  createWorkspace,
  WORKSPACE_ID,
} from '../../../test/factories';
import { FakeWebSocket } from '../../../test/FakeWebSocket';
import {
  advanceTime,
  changeAppState,
  startWithFakeTimers,
} from '../../../test/testRuntime';
import { countInvoices, findInvoice } from '../database';
import { POLL_INTERVAL_MS } from './SyncScheduler';
import { TaskCoalescer } from './TaskCoalescer';

async function receiveEvent(event) {
  FakeWebSocket.latest.receive(event);
  await advanceTime();
}

test('the first sync reads every page', async () => {
  const { services } = await startWithFakeTimers({
    invoices: Array.from({ length: 5 }, () => createInvoice()),
    pageSize: 2,
  });
  expect(await countInvoices(services.database, WORKSPACE_ID, {})).toBe(5);
});

test('a later sync continues from the stored cursor', async () => {
  const { server, account } = await startWithFakeTimers({
    invoices: [createInvoice(), createInvoice()],
  });
  await account.sync.syncWorkspace(WORKSPACE_ID);
  expect(server.getRequests('GET /invoices').at(-1)!.query.since).toBe('2');
});

test('a tombstone deletes the invoice and its cached files', async () => {
  const invoice = createInvoice();
  const { server, services, runtime, account } = await startWithFakeTimers({
    invoices: [invoice],
  });
  await runtime.services.fileCache.loadOriginal(invoice);
  server.changeInvoice(invoice.id, { deletedAt: '2026-03-16T00:00:00Z' });
  await account.sync.syncWorkspace(WORKSPACE_ID);
  expect(await findInvoice(services.database, invoice.id)).toBeNull();
  expect(services.fileSystem.files.size).toBe(0);
});

test('an expired cursor replaces the cached invoices', async () => {
  const { server, services, account } = await startWithFakeTimers({
    invoices: [createInvoice({ id: 'purged' })],
  });
  server.on('GET /invoices', ({ query }) =>
    query.since
      ? Promise.reject(new HttpError(410, 'cursor_expired'))
      : {
          invoices: [createInvoice({ id: 'kept' })],
          deletedInvoiceIds: [],
          tags: [],
          cursor: '9',
          hasMore: false,
        },
  );
  await account.sync.syncWorkspace(WORKSPACE_ID);
  expect(await services.database.execute('SELECT id FROM invoices')).toEqual([
    { id: 'kept' },
  ]);
});

test("a lost membership purges that workspace's invoices and files", async () => {
  const invoice = createInvoice({ workspaceId: 'team' });
  const { server, services, runtime } = await startWithFakeTimers({
    workspaces: [createWorkspace(), createWorkspace({ id: 'team' })],
    invoices: [invoice],
  });
  await runtime.services.fileCache.loadPageImage(invoice, 0);
  server.data.workspaces.pop();
  await receiveEvent({ type: 'account_changed' });
  expect(await findInvoice(services.database, invoice.id)).toBeNull();
  expect(services.fileSystem.files.size).toBe(0);
});

test('the socket authenticates with its first message', async () => {
  const { runtime } = await startWithFakeTimers();
  FakeWebSocket.latest.onopen!();
  expect(FakeWebSocket.latest.send).toHaveBeenCalledWith(
    JSON.stringify({ token: runtime.services.sessionStore.getToken() }),
  );
});

test('a workspace event syncs without waiting for a poll', async () => {
  const { server, services } = await startWithFakeTimers();
  const { id } = server.addInvoice(createInvoice());
  await receiveEvent({ type: 'workspace_changed', workspaceId: WORKSPACE_ID });
  expect(await findInvoice(services.database, id)).not.toBeNull();
});

test('without a socket, changes arrive by polling', async () => {
  const { server, services } = await startWithFakeTimers();
  const { id } = server.addInvoice(createInvoice());
  await advanceTime(POLL_INTERVAL_MS);
  expect(await findInvoice(services.database, id)).not.toBeNull();
});

test('with a socket, an idle app sends no requests', async () => {
  const { server } = await startWithFakeTimers();
  await receiveEvent({ type: 'ready' });
  server.requests.length = 0;
  await advanceTime(60_000);
  expect(server.requests).toEqual([]);
});

test('an extraction is polled even though the socket looks open', async () => {
  const { server, services } = await startWithFakeTimers({
    invoices: [createInvoice({ id: 'a', status: 'extracting' })],
  });
  await receiveEvent({ type: 'ready' });
  server.changeInvoice('a', { status: 'parsed' });
  await advanceTime(POLL_INTERVAL_MS);
  expect(await findInvoice(services.database, 'a')).toMatchObject({
    status: 'parsed',
  });
});

test('a closed socket is reopened', async () => {
  await startWithFakeTimers();
  const closedSocket = FakeWebSocket.latest;
  closedSocket.onclose!();
  await advanceTime(1000);
  expect(FakeWebSocket.latest).not.toBe(closedSocket);
});

test('a failed sync is repeated until it succeeds', async () => {
  const { server, account } = await startWithFakeTimers();
  const restoreServer = server.failWith(
    'GET /workspaces',
    new ConnectionError(),
  );
  await receiveEvent({ type: 'ready' });
  expect(account.sync.store.getState().hasFailed).toBe(true);
  restoreServer();
  await advanceTime(POLL_INTERVAL_MS);
  expect(account.sync.store.getState().hasFailed).toBe(false);
});

test('nothing is polled in the background', async () => {
  const { server } = await startWithFakeTimers();
  changeAppState('background');
  server.requests.length = 0;
  await advanceTime(60_000);
  expect(server.requests).toEqual([]);
});

test('returning to the foreground syncs at once', async () => {
  const { server, services } = await startWithFakeTimers();
  changeAppState('background');
  const { id } = server.addInvoice(createInvoice());
  changeAppState('active');
  await advanceTime();
  expect(await findInvoice(services.database, id)).not.toBeNull();
});

test('requests during a run share one further run', async () => {
  const coalescer = new TaskCoalescer();
  const task = jest.fn(async () => undefined);
  await Promise.all([1, 2, 3, 4].map(() => coalescer.runTask('key', task)));
  expect(task).toHaveBeenCalledTimes(2);
});
