import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  WORKSPACE_ID,
  answerDialog,
  createSignedInEnvironment,
  createUsage,
  createWorkspace,
  pressButton,
  renderScreen,
  startRuntime,
} from '../../../../test';
import { SettingsScreen } from './SettingsScreen';

async function renderSettings(data = {}) {
  const environment = await createSignedInEnvironment(data);
  await renderScreen(environment, SettingsScreen);
  return environment;
}

async function queueFileOffline(environment) {
  const { fileSystem, networkStatus } = environment.services;
  networkStatus.setIsOnline(false);
  const uri = fileSystem.getUri('cache', 'invoice.pdf');
  await fileSystem.writeText(uri, '%PDF-1.7');
  const runtime = await startRuntime(environment);
  const { uploadQueue } = runtime.store.getState().account;
  await uploadQueue.enqueueFiles(WORKSPACE_ID, [
    { uri, fileName: 'invoice.pdf', mimeType: 'application/pdf' },
  ]);
  runtime.stop();
}

test('the plan card shows this month’s usage', async () => {
  await renderSettings({ usage: createUsage({ parsesUsed: 7 }) });
  expect(
    await screen.findByText('7 of 10 parses used · resets April 1'),
  ).toBeOnTheScreen();
});

test('a member cannot restore purchases', async () => {
  await renderSettings({ workspaces: [createWorkspace({ role: 'member' })] });
  await screen.findByText('Sign out');
  expect(screen.queryByText('Restore purchases')).toBeNull();
});

test('the appearance is saved to the account', async () => {
  const { server } = await renderSettings();
  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));
  await waitFor(() => expect(server.data.user.appearance).toBe('dark'));
});

test('the export shares the chosen kind of CSV', async () => {
  const { services } = await renderSettings();
  const downloadFile = jest
    .spyOn(services.fileSystem, 'downloadFile')
    .mockResolvedValue({ status: 200, errorBody: null });
  await pressButton('Export all as CSV');
  fireEvent.press(
    await screen.findByRole('radio', { name: 'One row per line item' }),
  );
  await pressButton('Export');

  await waitFor(() => expect(services.share.shareFile).toHaveBeenCalled());
  const { url, destinationUri } = downloadFile.mock.lastCall[0];
  expect(url).toContain('rows=line_items');
  expect(services.share.shareFile).toHaveBeenCalledWith({
    uri: destinationUri,
    mimeType: 'text/csv',
  });
});

test('a failed export is explained and shares nothing', async () => {
  const { services } = await renderSettings();
  jest
    .spyOn(services.fileSystem, 'downloadFile')
    .mockRejectedValue(new Error('offline'));
  await pressButton('Export all as CSV');
  await pressButton('Export');

  expect(await screen.findByText(/Can’t reach Tallyfold/)).toBeOnTheScreen();
  expect(services.share.shareFile).not.toHaveBeenCalled();
});

test('signing out with an empty queue asks nothing', async () => {
  await renderSettings();
  await pressButton('Sign out');
  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});

test('signing out with a queued file asks first', async () => {
  const environment = await createSignedInEnvironment();
  await queueFileOffline(environment);
  await renderScreen(environment, SettingsScreen);
  await pressButton('Sign out');
  expect(
    await screen.findByText(/1 file hasn’t been uploaded/),
  ).toBeOnTheScreen();
  await answerDialog('Sign out before uploading?', 'Sign out');
  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
});
