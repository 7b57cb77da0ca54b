import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createEnvironment,
  createSignedInEnvironment,
  createWorkspace,
  pressButton,
  renderApp,
  storeSample,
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

test('an unsupported file leaves nothing to upload', async () => {
  const environment = await createSignedInEnvironment();
  fillInbox(environment, 'contract.docx');
  await renderApp(environment);
  expect(await screen.findByText('Nothing to upload')).toBeOnTheScreen();
});
