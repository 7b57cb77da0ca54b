import type { Page } from '@playwright/test';
import {
  addMember,
  captureScreen,
  createAccount,
  createInvoicePdf,
  inviteMember,
  renameWorkspace,
  signInAsDemoUser,
  signInToSettings,
  test,
} from '../support';

const FREE_PARSE_LIMIT = 10;

const pressButton = (page: Page, name: string) =>
  page.getByRole('button', { name }).last().click();

async function captureSheet(
  page: Page,
  buttonName: string,
  screenName: string,
) {
  await pressButton(page, buttonName);
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, screenName);
  await pressButton(page, 'Close');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('settings and tags', async ({ page }) => {
  await signInAsDemoUser(page);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText(/parses used · resets/).waitFor();
  await captureScreen(page, 'settings');
  await captureSheet(page, 'Export all as CSV', 'settings-export');
  await pressButton(page, 'Tags');
  await captureScreen(page, 'tags');
  await captureSheet(page, 'Travel', 'tags-edit');
});

test('no tags', async ({ page, account }) => {
  await signInToSettings(page, account.email);
  await pressButton(page, 'Tags');
  await captureScreen(page, 'tags-empty');
  await pressButton(page, 'New tag');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Create tag' })
    .click();
  await captureScreen(page, 'tags-new-error');
});

test('plan', async ({ page, account }) => {
  await renameWorkspace(account, 'Studio Marlow');
  await signInToSettings(page, account.email);
  await captureSheet(page, 'Upgrade', 'upgrade');
  for (let count = 0; count < FREE_PARSE_LIMIT; count += 1) {
    await account.uploadInvoice(await createInvoicePdf());
  }
  await pressButton(page, 'Upgrade');
  await page.getByText('You’ve used all 10 parses').waitFor();
  await captureScreen(page, 'upgrade-quota');
  await pressButton(page, 'a month');
  await page.getByText('is on the paid plan').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'settings-paid-offline');
});

test('team', async ({ page, account, request }) => {
  const member = await createAccount(request);
  await renameWorkspace(account, 'Studio Marlow');
  await addMember(account, member);
  await inviteMember(account, 'accounts.payable@a-long-bookkeeping-firm.test');
  await renameWorkspace(
    member,
    'Nordlicht Photography and Film Production Collective Hamburg',
  );
  await inviteMember(member, account.email);
  await signInToSettings(page, account.email);
  await page.getByRole('button', { name: 'Join' }).waitFor();
  await captureScreen(page, 'settings-invitation');
  await captureSheet(page, 'Switch workspace', 'workspace-switcher');
  await pressButton(page, 'Workspace and members');
  await captureScreen(page, 'workspace');
  await captureSheet(page, 'Invite someone', 'workspace-invite');
  await captureSheet(page, member.email, 'workspace-member');
  await pressButton(page, 'Delete workspace');
  await captureScreen(page, 'workspace-delete');
});

test('account deletion', async ({ page, account, request }) => {
  const colleague = await createAccount(request);
  await renameWorkspace(colleague, 'Atelier Nord');
  await addMember(colleague, account);
  await signInToSettings(page, account.email);
  await pressButton(page, 'Delete account');
  await captureScreen(page, 'delete-account');
  await addMember(account, colleague);
  await page.getByText('Hand over first').waitFor();
  await captureScreen(page, 'delete-account-blocked');
});
