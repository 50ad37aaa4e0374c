const { existsSync } = require('node:fs');
const path = require('node:path');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

const findChromium = () => {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    CHROMIUM_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return executablePath;
};

const SERVER_PORT = Number(process.env.E2E_PORT ?? 8090);
const PREVIEW_PORT = SERVER_PORT + 1;

const databaseUrl = new URL(process.env.TEST_DATABASE_URL ?? 'postgres://localhost:5432/postgres');
databaseUrl.pathname = `sefer_e2e_${SERVER_PORT}`;

module.exports = {
  findChromium,
  SERVER_PORT,
  PREVIEW_PORT,
  API_URL: `http://127.0.0.1:${SERVER_PORT}`,
  PREVIEW_URL: `http://127.0.0.1:${PREVIEW_PORT}`,
  DATABASE_URL: databaseUrl.href,
};
