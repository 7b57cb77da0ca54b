import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  ConnectionError,
  HttpError,
  WORKSPACE_ID,
  answerDialog,
  createEnvironment,
  createInvoice,
  createSignedInEnvironment,
  createTag,
  enterText,
  pressButton,
  renderScreen,
  signIn,
  startRuntime,
} from '../../../../test';
import { TagsScreen } from './TagsScreen';

const travel = createTag({ name: 'Travel', color: '#3B82F6' });

async function renderTags(data = {}) {
  const environment = await createSignedInEnvironment({
    tags: [{ ...travel }],
    ...data,
  });
  const { server } = environment;
  server.on('POST /tags', ({ body }) => {
    server.data.tags.push(createTag(body));
    return server.data.tags.at(-1);
  });
  server.on('PATCH /tags/:id', ({ body }) =>
    Object.assign(server.data.tags[0], body),
  );
  server.on('DELETE /tags/:id', () => {
    server.data.tags = [];
  });
  await renderScreen(environment, TagsScreen);
  return server;
}

async function createUnsyncedEnvironment() {
  const environment = await createEnvironment();
  environment.server.failWith('GET /invoices', new ConnectionError());
  const runtime = await startRuntime(environment);
  await signIn(runtime, environment);
  runtime.stop();
  return environment;
}

test('skeleton rows stand in until the first sync', async () => {
  const environment = await createUnsyncedEnvironment();
  environment.server.on('GET /invoices', () => new Promise(() => undefined));
  await renderScreen(environment, TagsScreen);
  expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
});

test('a failed first sync offers a retry', async () => {
  await renderScreen(await createUnsyncedEnvironment(), TagsScreen);
  expect(
    await screen.findByRole('button', { name: 'Try again' }),
  ).toBeOnTheScreen();
});

test('a workspace without tags shows the empty state', async () => {
  await renderTags({ tags: [] });
  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

test('a tag shows how many invoices have it', async () => {
  await renderTags({
    invoices: [createInvoice({ tagIds: [travel.id] }), createInvoice()],
  });
  expect(
    await screen.findByRole('button', { name: 'Travel, 1 invoice' }),
  ).toBeOnTheScreen();
});

test('a new tag is trimmed and gets an unused color', async () => {
  const server = await renderTags();
  await screen.findByText('Travel');
  await pressButton('New tag');
  await enterText('Name', ' Software ');
  await pressButton('Create tag');

  expect(await screen.findByText('Software')).toBeOnTheScreen();
  expect(server.getRequests('POST /tags')[0].body).toEqual({
    workspaceId: WORKSPACE_ID,
    name: 'Software',
    color: '#A855F7',
  });
});

test.each([
  ['  ', 'Enter a name for the tag.'],
  ['x'.repeat(31), 'Use 30 characters or fewer.'],
])('the name "%s" is refused before sending', async (name, message) => {
  const server = await renderTags();
  await pressButton('New tag');
  await enterText('Name', name);
  await pressButton('Create tag');

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(server.getRequests('POST /tags')).toEqual([]);
});

test('a taken name is explained and kept in the field', async () => {
  const server = await renderTags();
  server.failWith('POST /tags', new HttpError(409, 'tag_name_taken'));
  await pressButton('New tag');
  await enterText('Name', 'travel');
  await pressButton('Create tag');

  expect(
    await screen.findByText('A tag with this name already exists.'),
  ).toBeOnTheScreen();
  expect(screen.getByDisplayValue('travel')).toBeOnTheScreen();
});

test('editing saves the name and the color', async () => {
  const server = await renderTags();
  await pressButton(/Travel/);
  await enterText('Name', 'Trips');
  fireEvent.press(screen.getByRole('radio', { name: 'Green' }));
  await pressButton('Save');

  await waitFor(() =>
    expect(server.data.tags).toEqual([
      { ...travel, name: 'Trips', color: '#22A559' },
    ]),
  );
});

test('a confirmed deletion removes the tag', async () => {
  await renderTags();
  await pressButton(/Travel/);
  await pressButton('Delete tag');
  await answerDialog('Delete “Travel”?', 'Delete');

  expect(await screen.findByText('No tags yet')).toBeOnTheScreen();
});

test('closing the editor with a changed name asks first', async () => {
  await renderTags();
  await pressButton(/Travel/);
  await enterText('Name', 'Trips');
  await pressButton('Close');
  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
