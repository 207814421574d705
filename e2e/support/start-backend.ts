import concurrently from 'concurrently';

import { backend } from './environment';
import { prepareBackend, resetBackend } from '../../dev/backend/backend';

async function startEmptyBackend(): Promise<void> {
  await resetBackend(backend);
  await concurrently([await prepareBackend(backend)], { raw: true }).result;
}

startEmptyBackend().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : 'The server exited with an error.');
  process.exitCode = 1;
});
