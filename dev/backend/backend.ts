import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { type MailMessage, startInbox } from './inbox';
import { createDatabaseIfMissing, dropDatabase } from './postgres';
import { assertRedisReachable } from './redis';
import { waitUntil } from './wait-until';

/** Allows for the first compilation of the server and its modules. */
export const SERVER_START_TIMEOUT_MS = 600_000;

export const DATABASE_URL =
  process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/tourmile_dev?sslmode=disable';
export const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

/** One API server with its own database, inbox and files. */
export interface Backend {
  port: number;
  databaseUrl: string;
  redisUrl: string;
  /** Absolute path of the directory that holds the inbox, the photos and the JWT secret. */
  stateDirectory: string;
  /** Further variables of the server's environment. */
  serverSettings: Record<string, string>;
}

export function getApiUrl(backend: Backend): string {
  return `http://127.0.0.1:${backend.port}`;
}

export function getInboxDirectory(backend: Backend): string {
  return path.join(backend.stateDirectory, 'inbox');
}

// The secret is kept between runs so that sessions survive a restart.
function loadJwtSecret(stateDirectory: string): string {
  const secretPath = path.join(stateDirectory, 'jwt-secret');
  if (!existsSync(secretPath)) {
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

/** Deletes the backend's database and files. */
export async function resetBackend(backend: Backend): Promise<void> {
  await dropDatabase(backend.databaseUrl);
  rmSync(backend.stateDirectory, { recursive: true, force: true });
}

/** Creates the database, starts the inbox, and returns the server's command for `concurrently`. */
export async function prepareBackend(
  backend: Backend,
  onMessage?: (message: MailMessage) => void,
): Promise<{ name: string; command: string; env: Record<string, string> }> {
  await assertRedisReachable(backend.redisUrl);
  await createDatabaseIfMissing(backend.databaseUrl);
  const mediaDirectory = path.join(backend.stateDirectory, 'media');
  mkdirSync(mediaDirectory, { recursive: true });
  const smtpPort = await startInbox(getInboxDirectory(backend), onMessage);
  return {
    name: 'server',
    command: 'go -C server run ./cmd/tourmile serve',
    env: {
      PORT: String(backend.port),
      DATABASE_URL: backend.databaseUrl,
      REDIS_URL: backend.redisUrl,
      JWT_SECRET: loadJwtSecret(backend.stateDirectory),
      MEDIA_DIRECTORY: mediaDirectory,
      SMTP_HOST: '127.0.0.1',
      SMTP_PORT: String(smtpPort),
      SMTP_TLS: 'none',
      MAIL_FROM: 'Tourmile <tourmile@example.com>',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'warn',
      ...backend.serverSettings,
    },
  };
}

export async function waitUntilReady(backend: Backend): Promise<void> {
  const url = `${getApiUrl(backend)}/readyz`;
  await waitUntil(url, SERVER_START_TIMEOUT_MS, () =>
    fetch(url).then(
      (response) => response.ok,
      () => false,
    ),
  );
}
