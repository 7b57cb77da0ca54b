export { AccountRuntime, resolveCurrentWorkspace } from './AccountRuntime';
export { AppRuntime } from './AppRuntime';
export type { RuntimeServices } from './runtimeServices';
