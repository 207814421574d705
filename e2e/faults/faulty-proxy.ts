import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';

const FAULTS = ['dropRequest', 'dropResponse', 'portal', 'delay', 'duplicate', 'lateDuplicate'] as const;
type Fault = (typeof FAULTS)[number];

const FAULT_PROBABILITY = 0.3;
const MAX_DELAY_MS = 400;

/** Starts a loopback proxy to `targetUrl` that applies one of `FAULTS` to a share of the requests. */
export async function startFaultyProxy(targetUrl: string, random: () => number) {
  const faultCounts = Object.fromEntries(FAULTS.map((fault) => [fault, 0])) as Record<Fault, number>;
  const duplicates: Promise<unknown>[] = [];
  const serverErrors: string[] = [];

  async function forwardRequest({ url, method, headers }: IncomingMessage, body: Buffer) {
    const reply = await fetch(targetUrl + url, {
      method,
      headers: { authorization: headers.authorization ?? '', 'content-type': headers['content-type'] ?? '' },
      body: new Uint8Array(body),
    });
    const text = await reply.text();
    if (reply.status >= 500) serverErrors.push(`${method} ${url}: ${text}`);
    return { status: reply.status, contentType: reply.headers.get('content-type') ?? '', text };
  }

  async function handleRequest(request: IncomingMessage, response: ServerResponse) {
    const body = await buffer(request);
    const fault = random() < FAULT_PROBABILITY ? FAULTS[Math.floor(random() * FAULTS.length)] : undefined;
    if (fault) faultCounts[fault] += 1;

    if (fault === 'dropRequest') return response.destroy();
    if (fault === 'portal') return response.writeHead(200, { 'content-type': 'text/html' }).end('<h1>Wi-Fi</h1>');
    if (fault === 'delay') await sleep(random() * MAX_DELAY_MS);
    if (fault === 'duplicate' || fault === 'lateDuplicate') {
      // A late duplicate arrives after the driver's following actions.
      const delayMs = fault === 'lateDuplicate' ? MAX_DELAY_MS : 0;
      duplicates.push(sleep(delayMs).then(() => forwardRequest(request, body).catch(() => undefined)));
    }

    const reply = await forwardRequest(request, body);
    if (fault === 'dropResponse') return response.destroy();
    return response.writeHead(reply.status, { 'content-type': reply.contentType }).end(reply.text);
  }

  // While the server is down, the client sees a dropped connection.
  const proxy = createServer(
    (request, response) => void handleRequest(request, response).catch(() => response.destroy()),
  );
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    faultCounts,
    serverErrors,
    close: async () => {
      await Promise.all(duplicates);
      proxy.close().closeAllConnections();
    },
  };
}
