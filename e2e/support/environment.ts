import path from 'path';

// The tests use their own ports and database, so they can run beside `npm run dev`.

export const apiPort = Number(process.env.E2E_PORT ?? 8090);
export const apiUrl = `http://127.0.0.1:${apiPort}`;

export const previewPort = apiPort + 1;
export const previewUrl = `http://localhost:${previewPort}`;

const developmentDatabaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgres://localhost/tallyfold',
);
developmentDatabaseUrl.pathname += '_e2e';
export const databaseUrl = developmentDatabaseUrl.href;

export const projectDirectory = path.resolve(__dirname, '../..');
