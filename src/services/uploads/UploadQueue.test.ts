import {
  createUsage,
  createUser,
  createWorkspace,
  USER_ID,
  WORKSPACE_ID,
} from '../../../test/factories';
import { ConnectionError, HttpError } from '../../../test/fakeHttp';
import {
  LONGER_THAN_ALL_BACKOFFS_MS,
  neverRespond,
  startQueue,
} from '../../../test/testQueue';
import { advanceTime, signIn, startRuntime } from '../../../test/testRuntime';
import { findInvoice } from '../database';
import { STALL_TIMEOUT_MS } from './UploadSender';

test('files are sent in order, with their ids as idempotency keys', async () => {
  const { server, enqueue } = await startQueue();
  const ids = await enqueue(['a.pdf', 'b.pdf']);
  expect(
    server
      .getRequests('POST /invoices')
      .map(request => request.headers['Idempotency-Key']),
  ).toEqual(ids);
});

test('the new invoice is stored even if the following sync fails', async () => {
  const { server, services, enqueue, getUploads } = await startQueue();
  server.failWith('GET /invoices', new ConnectionError());
  await enqueue();
  expect(
    await findInvoice(services.database, getUploads()[0].invoiceId!),
  ).toMatchObject({ status: 'queued' });
});

test('a batch that cannot be copied queues nothing', async () => {
  const { services, uploadQueue, getUploads } = await startQueue();
  services.fileSystem.files.set('file:///a', new Uint8Array(1));
  const sources = ['file:///a', 'file:///missing'].map(uri => ({
    uri,
    fileName: 'a.pdf',
    mimeType: 'application/pdf' as const,
  }));
  await expect(
    uploadQueue.enqueueFiles(WORKSPACE_ID, sources),
  ).rejects.toThrow();
  expect(getUploads()).toEqual([]);
  expect([...services.fileSystem.files.keys()]).toEqual(['file:///a']);
});

describe('failures', () => {
  test('attempts follow a doubling backoff and end after five', async () => {
    const { server, enqueue, getUploads } = await startQueue();
    const startTime = Date.now();
    const attemptTimes: number[] = [];
    server.on('POST /invoices', () => {
      attemptTimes.push(Date.now() - startTime);
      throw new HttpError(503, 'internal');
    });
    await enqueue();
    await advanceTime(5 * LONGER_THAN_ALL_BACKOFFS_MS);
    expect(attemptTimes).toEqual([0, 2000, 6000, 14_000, 30_000]);
    expect(getUploads()[0].state).toBe('failed');
  });

  test('a failed upload can be retried', async () => {
    const { server, uploadQueue, enqueue, getArrivedNames } =
      await startQueue();
    const restoreServer = server.failWith(
      'POST /invoices',
      new ConnectionError(),
    );
    const [id] = await enqueue();
    await advanceTime(LONGER_THAN_ALL_BACKOFFS_MS);
    restoreServer();
    await uploadQueue.retryUpload(id);
    await advanceTime();
    expect(getArrivedNames()).toEqual(['a.pdf']);
  });

  test('a file in backoff does not hold up the next one', async () => {
    const { server, enqueue, getArrivedNames } = await startQueue();
    server.on('POST /invoices', request =>
      request.body.file.name === 'a.pdf'
        ? Promise.reject(new ConnectionError())
        : server.acceptUpload(request),
    );
    await enqueue(['a.pdf', 'b.pdf']);
    expect(getArrivedNames()).toEqual(['b.pdf']);
  });

  test('a stalled request counts as a failed attempt', async () => {
    const { server, enqueue, getUploads } = await startQueue();
    server.on('POST /invoices', neverRespond);
    await enqueue();
    await advanceTime(STALL_TIMEOUT_MS);
    expect(getUploads()[0].attemptCount).toBe(1);
  });

  test('a slow request that makes progress is not ended', async () => {
    const { server, enqueue, getUploads } = await startQueue();
    server.on('POST /invoices', neverRespond);
    await enqueue();
    await advanceTime(STALL_TIMEOUT_MS - 1);
    server.getRequests('POST /invoices')[0].reportProgress(0.5);
    await advanceTime(STALL_TIMEOUT_MS - 1);
    expect(getUploads()[0].attemptCount).toBe(0);
  });

  test.each([
    [402, 'quota_exceeded', 'quota_exceeded'],
    [404, 'not_found', 'workspace_lost'],
    [409, 'duplicate_file', 'duplicate'],
    [413, 'file_too_large', 'file_too_large'],
    [415, 'unsupported_type', 'unsupported_type'],
  ])(
    '%d %s stops the upload as %s without using an attempt',
    async (status, code, state) => {
      const { server, enqueue, getUploads } = await startQueue();
      server.failWith('POST /invoices', new HttpError(status, code));
      await enqueue();
      expect(getUploads()[0]).toMatchObject({ state, attemptCount: 0 });
    },
  );
});

describe('offline', () => {
  test('time offline uses no attempts', async () => {
    const { services, enqueue, getUploads } = await startQueue();
    services.networkStatus.setIsOnline(false);
    await enqueue();
    await advanceTime(LONGER_THAN_ALL_BACKOFFS_MS);
    expect(getUploads()[0]).toMatchObject({
      state: 'waiting',
      attemptCount: 0,
    });
  });

  test('a network that flaps during requests delivers the file once', async () => {
    const { server, services, enqueue, getUploads, getArrivedNames } =
      await startQueue();
    server.on(
      'POST /invoices',
      request => server.acceptUpload(request) && neverRespond(),
    );
    await enqueue();
    for (let flapCount = 0; flapCount < 10; flapCount++) {
      services.networkStatus.setIsOnline(false);
      services.networkStatus.setIsOnline(true);
      await advanceTime();
    }
    expect(getUploads()[0]).toMatchObject({
      state: 'waiting',
      attemptCount: 0,
    });
    expect(getArrivedNames()).toEqual(['a.pdf']);
  });

  test('a queued file is sent after a restart', async () => {
    const { environment, services, runtime, enqueue, getArrivedNames } =
      await startQueue();
    services.networkStatus.setIsOnline(false);
    await enqueue();
    runtime.stop();
    services.networkStatus.setIsOnline(true);
    await startRuntime(environment);
    await advanceTime();
    expect(getArrivedNames()).toEqual(['a.pdf']);
  });
});

describe('quota', () => {
  test('files beyond the quota are held without being sent', async () => {
    const { server, enqueue, getUploads } = await startQueue({
      usage: createUsage({ parsesUsed: 8, parsesQueued: 1 }),
    });
    await enqueue(['a.pdf', 'b.pdf', 'c.pdf']);
    expect(getUploads().map(upload => upload.state)).toEqual([
      'uploaded',
      'quota_exceeded',
      'quota_exceeded',
    ]);
    expect(server.getRequests('POST /invoices')).toHaveLength(1);
  });

  test('held files are sent when parses are available again', async () => {
    const { server, account, enqueue, getArrivedNames } = await startQueue({
      usage: createUsage({ parsesUsed: 10 }),
    });
    await enqueue();
    server.data.usage.parseLimit = 500;
    await account.sync.syncAll();
    await advanceTime();
    expect(getArrivedNames()).toEqual(['a.pdf']);
  });

  test('a file that used the last parse completes after a lost response', async () => {
    const { server, enqueue, getUploads } = await startQueue({
      usage: createUsage({ parsesUsed: 9 }),
    });
    server.on('POST /invoices', request => {
      const invoice = server.acceptUpload(request);
      return server.getRequests('POST /invoices').length === 1
        ? Promise.reject(new ConnectionError())
        : invoice;
    });
    await enqueue();
    await advanceTime(LONGER_THAN_ALL_BACKOFFS_MS);
    expect(getUploads()[0].state).toBe('uploaded');
  });
});

describe('accounts', () => {
  async function expireSessionWithQueuedFile() {
    const context = await startQueue();
    const restoreServer = context.server.failWith(
      'POST /invoices',
      new HttpError(401, 'unauthorized'),
    );
    await context.enqueue();
    restoreServer();
    return context;
  }

  test('a queue outlives an expired session and is sent after the next sign-in', async () => {
    const { environment, runtime, getArrivedNames } =
      await expireSessionWithQueuedFile();
    expect(runtime.store.getState().account).toBeNull();
    await signIn(runtime, environment);
    await advanceTime();
    expect(getArrivedNames()).toEqual(['a.pdf']);
  });

  test("another user neither sees nor sends the first user's queue", async () => {
    const { environment, server, runtime, getArrivedNames } =
      await expireSessionWithQueuedFile();
    server.data.user = createUser({ id: 'user-2' });
    const otherAccount = await signIn(runtime, environment);
    await advanceTime();
    expect(otherAccount.uploadQueue.uploadStore.getUploads()).toEqual([]);
    expect(getArrivedNames()).toEqual([]);
  });

  test('deleting the account erases its queue and files', async () => {
    const { services, runtime, enqueue } = await startQueue({
      usage: createUsage({ parsesUsed: 10 }),
    });
    await enqueue();
    await runtime.deleteAccount();
    expect(
      await services.database.execute('SELECT * FROM upload_queue'),
    ).toEqual([]);
    expect(services.fileSystem.files.size).toBe(0);
  });

  test("a lost workspace's file can move to another workspace", async () => {
    const workspaces = [createWorkspace(), createWorkspace({ id: 'team' })];
    const { server, account, uploadQueue, enqueue, getUploads } =
      await startQueue({ workspaces, usage: createUsage({ parsesUsed: 10 }) });
    const [id] = await enqueue(['a.pdf'], 'team');
    Object.assign(server.data, {
      workspaces: [createWorkspace()],
      usage: createUsage(),
    });
    await account.sync.syncAll();
    expect(getUploads()[0].state).toBe('workspace_lost');
    await uploadQueue.moveUpload(id, WORKSPACE_ID);
    await advanceTime();
    expect(server.getInvoices()[0].workspaceId).toBe(WORKSPACE_ID);
  });
});

test('the next launch deletes the copies of uploaded files', async () => {
  const { environment, services, runtime, enqueue } = await startQueue();
  await enqueue();
  runtime.stop();
  await startRuntime(environment);
  expect(services.fileSystem.files.size).toBe(0);
});

test('the next launch deletes a copy whose row was never written', async () => {
  const { environment, services, runtime } = await startQueue();
  const uri = services.fileSystem.getUri(
    'documents',
    `uploads/${USER_ID}/interrupted.pdf`,
  );
  await services.fileSystem.writeText(uri, '%PDF-');
  runtime.stop();
  await startRuntime(environment);
  expect(await services.fileSystem.exists(uri)).toBe(false);
});
