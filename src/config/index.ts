export type { AppConfig } from './appConfig';
export * from './limits';
