import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

import {
  type Backend,
  DATABASE_URL,
  getApiUrl,
  getInboxDirectory,
  prepareBackend,
  REDIS_URL,
  resetBackend,
  waitUntilReady,
} from './backend/backend';
import { findSignInCode, type MailMessage } from './backend/inbox';
import { DEMO_LOGINS } from './demo/operator';
import { hasDemoData, seedDemoData } from './demo/seed';

const API_PORT = process.env.API_PORT ?? '4000';
const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';

const backend: Backend = {
  port: Number(API_PORT),
  databaseUrl: DATABASE_URL,
  redisUrl: REDIS_URL,
  stateDirectory: path.resolve('.local/dev'),
  serverSettings: {
    HOST: '0.0.0.0',
    CORS_ORIGINS: `http://localhost:${PREVIEW_PORT},http://127.0.0.1:${PREVIEW_PORT}`,
  },
};

/** Returns the address at which a phone on the same network reaches the API. */
function getPhoneApiUrl(): string {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  return process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress ?? '127.0.0.1'}:${API_PORT}`;
}

function printSignInCode(message: MailMessage): void {
  const code = findSignInCode(message);
  if (code) console.log(`Sign-in code for ${message.to}: ${code}`);
}

function printSummary(): void {
  console.log(`
Tourmile is running. Ctrl-C stops it.

  Browser preview   http://localhost:${PREVIEW_PORT}
  API for phones    ${getPhoneApiUrl()}
  Sent mail         ${getInboxDirectory(backend)}
  Fresh demo data   npm run dev -- --reset (deletes the development database)

Demo logins (the sign-in code appears here):

${DEMO_LOGINS.map(({ role, email }) => `  ${role.padEnd(8)}${email}`).join('\n')}
`);
}

async function startDevelopment(): Promise<void> {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  if (values.reset) await resetBackend(backend);

  let isSeeding = true;
  const serverCommand = await prepareBackend(backend, (message) => {
    if (!isSeeding) printSignInCode(message);
  });
  const { commands, result } = concurrently(
    [
      serverCommand,
      {
        name: 'preview',
        command: `expo start dev/preview --port ${PREVIEW_PORT}`,
        env: { APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: getApiUrl(backend) },
      },
      {
        name: 'phone',
        command: `expo start --port ${METRO_PORT}`,
        env: { APP_VARIANT: 'development', EXPO_PUBLIC_API_URL: getPhoneApiUrl() },
        // Metro needs the terminal itself to show its QR code and read its keyboard shortcuts.
        raw: true,
      },
    ],
    { killOthersOn: ['success', 'failure'], successCondition: 'first' },
  );
  result.then(
    () => process.exit(),
    () => process.exit(1),
  );

  try {
    await waitUntilReady(backend);
    if (!(await hasDemoData(backend))) {
      console.log('Creating the demo organization…');
      await seedDemoData(backend);
    }
  } catch (error) {
    commands.forEach((command) => command.kill());
    throw error;
  }
  isSeeding = false;
  printSummary();
}

startDevelopment().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
