import { AppState, type AppStateStatus } from 'react-native';
import { AppRuntime } from '../src/services/runtime';
import { createSession } from './factories';
import { FakeServer, type ServerData } from './FakeServer';
import { createTestServices } from './testServices';

export type TestEnvironment = Awaited<ReturnType<typeof createEnvironment>>;

export const testConfig = {
  apiUrl: 'https://api.test',
  termsUrl: 'https://api.test/terms',
  privacyUrl: 'https://api.test/privacy',
};

const startedRuntimes: AppRuntime[] = [];

afterEach(() => startedRuntimes.splice(0).forEach(runtime => runtime.stop()));

/** Returns a server that holds `data`, and a device on which nobody is signed in. */
export async function createEnvironment(data?: Partial<ServerData>) {
  return { server: new FakeServer(data), services: await createTestServices() };
}

/** Starts the data layer on the device's stored state, as a launch of the app does. */
export async function startRuntime({ services }: TestEnvironment) {
  const runtime = new AppRuntime(services, testConfig);
  startedRuntimes.push(runtime);
  await runtime.start();
  return runtime;
}

/** Signs the server's user in, and returns their account once it has synced. */
export async function signIn(runtime: AppRuntime, { server }: TestEnvironment) {
  await runtime.signIn(createSession({ user: server.data.user }));
  const account = runtime.store.getState().account!;
  await account.sync.syncAll();
  return account;
}

/** As `createEnvironment`, but the device holds a session and a synced copy of `data`. */
export async function createSignedInEnvironment(data?: Partial<ServerData>) {
  const environment = await createEnvironment(data);
  const runtime = await startRuntime(environment);
  await signIn(runtime, environment);
  runtime.stop();
  return environment;
}

/** Returns a running, signed-in data layer whose timers move only with `advanceTime`. */
export async function startWithFakeTimers(data?: Partial<ServerData>) {
  jest.useRealTimers();
  const environment = await createEnvironment(data);
  jest.useFakeTimers();
  const runtime = await startRuntime(environment);
  const account = await signIn(runtime, environment);
  await advanceTime();
  return { ...environment, environment, runtime, account };
}

/** Runs the timers that are due within `durationMs`, and all work that needs no timer. */
export function advanceTime(durationMs = 0) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Sends `status` to the app's latest `AppState` listener. */
export function changeAppState(status: AppStateStatus) {
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;
  listener(status);
}
