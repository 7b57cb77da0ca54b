import { test as baseTest } from '@playwright/test';
import { type Account, createAccount } from './account';

export { expect } from '@playwright/test';
export * from './account';
export * from './device';
export * from './environment';
export * from './files';
export * from './invoiceList';
export * from './network';
export * from './screenshots';
export * from './signIn';
export * from './upload';
export * from './workspaces';

/** Gives each test a new `account`. */
export const test = baseTest.extend<{ account: Account }>({
  account: async ({ request }, provide) =>
    provide(await createAccount(request)),
});
