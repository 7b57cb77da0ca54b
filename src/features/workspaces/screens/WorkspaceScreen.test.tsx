import { screen, waitFor } from '@testing-library/react-native';
import {
  ConnectionError,
  USER_ID,
  answerDialog,
  createMember,
  createSignedInEnvironment,
  createWorkspace,
  enterText,
  pressButton,
  renderScreen,
} from '../../../../test';
import { WorkspaceScreen } from './WorkspaceScreen';

const owner = createMember({
  userId: USER_ID,
  email: 'hello@example.com',
  role: 'owner',
});
const ana = createMember({ email: 'ana@example.com' });
const invitee = createMember({
  userId: null,
  email: 'ben@example.com',
  status: 'invited',
});

async function renderWorkspace(
  workspace = {},
  members = [owner, ana, invitee],
) {
  const environment = await createSignedInEnvironment({
    workspaces: [createWorkspace({ memberCount: 2, ...workspace })],
    members: [...members],
  });
  const { server } = environment;
  server.on('DELETE /workspaces/:id/members/:memberId', ({ path }) => {
    server.data.members = members.filter(({ id }) => id !== path.memberId);
  });
  const navigationActions = await renderScreen(environment, WorkspaceScreen);
  return { server, navigationActions };
}

test('skeleton rows stand in for members that have not synced', async () => {
  await renderWorkspace({}, []);
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('a member gets none of the owner’s controls', async () => {
  await renderWorkspace({ role: 'member' });
  await screen.findByText('ana@example.com');
  expect(
    screen
      .getAllByRole('button')
      .map(button => button.props.accessibilityLabel),
  ).toEqual(['Back', 'Leave workspace']);
});

test('renaming shows the new name', async () => {
  const { server } = await renderWorkspace();
  server.on('PATCH /workspaces/:id', ({ body }) =>
    Object.assign(server.data.workspaces[0], body),
  );
  await pressButton(/Rename workspace/);
  await enterText('Name', 'Marlow & Co');
  await pressButton('Save');
  expect(await screen.findByText('Marlow & Co')).toBeOnTheScreen();
});

describe('closing the invitation sheet', () => {
  async function closeSheetWithAddress(address) {
    await renderWorkspace();
    await pressButton('Invite someone');
    await enterText('Email', address);
    await pressButton('Close');
  }

  test('asks nothing while the field is empty', async () => {
    await closeSheetWithAddress('');
    expect(screen.queryByLabelText('Email')).toBeNull();
  });

  test('keeps the address after Keep editing', async () => {
    await closeSheetWithAddress('cy@example.com');
    await answerDialog('Discard your changes?', 'Keep editing');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue('cy@example.com');
  });

  test('closes after Discard', async () => {
    await closeSheetWithAddress('cy@example.com');
    await answerDialog('Discard your changes?', 'Discard');
    expect(screen.queryByLabelText('Email')).toBeNull();
  });
});

test('an invited address joins the list', async () => {
  const { server } = await renderWorkspace({}, [owner]);
  server.on('POST /workspaces/:id/invitations', ({ body }) => {
    server.data.members.push({ ...invitee, ...body });
    return server.data.members.at(-1);
  });
  await pressButton('Invite someone');
  await enterText('Email', ' cy@example.com ');
  await pressButton('Send invitation');
  expect(
    await screen.findByRole('button', { name: 'cy@example.com, Invited' }),
  ).toBeOnTheScreen();
});

test('a malformed address is explained', async () => {
  await renderWorkspace();
  await pressButton('Invite someone');
  await enterText('Email', 'cy@');
  await pressButton('Send invitation');
  expect(
    await screen.findByText(/Enter an email address like/),
  ).toBeOnTheScreen();
});

test('an invitation that cannot be sent keeps its address', async () => {
  const { server } = await renderWorkspace();
  server.failWith('POST /workspaces/:id/invitations', new ConnectionError());
  await pressButton('Invite someone');
  await enterText('Email', 'cy@example.com');
  await pressButton('Send invitation');
  expect(await screen.findByText(/Can’t reach Tallyfold/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('cy@example.com')).toBeOnTheScreen();
});

test('a revoked invitation leaves the list', async () => {
  await renderWorkspace();
  await pressButton(/ben@example.com/);
  await pressButton('Cancel invitation');
  await waitFor(() =>
    expect(screen.queryAllByText('ben@example.com')).toHaveLength(0),
  );
});

test('a confirmed removal takes the member off the list', async () => {
  await renderWorkspace();
  await pressButton(/ana@example.com/);
  await pressButton('Remove from workspace');
  await answerDialog('Remove ana@example.com?', 'Remove from workspace');
  await waitFor(() =>
    expect(screen.queryAllByText('ana@example.com')).toHaveLength(0),
  );
});

test('a transfer makes the former owner a member', async () => {
  const { server } = await renderWorkspace();
  server.on('POST /workspaces/:id/transfer', ({ body }) =>
    Object.assign(server.data.workspaces[0], {
      ownerId: body.userId,
      role: 'member',
    }),
  );
  await pressButton(/ana@example.com/);
  await pressButton('Make owner');
  await answerDialog('Make ana@example.com the owner?', 'Make owner');
  expect(
    await screen.findByRole('button', { name: 'Leave workspace' }),
  ).toBeOnTheScreen();
  expect(server.data.workspaces[0].ownerId).toBe(ana.userId);
});

test('a cancelled deletion sends nothing', async () => {
  const { server } = await renderWorkspace();
  await pressButton('Delete workspace');
  await answerDialog('Delete Studio Marlow?', 'Cancel');
  await waitFor(() =>
    expect(screen.queryAllByText('Delete Studio Marlow?')).toHaveLength(0),
  );
  expect(server.getRequests('DELETE /workspaces/:id')).toEqual([]);
});

test('deleting a paid workspace warns that the subscription continues', async () => {
  await renderWorkspace({ plan: 'paid' });
  await pressButton('Delete workspace');
  expect(
    await screen.findByText(/keeps renewing until you cancel/),
  ).toBeOnTheScreen();
});

test('leaving closes the screen', async () => {
  const { server, navigationActions } = await renderWorkspace({
    role: 'member',
  });
  server.on('POST /workspaces/:id/leave', () => {
    server.data.workspaces = [
      createWorkspace({ id: 'workspace-2', name: 'Personal' }),
    ];
  });
  await pressButton('Leave workspace');
  await answerDialog('Leave Studio Marlow?', 'Leave workspace');
  expect(await screen.findByText('You left Studio Marlow')).toBeOnTheScreen();
  expect(navigationActions).toMatchObject([{ type: 'GO_BACK' }]);
});

test('a failed deletion is reported and stays on the screen', async () => {
  const { server, navigationActions } = await renderWorkspace();
  server.failWith('DELETE /workspaces/:id', new ConnectionError());
  await pressButton('Delete workspace');
  await answerDialog('Delete Studio Marlow?', 'Delete workspace');
  expect(await screen.findByText(/Can’t reach Tallyfold/)).toBeOnTheScreen();
  expect(navigationActions).toEqual([]);
});
