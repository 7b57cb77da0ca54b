// `npm run dev`: starts the development server, Metro and the browser preview.

const { concurrently } = require('concurrently');
const { setTimeout: sleep } = require('timers/promises');
const { apiUrl, bindAddress, databaseUrl, previewUrl } = require('./addresses');
const { findMissingPrerequisite } = require('./prerequisites');

const POLL_INTERVAL_MS = 200;

const COMMANDS = [
  {
    name: 'server',
    command: 'cargo run --locked --example tallyfold-dev-server',
    cwd: 'server',
    env: {
      DATABASE_URL: databaseUrl,
      BIND_ADDRESS: bindAddress,
      PUBLIC_URL: apiUrl,
    },
  },
  { name: 'metro', command: 'react-native start --no-interactive' },
  { name: 'preview', command: 'npm run --silent preview' },
];

const READY_MESSAGE = `
Tallyfold is ready.

  Browser preview  ${previewUrl}
  API              ${apiUrl}
  Phone            npm run ios, or npm run android

  Test logins
    Continue with Apple   demo@tallyfold.test, with a year of invoices
    Continue with Google  new@tallyfold.test, empty
    Any e-mail address    its code is printed here

  Sample invoices are in dev/samples.
`;

async function waitUntilServed(url) {
  const isServed = () =>
    fetch(url).then(
      response => response.ok,
      () => false,
    );
  while (!(await isServed())) {
    await sleep(POLL_INTERVAL_MS);
  }
}

async function startDevelopment() {
  const missingPrerequisite = await findMissingPrerequisite(databaseUrl);
  if (missingPrerequisite) {
    console.error(missingPrerequisite);
    process.exit(1);
  }

  const { result } = concurrently(COMMANDS, {
    prefix: 'name',
    prefixColors: 'auto',
    killOthersOn: ['failure', 'success'],
  });
  result.then(
    () => process.exit(0),
    () => process.exit(1),
  );

  await waitUntilServed(`${apiUrl}/health`);
  await waitUntilServed(`${previewUrl}/main.js`);
  console.log(READY_MESSAGE);
}

startDevelopment();
