import {
  captureScreen,
  createEmailAddress,
  expect,
  getButton,
  test,
} from '../support';

test('sign-in', async ({ page, context }) => {
  await page.goto('/');
  await expect(page.getByLabel('Email')).toBeVisible();
  await captureScreen(page, 'sign-in');

  await page.getByLabel('Email').fill(createEmailAddress());
  await context.setOffline(true);
  await getButton(page, 'Send me a code').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-unreachable');

  await context.setOffline(false);
  await getButton(page, 'Send me a code').click();
  await expect(page.getByText('Check your email')).toBeVisible();
  await captureScreen(page, 'sign-in-code');

  await page.getByRole('textbox', { name: 'Code' }).fill('000000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await captureScreen(page, 'sign-in-wrong-code');
});
