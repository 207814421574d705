import { existsSync } from 'node:fs';
import path from 'node:path';

import { type Backend, DATABASE_URL, REDIS_URL } from '../../dev/backend/backend';
import { replaceDatabaseName } from '../../dev/backend/postgres';

const E2E_API_PORT = process.env.E2E_API_PORT ?? '4010';
const E2E_PREVIEW_PORT = process.env.E2E_PREVIEW_PORT ?? '4011';
const E2E_REDIS_DATABASE = process.env.E2E_REDIS_DATABASE ?? '1';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_PORT = Number(E2E_PREVIEW_PORT);
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;

/** Shares the PostgreSQL and Redis servers with development, and none of their data. */
export const backend: Backend = {
  port: Number(E2E_API_PORT),
  databaseUrl: replaceDatabaseName(DATABASE_URL, `tourmile_e2e_${E2E_API_PORT}`),
  redisUrl: new URL(`/${E2E_REDIS_DATABASE}`, REDIS_URL).href,
  stateDirectory: path.join(ROOT_DIRECTORY, '.local/e2e'),
  serverSettings: {
    HOST: '127.0.0.1',
    CORS_ORIGINS: PREVIEW_URL,
    // Every test signs in its own members, all from one IP address.
    AUTH_RATE_LIMIT_PER_MINUTE: '10000',
  },
};

// The headless shell comes first because it starts no browser interface for each page.
const CHROMIUM_NAMES = ['chromium-headless-shell', 'chromium', 'chromium-browser', 'google-chrome'];

export function findChromium(): string {
  const directories = (process.env.PATH ?? '').split(path.delimiter);
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name))).find(existsSync);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
