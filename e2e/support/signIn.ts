import { expect, type Page } from '@playwright/test';
import { readSignInCode } from './account';

async function waitForDashboard(page: Page) {
  await expect(page.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
}

/** Opens the app and signs in with an e-mail code. */
export async function signIn(page: Page, email: string) {
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.waitFor();
  await codeField.fill(await readSignInCode(page.request, email));
  await waitForDashboard(page);
}

/** Opens the app as the test login that has a year of invoices. */
export async function signInAsDemoUser(page: Page) {
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue with Apple' }).click();
  await waitForDashboard(page);
}

export async function signInToSettings(page: Page, email: string) {
  await signIn(page, email);
  await page.getByRole('tab', { name: 'Settings' }).click();
}
