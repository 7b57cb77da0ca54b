import { screen } from '@testing-library/react-native';
import {
  ConnectionError,
  answerDialog,
  createSignedInEnvironment,
  createWorkspace,
  pressButton,
  renderScreen,
} from '../../../../test';
import { DeleteAccountScreen } from './DeleteAccountScreen';

async function renderDeletion(workspace = {}) {
  const environment = await createSignedInEnvironment({
    workspaces: [createWorkspace(workspace)],
  });
  const navigationActions = await renderScreen(
    environment,
    DeleteAccountScreen,
  );
  return { server: environment.server, navigationActions };
}

async function confirmDeletion() {
  await pressButton('Delete my account');
  await answerDialog('Delete your account?', 'Delete for good');
}

test('a confirmed deletion signs the user out', async () => {
  const { server } = await renderDeletion();
  await confirmDeletion();
  expect(await screen.findByText('Signed out')).toBeOnTheScreen();
  expect(server.getRequests('DELETE /account')).toHaveLength(1);
});

test('a failed deletion is explained and keeps the session', async () => {
  const { server } = await renderDeletion();
  server.failWith('DELETE /account', new ConnectionError());
  await confirmDeletion();
  expect(await screen.findByText(/Can’t reach Tallyfold/)).toBeOnTheScreen();
  expect(screen.queryByText('Signed out')).toBeNull();
});

test('a shared workspace blocks the deletion and leads to its members', async () => {
  const { navigationActions } = await renderDeletion({ memberCount: 2 });
  await pressButton(/Studio Marlow/);
  expect(
    screen.getByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
  expect(navigationActions).toMatchObject([{ payload: { name: 'Workspace' } }]);
});

test('a joined workspace is said to keep the user’s invoices', async () => {
  await renderDeletion({ role: 'member', memberCount: 2 });
  expect(
    await screen.findByText(/Invoices you uploaded stay/),
  ).toBeOnTheScreen();
});

test('a subscriber is told to cancel in the store', async () => {
  await renderDeletion({ plan: 'paid' });
  expect(
    await screen.findByText('Cancel your subscription too'),
  ).toBeOnTheScreen();
});
