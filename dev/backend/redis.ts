import { once } from 'node:events';
import { connect } from 'node:net';

const CONNECT_TIMEOUT_MS = 5_000;
const DEFAULT_PORT = 6379;

/** The server starts without Redis, so a missing one would otherwise show only as delayed jobs. */
export async function assertRedisReachable(redisUrl: string): Promise<void> {
  const url = new URL(redisUrl);
  const port = Number(url.port) || DEFAULT_PORT;
  const socket = connect(port, url.hostname);
  try {
    await once(socket, 'connect', { signal: AbortSignal.timeout(CONNECT_TIMEOUT_MS) });
  } catch {
    throw new Error(`Cannot connect to Redis at ${url.hostname}:${port}: start it, or set REDIS_URL.`);
  } finally {
    socket.destroy();
  }
}
