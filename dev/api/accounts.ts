import { createApiClient, type ApiClient } from '@/api/client';
import type { Member, RequestBody, ResponseBody } from '@/api/types';

import { getApiUrl, getInboxDirectory, type Backend } from '../backend/backend';
import { captureSignInCode } from '../backend/inbox';

type Session = ResponseBody<'post', '/auth/verify'>;

/** A signed-in user with a client that sends their token. */
export interface User {
  email: string;
  token: string;
  api: ApiClient;
}

/** A user who is signed in to an organization. */
export interface Account extends User {
  member: Member;
}

interface Person {
  email: string;
  name: string;
  phone: string;
}

function createClient(backend: Backend, token: string | null): ApiClient {
  return createApiClient({ baseUrl: getApiUrl(backend), getToken: () => token });
}

async function createSession(backend: Backend, email: string): Promise<Session> {
  const api = createClient(backend, null);
  const code = await captureSignInCode(getInboxDirectory(backend), email, () =>
    api.post('/auth/request-code', { body: { email } }),
  );
  return api.post('/auth/verify', { body: { email, code } });
}

async function completeProfile(
  backend: Backend,
  { token, member }: Session,
  { email, name, phone }: Person,
): Promise<Account> {
  if (!member) throw new Error(`The session of ${email} has no organization.`);
  const api = createClient(backend, token);
  await api.patch('/me', { body: { name, phone } });
  return { email, token, api, member: { ...member, name, phone } };
}

/** Signs in as the app does, with the code that the server mails to `email`. */
export async function signIn(backend: Backend, email: string): Promise<User> {
  const { token } = await createSession(backend, email);
  return { email, token, api: createClient(backend, token) };
}

export async function createOwner(
  backend: Backend,
  person: Person,
  organization: RequestBody<'post', '/organizations'>,
): Promise<Account> {
  const { api } = await signIn(backend, person.email);
  return completeProfile(backend, await api.post('/organizations', { body: organization }), person);
}

/** Invites `person` and signs them in, which makes the membership active. */
export async function inviteAndSignIn(
  backend: Backend,
  owner: Account,
  role: Member['role'],
  person: Person,
): Promise<Account> {
  await owner.api.post('/members', { body: { email: person.email, name: person.name, role } });
  return completeProfile(backend, await createSession(backend, person.email), person);
}
