import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  HttpError,
  createSignedInEnvironment,
  createWorkspace,
  enterText,
  pressButton,
  renderScreen,
} from '../../../../test';
import { WorkspaceSwitcher } from './WorkspaceSwitcher';

const atelier = createWorkspace({ id: 'workspace-2', name: 'Atelier' });
const invitation = {
  id: 'invitation-1',
  workspaceId: atelier.id,
  workspaceName: atelier.name,
  invitedByEmail: 'ana@example.com',
};

const findAtelierAsCurrent = () =>
  screen.findByRole('button', { name: 'Switch workspace, Atelier' });

async function openSwitcher(data = {}) {
  const environment = await createSignedInEnvironment(data);
  await renderScreen(environment, WorkspaceSwitcher);
  await pressButton(/Switch workspace/);
  return environment.server;
}

test('choosing a workspace makes it the current one', async () => {
  await openSwitcher({ workspaces: [createWorkspace(), atelier] });
  fireEvent.press(await screen.findByRole('radio', { name: 'Atelier' }));
  expect(await findAtelierAsCurrent()).toBeOnTheScreen();
});

test('a new workspace becomes the current one', async () => {
  const server = await openSwitcher();
  server.on('POST /workspaces', ({ body }) => {
    server.data.workspaces.push({ ...atelier, ...body });
    return atelier;
  });
  await pressButton('New workspace');
  await enterText('Name', 'Atelier');
  await pressButton('Create workspace');
  expect(await findAtelierAsCurrent()).toBeOnTheScreen();
});

test('the limit on free workspaces is explained', async () => {
  const server = await openSwitcher();
  server.failWith(
    'POST /workspaces',
    new HttpError(409, 'workspace_limit_reached'),
  );
  await pressButton('New workspace');
  await enterText('Name', 'Fourth');
  await pressButton('Create workspace');
  expect(
    await screen.findByText('One person can own up to 3 free workspaces.'),
  ).toBeOnTheScreen();
});

test('accepting an invitation switches to its workspace', async () => {
  const server = await openSwitcher({ invitations: [invitation] });
  server.on('POST /invitations/:id/accept', () => {
    server.data.invitations = [];
    server.data.workspaces.push(atelier);
    return atelier;
  });
  await pressButton('Join');
  expect(await findAtelierAsCurrent()).toBeOnTheScreen();
});

test('a declined invitation disappears', async () => {
  const server = await openSwitcher({ invitations: [invitation] });
  server.on('POST /invitations/:id/decline', () => {
    server.data.invitations = [];
  });
  await pressButton('Decline');
  await waitFor(() =>
    expect(screen.queryAllByText('Join Atelier?')).toHaveLength(0),
  );
});
