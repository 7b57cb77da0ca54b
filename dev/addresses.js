// The addresses of the development servers.

// A file, not environment variables, because the phone's debug bundle reads it too.
const { api: apiPort, preview: previewPort } = require('./ports.json');

/** This computer's LAN address. Setting it opens the server to a phone. */
const lanHost = process.env.LAN_HOST;

module.exports = {
  apiUrl: `http://${lanHost ?? '127.0.0.1'}:${apiPort}`,
  bindAddress: `${lanHost ? '0.0.0.0' : '127.0.0.1'}:${apiPort}`,
  databaseUrl: process.env.DATABASE_URL ?? 'postgres://localhost/tallyfold',
  previewPort,
  previewUrl: `http://localhost:${previewPort}`,
};
