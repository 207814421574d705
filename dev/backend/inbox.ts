import { once } from 'node:events';
import { appendFileSync, existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

import { waitUntil } from './wait-until';

const DELIVERY_TIMEOUT_MS = 15_000;

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

// One JSON Lines file per recipient, so that other processes (test workers) can read the inbox.
function getMailboxPath(inboxDirectory: string, email: string): string {
  return path.join(inboxDirectory, `${encodeURIComponent(email.toLowerCase())}.jsonl`);
}

/** Starts an empty SMTP inbox on a free loopback port and returns the port. It ends with the process. */
export async function startInbox(inboxDirectory: string, onMessage?: (message: MailMessage) => void): Promise<number> {
  rmSync(inboxDirectory, { recursive: true, force: true });
  mkdirSync(inboxDirectory, { recursive: true });
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        for (const { address } of session.envelope.rcptTo) {
          const message = { to: address, subject, text };
          appendFileSync(getMailboxPath(inboxDirectory, address), `${JSON.stringify(message)}\n`);
          onMessage?.(message);
        }
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', (error) => console.error(`SMTP inbox: ${error.message}`));
  const listener = smtpServer.listen(0, '127.0.0.1').unref();
  await once(listener, 'listening');
  return (listener.address() as AddressInfo).port;
}

/** Returns the messages delivered to `email`, oldest first. */
export function readMessages(inboxDirectory: string, email: string): MailMessage[] {
  const mailboxPath = getMailboxPath(inboxDirectory, email);
  if (!existsSync(mailboxPath)) return [];
  const completeLines = readFileSync(mailboxPath, 'utf8').split('\n').slice(0, -1);
  return completeLines.map((line) => JSON.parse(line) as MailMessage);
}

export function findSignInCode(message: MailMessage): string | undefined {
  return /code/i.test(message.subject) ? /\b\d{6}\b/.exec(message.text)?.[0] : undefined;
}

/** Runs `requestCode` and returns the sign-in code that it causes to be sent to `email`. */
export async function captureSignInCode(
  inboxDirectory: string,
  email: string,
  requestCode: () => Promise<unknown>,
): Promise<string> {
  const previousMessageCount = readMessages(inboxDirectory, email).length;
  await requestCode();
  return waitUntil(`a sign-in code for ${email}`, DELIVERY_TIMEOUT_MS, async () =>
    readMessages(inboxDirectory, email).slice(previousMessageCount).map(findSignInCode).find(Boolean),
  );
}
