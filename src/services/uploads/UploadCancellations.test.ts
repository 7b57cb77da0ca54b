import { ConnectionError, HttpError } from '../../../test/fakeHttp';
import {
  LONGER_THAN_ALL_BACKOFFS_MS,
  neverRespond,
  startQueue,
} from '../../../test/testQueue';
import { advanceTime, startRuntime } from '../../../test/testRuntime';

const CANCEL_ROUTE = 'POST /invoices/cancel-upload';

async function uploadWithLostResponse() {
  const context = await startQueue();
  context.server.on('POST /invoices', request => {
    context.server.acceptUpload(request);
    throw new ConnectionError();
  });
  const [id] = await context.enqueue();
  return { ...context, id };
}

test('cancelling a running upload deletes its file and starts the next one', async () => {
  const { server, services, uploadQueue, enqueue } = await startQueue();
  server.on('POST /invoices', neverRespond);
  const [firstId, secondId] = await enqueue(['a.pdf', 'b.pdf']);
  await uploadQueue.cancelUpload(firstId);
  await advanceTime();
  expect(uploadQueue.sender.progressStore.getState().uploadId).toBe(secondId);
  expect(services.fileSystem.files.size).toBe(1);
});

test('cancelling after a lost response deletes the invoice on the server', async () => {
  const { server, account, uploadQueue, id } = await uploadWithLostResponse();
  await uploadQueue.cancelUpload(id);
  await account.sync.syncAll();
  expect(server.getInvoices()).toMatchObject([
    { deletedAt: expect.any(String) },
  ]);
});

test('a cancellation made offline is sent after a restart', async () => {
  const { environment, server, services, runtime, uploadQueue, id } =
    await uploadWithLostResponse();
  services.networkStatus.setIsOnline(false);
  await uploadQueue.cancelUpload(id);
  runtime.stop();
  services.networkStatus.setIsOnline(true);
  await startRuntime(environment);
  await advanceTime();
  expect(server.getInvoices()).toMatchObject([
    { deletedAt: expect.any(String) },
  ]);
});

test('a confirmed cancellation is not sent again', async () => {
  const { server, account, uploadQueue, id } = await uploadWithLostResponse();
  await uploadQueue.cancelUpload(id);
  await account.sync.syncAll();
  await account.sync.syncAll();
  expect(server.getRequests(CANCEL_ROUTE)).toHaveLength(1);
});

test('a cancellation for a lost workspace does not fail the sync', async () => {
  const { server, account, uploadQueue, id } = await uploadWithLostResponse();
  server.failWith(CANCEL_ROUTE, new HttpError(404, 'not_found'));
  await uploadQueue.cancelUpload(id);
  await account.sync.syncAll();
  expect(account.sync.store.getState().hasFailed).toBe(false);
});

test('cancelling a file that was never sent makes no request', async () => {
  const { server, services, account, uploadQueue, enqueue } =
    await startQueue();
  services.networkStatus.setIsOnline(false);
  const [id] = await enqueue();
  await uploadQueue.cancelUpload(id);
  await account.sync.syncAll();
  expect(server.getRequests(CANCEL_ROUTE)).toEqual([]);
});

test('deleting a failed upload keeps the invoice that it created', async () => {
  const { server, account, uploadQueue, id } = await uploadWithLostResponse();
  await advanceTime(LONGER_THAN_ALL_BACKOFFS_MS);
  await uploadQueue.removeUpload(id);
  await account.sync.syncAll();
  expect(server.getInvoices()).toMatchObject([{ deletedAt: null }]);
});
