import {
  addMember,
  createAccount,
  createInvoicePdf,
  expect,
  inviteMember,
  renameWorkspace,
  signInToSettings,
  test,
} from './support';

test('an invitation sent from the app reaches the invitee', async ({
  page,
  account,
  request,
}) => {
  const invitee = await createAccount(request);
  await signInToSettings(page, account.email);

  await page.getByRole('button', { name: 'Workspace and members' }).click();
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await page.getByLabel('Email').fill(invitee.email);
  await page.getByRole('button', { name: 'Send invitation' }).click();

  await expect(
    page.getByRole('button', { name: `${invitee.email}, Invited` }),
  ).toBeVisible();
  expect(await invitee.sendRequest('GET', '/invitations')).toMatchObject([
    { workspaceId: account.workspaceId },
  ]);
});

test('a tap outside the invitation sheet asks before discarding the address', async ({
  page,
  account,
}) => {
  await signInToSettings(page, account.email);
  await page.getByRole('button', { name: 'Workspace and members' }).click();
  await page.getByRole('button', { name: 'Invite someone' }).click();
  await expect(page.getByLabel('Email')).toBeFocused();
  await page.getByLabel('Email').pressSequentially('cy@example.com');

  await page.mouse.click(200, 100);
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(page.getByLabel('Email')).toBeInViewport();
  await expect(page.getByLabel('Email')).toHaveValue('cy@example.com');
});

test('accepting an invitation opens the team’s invoices', async ({
  page,
  account,
  request,
}) => {
  const owner = await createAccount(request);
  await renameWorkspace(owner, 'Atelier Nord');
  await owner.uploadInvoice(
    await createInvoicePdf({ invoiceNumber: 'INV-4711' }),
  );
  await signInToSettings(page, account.email);

  await inviteMember(owner, account.email);
  await page.getByRole('button', { name: 'Join' }).click();

  await expect(page.getByText('You joined Atelier Nord')).toBeVisible();
  await page.getByRole('tab', { name: 'Invoices' }).click();
  await expect(page.getByText('INV-4711')).toBeVisible();
});

test('transferring a shared workspace unblocks the account’s deletion', async ({
  page,
  account,
  request,
}) => {
  const member = await createAccount(request);
  await addMember(account, member);
  await signInToSettings(page, account.email);
  await page.getByRole('button', { name: 'Delete account' }).click();
  const deleteButton = page.getByRole('button', { name: 'Delete my account' });
  await expect(deleteButton).toBeDisabled();

  await page.getByRole('button', { name: 'Make a member the owner' }).click();
  await page.getByRole('button', { name: member.email }).click();
  await page.getByRole('button', { name: 'Make owner' }).click();
  await page
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Make owner' })
    .click();
  await expect(page.getByText('is now the owner')).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();

  await expect(deleteButton).toBeEnabled();
});

test('a new workspace becomes the current one', async ({ page, account }) => {
  await signInToSettings(page, account.email);

  await page.getByRole('button', { name: account.email }).click();
  await page.getByRole('button', { name: 'New workspace' }).click();
  await page.getByLabel('Name').fill('Side project');
  await page.getByRole('button', { name: 'Create workspace' }).click();

  await expect(
    page.getByRole('button', { name: 'Switch workspace, Side project' }),
  ).toBeVisible();
});
