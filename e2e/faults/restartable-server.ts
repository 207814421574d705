import { execFile, spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';

import { createOwner, inviteAndSignIn } from '../../dev/api/accounts';
import { getApiUrl, prepareBackend, resetBackend, waitUntilReady, type Backend } from '../../dev/backend/backend';
import { replaceDatabaseName } from '../../dev/backend/postgres';
import { createEmail, test as base } from '../support';
import { backend as sharedBackend, ROOT_DIRECTORY } from '../support/environment';

/** Allows for linking the server's binary while other tests run. */
const START_TIMEOUT_MS = 180_000;

async function findFreePort() {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

/** Starts a server with its own database, so that killing it disturbs no other test. */
async function startRestartableServer(workerIndex: number) {
  const name = `tourmile_e2e_${sharedBackend.port}_restartable_${workerIndex}`;
  const backend: Backend = {
    ...sharedBackend,
    port: await findFreePort(),
    databaseUrl: replaceDatabaseName(sharedBackend.databaseUrl, name),
    stateDirectory: path.join(ROOT_DIRECTORY, '.local', name),
  };
  await resetBackend(backend);
  const { env } = await prepareBackend(backend);

  // `go run` would leave the server alive when it is killed.
  const binaryPath = path.join(backend.stateDirectory, 'tourmile');
  await promisify(execFile)('go', ['-C', 'server', 'build', '-o', binaryPath, './cmd/tourmile'], {
    cwd: ROOT_DIRECTORY,
  });

  let child: ChildProcess;
  async function start() {
    child = spawn(binaryPath, ['serve'], { env: { ...process.env, ...env }, stdio: 'inherit' });
    await waitUntilReady(backend);
  }
  async function kill() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }
  await start();

  const createPerson = (name: string) => ({ email: createEmail(), name, phone: '+91 98290 41120' });
  const organization = { name: 'Aravalli Tours', currency: 'INR', timezone: 'Asia/Kolkata' };
  const owner = await createOwner(backend, createPerson('Meera Shah'), organization);

  return {
    url: getApiUrl(backend),
    owner,
    addDriver: (name: string) => inviteAndSignIn(backend, owner, 'driver', createPerson(name)),
    /** Kills the process without a graceful shutdown, and starts another on the same port. */
    restart: () => kill().then(start),
    remove: () => kill().then(() => resetBackend(backend)),
  };
}

export const test = base.extend<{ server: Awaited<ReturnType<typeof startRestartableServer>> }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern
    async ({}, provide, { parallelIndex }) => {
      const server = await startRestartableServer(parallelIndex);
      await provide(server);
      await server.remove();
    },
    { timeout: START_TIMEOUT_MS },
  ],
});
