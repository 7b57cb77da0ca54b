// The addresses of the development servers, which the environment can override.

const apiPort = Number(process.env.API_PORT ?? 8080);
const previewPort = Number(process.env.PREVIEW_PORT ?? 8082);

/** This computer's LAN address. Setting it opens the server to a phone. */
const lanHost = process.env.LAN_HOST;

module.exports = {
  apiUrl: `http://${lanHost ?? '127.0.0.1'}:${apiPort}`,
  bindAddress: `${lanHost ? '0.0.0.0' : '127.0.0.1'}:${apiPort}`,
  databaseUrl: process.env.DATABASE_URL ?? 'postgres://localhost/tallyfold',
  previewPort,
  previewUrl: `http://localhost:${previewPort}`,
};
