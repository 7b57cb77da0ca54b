import { createUsage } from '../../../test/factories';
import { ConnectionError, HttpError } from '../../../test/fakeHttp';
import { startQueue } from '../../../test/testQueue';
import { advanceTime, startRuntime } from '../../../test/testRuntime';

const UNAUTHORIZED = new HttpError(401, 'unauthorized');

/** Queues a file that the quota holds back, then fails an account deletion with `error`. */
async function failDeletion(error: Error) {
  const context = await startQueue({ usage: createUsage({ parsesUsed: 10 }) });
  const { server, services, runtime, account } = context;
  await context.enqueue();
  server.failWith('DELETE /account', error);
  await runtime.deleteAccount().catch(() => undefined);
  await advanceTime();

  async function receiveUnauthorized() {
    server.failWith('GET /workspaces', UNAUTHORIZED);
    await account.sync.syncAll();
    await advanceTime();
  }
  return {
    ...context,
    receiveUnauthorized,
    countFiles: () => services.fileSystem.files.size,
  };
}

describe('after a lost response', () => {
  test('a 401 erases the queued files', async () => {
    const { receiveUnauthorized, countFiles } = await failDeletion(
      new ConnectionError(),
    );
    await receiveUnauthorized();
    expect(countFiles()).toBe(0);
  });

  test('a 401 is not reported as an expired session', async () => {
    const { runtime, receiveUnauthorized } = await failDeletion(
      new ConnectionError(),
    );
    await receiveUnauthorized();
    expect(runtime.store.getState()).toEqual({
      account: null,
      hasSessionExpired: false,
    });
  });

  test('a 401 after a restart erases the queued files', async () => {
    const { environment, server, runtime, countFiles } = await failDeletion(
      new ConnectionError(),
    );
    runtime.stop();
    server.failWith('GET /workspaces', UNAUTHORIZED);
    await startRuntime(environment);
    await advanceTime();
    expect(countFiles()).toBe(0);
  });

  test('a 401 for the repeated request erases the queued files', async () => {
    const { server, runtime, countFiles } = await failDeletion(
      new ConnectionError(),
    );
    server.failWith('DELETE /account', UNAUTHORIZED);
    await runtime.deleteAccount().catch(() => undefined);
    await advanceTime();
    expect(countFiles()).toBe(0);
  });

  test('an account that has synced since keeps its files when the session expires', async () => {
    const { account, receiveUnauthorized, countFiles } = await failDeletion(
      new ConnectionError(),
    );
    await account.sync.syncAll();
    await receiveUnauthorized();
    expect(countFiles()).toBe(1);
  });
});

test('a refused deletion keeps the queued files when the session expires', async () => {
  const { receiveUnauthorized, countFiles } = await failDeletion(
    new HttpError(409, 'transfer_required'),
  );
  await receiveUnauthorized();
  expect(countFiles()).toBe(1);
});

test('a deletion with an expired session keeps the queued files', async () => {
  const { runtime, countFiles } = await failDeletion(UNAUTHORIZED);
  expect(runtime.store.getState().hasSessionExpired).toBe(true);
  expect(countFiles()).toBe(1);
});
