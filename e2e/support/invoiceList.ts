import type { Page } from '@playwright/test';
import { signIn } from './signIn';

export function openTab(page: Page, name: string) {
  return page.getByRole('tab', { name }).click();
}

/** Finds a button by its whole name, or by a pattern. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true });
}

/** The list's rows, whose labels end with a status. */
export function getInvoiceRows(page: Page) {
  return getButton(page, /, (Parsed|Needs review|Failed)$/);
}

export async function openInvoiceList(page: Page, email: string) {
  await signIn(page, email);
  await openTab(page, 'Invoices');
}

export async function choosePeriod(page: Page, name: string) {
  await getButton(page, /^Period:/).click();
  await page.getByRole('radio', { name }).click();
}

/** Presses the confirming button of the open confirmation dialog. */
export function confirmDialog(page: Page, name: string) {
  return page.getByRole('alertdialog').getByRole('button', { name }).click();
}
