const { spawnSync } = require('child_process');
const { once } = require('events');
const { existsSync } = require('fs');
const net = require('net');
const path = require('path');

const DEFAULT_POSTGRES_PORT = 5432;
const OCR_MODEL_DIRECTORY = path.join(
  __dirname,
  '../server/ocr/rapidocr/models',
);

async function acceptsConnections(host, port) {
  const socket = net.connect({ host, port });
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Returns one line that names the first missing prerequisite, or undefined. */
async function findMissingPrerequisite(databaseUrl) {
  if (spawnSync('cargo', ['--version']).error) {
    return 'Rust is missing: install Rust 1.95 or later, so that `cargo` is on PATH.';
  }
  if (!existsSync(OCR_MODEL_DIRECTORY)) {
    return "The server's packages are missing: run `npm run install:server`.";
  }
  const { hostname, port } = new URL(databaseUrl);
  const databasePort = Number(port || DEFAULT_POSTGRES_PORT);
  // A URL without a host names a Unix socket, which the server checks itself.
  if (hostname && !(await acceptsConnections(hostname, databasePort))) {
    return `PostgreSQL is not running at ${hostname}:${databasePort}: start it, or set DATABASE_URL.`;
  }
  return undefined;
}

module.exports = { findMissingPrerequisite };
