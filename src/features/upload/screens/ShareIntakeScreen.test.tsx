import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  answerDialog,
  createEnvironment,
  createInvoice,
  createSignedInEnvironment,
  createWorkspace,
  pressButton,
  renderApp,
  storeSample,
  WORKSPACE_ID,
} from '../../../../test';

function fillInbox(environment, sample = 'invoice-screenshot.png') {
  const files = [storeSample(environment, sample)];
  environment.services.shareIntake.getPendingFiles.mockResolvedValue(files);
  return files;
}

test('a file shared before the launch opens the preview', async () => {
  const environment = await createSignedInEnvironment();
  fillInbox(environment);
  await renderApp(environment);
  expect(await screen.findByText('invoice-screenshot.png')).toBeOnTheScreen();
});

test('a file shared while signed out opens after the sign-in', async () => {
  const environment = await createEnvironment();
  fillInbox(environment);
  await renderApp(environment);
  await pressButton('Continue with Apple');
  expect(await screen.findByText('invoice-screenshot.png')).toBeOnTheScreen();
});

test('a repeated inbox notification does not add the file twice', async () => {
  const environment = await createSignedInEnvironment();
  fillInbox(environment);
  await renderApp(environment);
  await screen.findByText('invoice-screenshot.png');
  await act(() =>
    Promise.all(
      environment.services.shareIntake.subscribe.mock.calls.map(([listener]) =>
        listener(),
      ),
    ),
  );
  expect(screen.getAllByText('invoice-screenshot.png')).toHaveLength(1);
});

test('the file goes to the chosen workspace', async () => {
  const environment = await createSignedInEnvironment({
    workspaces: [
      createWorkspace(),
      createWorkspace({ id: 'team', name: 'Team' }),
    ],
  });
  fillInbox(environment);
  await renderApp(environment);
  await pressButton('Workspace, Studio Marlow');
  fireEvent.press(await screen.findByRole('radio', { name: /Team/ }));
  await pressButton('Upload 1 invoice');
  await waitFor(() =>
    expect(environment.server.getInvoices()).toMatchObject([
      { workspaceId: 'team' },
    ]),
  );
});

test('an invoice under Share intake is still deleted from its own workspace', async () => {
  const environment = await createSignedInEnvironment({
    invoices: [createInvoice()],
    workspaces: [
      createWorkspace(),
      createWorkspace({ id: 'team', name: 'Team' }),
    ],
  });
  const { server, services } = environment;
  await renderApp(environment);
  fireEvent.press(await screen.findByRole('tab', { name: 'Invoices' }));
  await pressButton(/^Nordlicht Studio/);
  fillInbox(environment);
  await act(() => services.shareIntake.subscribe.mock.lastCall[0]());
  await pressButton('Workspace, Studio Marlow');
  fireEvent.press(await screen.findByRole('radio', { name: /Team/ }));
  await pressButton('Close');

  await pressButton('Delete invoice');
  await answerDialog('Delete this invoice?', 'Delete');

  await waitFor(() =>
    expect(server.getRequests('POST /invoices/bulk-delete')).toMatchObject([
      { body: { workspaceId: WORKSPACE_ID } },
    ]),
  );
});

test.each(['Upload 1 invoice', 'Close'])(
  '%s empties the inbox',
  async buttonName => {
    const environment = await createSignedInEnvironment();
    const files = fillInbox(environment);
    await renderApp(environment);
    await screen.findByText('invoice-screenshot.png');
    await pressButton(buttonName);
    await waitFor(() =>
      expect(environment.services.shareIntake.removeFiles).toHaveBeenCalledWith(
        files,
      ),
    );
  },
);

test('a file shared during the submission stays in the inbox', async () => {
  const environment = await createSignedInEnvironment();
  const { fileSystem, shareIntake } = environment.services;
  const files = fillInbox(environment);
  let finishCopy;
  fileSystem.copyFile = () => new Promise(resolve => (finishCopy = resolve));
  await renderApp(environment);
  await pressButton('Upload 1 invoice');
  await screen.findByRole('button', { name: 'Upload 1 invoice', busy: true });

  fillInbox(environment, 'receipt-photo.jpg');
  await act(() => shareIntake.subscribe.mock.lastCall[0]());
  await act(async () => finishCopy());

  await waitFor(() =>
    expect(shareIntake.removeFiles).toHaveBeenCalledWith(files),
  );
});

test('an unsupported file leaves nothing to upload', async () => {
  const environment = await createSignedInEnvironment();
  fillInbox(environment, 'contract.docx');
  await renderApp(environment);
  expect(await screen.findByText('Nothing to upload')).toBeOnTheScreen();
});
