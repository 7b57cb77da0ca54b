import { addDays } from 'date-fns';
import {
  createInvoice,
  createSession,
  createUser,
  WORKSPACE_ID,
} from '../../../test/factories';
import { ConnectionError, HttpError } from '../../../test/fakeHttp';
import {
  advanceTime,
  changeAppState,
  startRuntime,
  startWithFakeTimers,
} from '../../../test/testRuntime';
import { countInvoices } from '../database';

const UNAUTHORIZED = new HttpError(401, 'unauthorized');

describe('session', () => {
  test('a restart without a connection restores the user and the invoices', async () => {
    const { environment, runtime, services } = await startWithFakeTimers({
      invoices: [createInvoice()],
    });
    runtime.stop();
    services.networkStatus.setIsOnline(false);
    const restartedRuntime = await startRuntime(environment);
    expect(restartedRuntime.store.getState().account?.user.email).toBe(
      'hello@example.com',
    );
    expect(await countInvoices(services.database, WORKSPACE_ID, {})).toBe(1);
  });

  test('an expired token is renewed on foreground before any other request', async () => {
    const { server } = await startWithFakeTimers();
    server.on('POST /auth/renew', () => createSession({ token: 'renewed' }));
    changeAppState('background');
    jest.setSystemTime(addDays(new Date(), 31));
    server.requests.length = 0;
    changeAppState('active');
    await advanceTime();
    const [renewal, nextRequest] = server.requests;
    expect(renewal.route).toBe('POST /auth/renew');
    expect(nextRequest.headers.Authorization).toBe('Bearer renewed');
  });

  test('a renewal that fails for lack of a connection does not end the session', async () => {
    const { server, runtime } = await startWithFakeTimers();
    changeAppState('background');
    jest.setSystemTime(addDays(new Date(), 31));
    const restoreRenewal = server.failWith(
      'POST /auth/renew',
      new ConnectionError(),
    );
    server.on('GET /workspaces', ({ headers }) =>
      headers.Authorization === 'Bearer renewed'
        ? server.data.workspaces
        : Promise.reject(UNAUTHORIZED),
    );
    changeAppState('active');
    await advanceTime();
    restoreRenewal();
    server.on('POST /auth/renew', () => createSession({ token: 'renewed' }));
    await advanceTime(10_000);
    expect(runtime.services.sessionStore.getToken()).toBe('renewed');
  });

  test('a refused renewal ends the session', async () => {
    const { server, runtime } = await startWithFakeTimers();
    changeAppState('background');
    jest.setSystemTime(addDays(new Date(), 31));
    server.failWith('POST /auth/renew', UNAUTHORIZED);
    server.failWith('GET /workspaces', UNAUTHORIZED);
    changeAppState('active');
    await advanceTime();
    expect(runtime.store.getState().account).toBeNull();
  });

  test('a 401 signs out and clears the session, the invoices and the files', async () => {
    const invoice = createInvoice();
    const { server, services, runtime, account } = await startWithFakeTimers({
      invoices: [invoice],
    });
    await runtime.services.fileCache.loadOriginal(invoice);
    server.failWith('GET /workspaces', UNAUTHORIZED);
    await account.sync.syncAll();
    await advanceTime();
    expect(runtime.store.getState()).toEqual({
      account: null,
      hasSessionExpired: true,
    });
    expect(await services.secureStorage.getItem('session')).toBeNull();
    expect(
      await services.database.execute('SELECT * FROM invoice_payloads'),
    ).toEqual([]);
    expect(services.fileSystem.files.size).toBe(0);
  });

  test('a 401 from an /auth route keeps the session', async () => {
    const { runtime } = await startWithFakeTimers();
    await expect(
      runtime.services.api.auth.verifyCode({
        email: 'hello@example.com',
        code: '000000',
      }),
    ).rejects.toMatchObject({ code: 'invalid_code' });
    expect(runtime.store.getState().account).not.toBeNull();
  });

  test('signing out revokes the token on the server', async () => {
    const { server, runtime } = await startWithFakeTimers();
    const token = runtime.services.sessionStore.getToken();
    await runtime.signOut();
    await advanceTime();
    expect(
      server.getRequests('POST /auth/sign-out')[0].headers.Authorization,
    ).toBe(`Bearer ${token}`);
  });

  test.each(['signOut', 'deleteAccount'] as const)(
    '%s deletes the temporary copies of picked files',
    async action => {
      const { services, runtime } = await startWithFakeTimers();
      const uri = services.fileSystem.getUri('cache', 'picked/document');
      await services.fileSystem.writeText(uri, '%PDF-');
      await runtime[action]();
      expect(await services.fileSystem.exists(uri)).toBe(false);
    },
  );

  test('signing out works without a connection', async () => {
    const { server, runtime } = await startWithFakeTimers();
    server.failWith('POST /auth/sign-out', new ConnectionError());
    await runtime.signOut();
    expect(runtime.store.getState().account).toBeNull();
  });

  test('a response that arrives after the sign-out is not stored', async () => {
    const { server, services, runtime, account } = await startWithFakeTimers();
    server.on('GET /workspaces', () =>
      runtime.signOut().then(() => server.data.workspaces),
    );
    await account.sync.syncAll();
    expect(await services.database.execute('SELECT * FROM workspaces')).toEqual(
      [],
    );
  });
});

describe('preferences', () => {
  test("signing in adopts the account's preferences", async () => {
    const { runtime } = await startWithFakeTimers({
      user: createUser({ appearance: 'dark', defaultCurrency: 'GBP' }),
    });
    expect(runtime.services.preferences.store.getState()).toMatchObject({
      appearance: 'dark',
      defaultCurrency: 'GBP',
    });
  });

  test('a change made offline survives a restart and reaches the account', async () => {
    const { environment, server, services, runtime } =
      await startWithFakeTimers();
    services.networkStatus.setIsOnline(false);
    await runtime.services.preferences.changeAccountPreferences({
      appearance: 'dark',
    });
    runtime.stop();
    await startRuntime(environment);
    services.networkStatus.setIsOnline(true);
    await advanceTime();
    expect(server.data.user.appearance).toBe('dark');
  });
});

describe('file cache', () => {
  test('an original is downloaded once, also for concurrent callers', async () => {
    const invoice = createInvoice();
    const { services, runtime } = await startWithFakeTimers({
      invoices: [invoice],
    });
    const { fileCache } = runtime.services;
    await Promise.all([
      fileCache.loadOriginal(invoice),
      fileCache.loadOriginal(invoice),
    ]);
    await fileCache.loadOriginal(invoice);
    expect(services.fileSystem.downloadFile).toHaveBeenCalledTimes(1);
  });

  test('a signed URL is fetched without the token', async () => {
    const { services, runtime } = await startWithFakeTimers();
    await runtime.services.fileCache.loadOriginal(createInvoice());
    expect(
      services.fileSystem.downloadFile.mock.calls[0][0].headers,
    ).toBeUndefined();
  });

  test("a file name with path characters stays inside the invoice's directory", async () => {
    const { runtime } = await startWithFakeTimers();
    const uri = await runtime.services.fileCache.loadOriginal(
      createInvoice({ id: 'a', fileName: '../../3/2026 #1' }),
    );
    expect(uri).toBe(
      'file:///cache/workspaces/workspace-1/a/original/_._.._3_2026 _1.pdf',
    );
  });

  test('a shared CSV is deleted with its invoice', async () => {
    const invoice = createInvoice();
    const { services, runtime, account } = await startWithFakeTimers({
      invoices: [invoice],
    });
    await runtime.services.fileCache.writeInvoiceCsv(invoice, 'Vendor');
    await account.cache.removeInvoices(WORKSPACE_ID, [invoice.id]);
    expect(services.fileSystem.files.size).toBe(0);
  });

  test("a refused export rejects with the server's code", async () => {
    const { services, runtime } = await startWithFakeTimers();
    services.fileSystem.downloadFile.mockResolvedValue({
      status: 404,
      errorBody: '{"code":"not_found"}',
    });
    await expect(
      runtime.services.fileCache.downloadCsv(
        { workspaceId: WORKSPACE_ID },
        'all.csv',
      ),
    ).rejects.toMatchObject({ code: 'not_found' });
  });
});
