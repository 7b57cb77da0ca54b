import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  ConnectionError,
  createEnvironment,
  createSession,
  HttpError,
  pressButton,
  renderApp,
  type TestEnvironment,
  VALID_CODE,
} from '../../../../test';

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createEnvironment();
});

afterEach(() => jest.restoreAllMocks());

const enterCode = async code =>
  fireEvent.changeText(await screen.findByLabelText('Code'), code);
const findTabBar = () => screen.findByRole('button', { name: 'Add invoices' });

async function submitEmail(email = 'hello@example.com') {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  await pressButton('Send me a code');
}

function requireEmailCode(details) {
  environment.server.on('POST /auth/identity', ({ body }) =>
    body.code === VALID_CODE
      ? createSession()
      : Promise.reject(new HttpError(409, 'email_code_required', details)),
  );
}

test('a complete code signs in without a further tap', async () => {
  await renderApp(environment);
  await submitEmail();
  await enterCode(VALID_CODE);
  expect(await findTabBar()).toBeOnTheScreen();
});

test.each(['123 456', 'Valid for 10 minutes: 123456.'])(
  'the pasted text %p signs in',
  async text => {
    await renderApp(environment);
    await submitEmail();
    await enterCode(text);
    expect(await findTabBar()).toBeOnTheScreen();
  },
);

test('the address is sent without surrounding spaces', async () => {
  await renderApp(environment);
  await submitEmail(' hello@example.com ');
  await screen.findByLabelText('Code');
  expect(environment.server.getRequests('POST /auth/code')[0].body.email).toBe(
    'hello@example.com',
  );
});

test('an invalid address is not sent', async () => {
  await renderApp(environment);
  await submitEmail('hello');
  await screen.findByText(/Enter an email address/);
  expect(environment.server.getRequests('POST /auth/code')).toEqual([]);
});

test('an unreachable server shows an error and keeps the address', async () => {
  environment.server.failWith('POST /auth/code', new ConnectionError());
  await renderApp(environment);
  await submitEmail();
  await screen.findByText(/Can’t reach Tallyfold/);
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'hello@example.com',
  );
});

test('a wrong code can be corrected', async () => {
  await renderApp(environment);
  await submitEmail();
  await enterCode('000000');
  await screen.findByText('That code is wrong or has expired.');
  await enterCode(VALID_CODE);
  expect(await findTabBar()).toBeOnTheScreen();
});

test('a new code can be requested after 30 seconds', async () => {
  await renderApp(environment);
  await submitEmail();
  await screen.findByText(/Send a new code in/);
  const getTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getTime() + 30_000);
  await pressButton('Send a new code');
  expect(await screen.findByText(/We sent a new code/)).toBeOnTheScreen();
});

test('going back from the code keeps the address', async () => {
  await renderApp(environment);
  await submitEmail();
  await pressButton('Use a different email');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(
    'hello@example.com',
  );
});

test.each(['Apple', 'Google'])(
  '%s sends its token with the nonce from the server',
  async name => {
    await renderApp(environment);
    await pressButton(`Continue with ${name}`);
    await findTabBar();
    expect(
      environment.server.getRequests('POST /auth/identity')[0].body,
    ).toMatchObject({ provider: name.toLowerCase(), nonce: 'nonce-1' });
  },
);

test('a cancelled provider dialog shows no error', async () => {
  const signIn = jest.fn().mockResolvedValue(null);
  environment.services.identityProvider.signIn = signIn;
  await renderApp(environment);
  await pressButton('Continue with Apple');
  await waitFor(() => expect(signIn).toHaveBeenCalled());
  await waitFor(() =>
    expect(
      screen.getByRole('button', { name: 'Continue with Apple' }),
    ).toBeEnabled(),
  );
  expect(screen.queryByText(/try again/)).toBeNull();
});

test('an identity with an unverified address is confirmed by a code', async () => {
  requireEmailCode({ email: 'hello@example.com' });
  await renderApp(environment);
  await pressButton('Continue with Google');
  await enterCode(VALID_CODE);
  await findTabBar();
  expect(environment.server.getRequests('POST /auth/verify')).toEqual([]);
});

test('an identity without an address asks for one', async () => {
  requireEmailCode({});
  await renderApp(environment);
  await pressButton('Continue with Apple');
  await screen.findByText(/To finish signing in with Apple/);
  await submitEmail();
  await enterCode(VALID_CODE);
  await findTabBar();
  expect(
    environment.server.getRequests('POST /auth/identity')[1].body.email,
  ).toBe('hello@example.com');
});
