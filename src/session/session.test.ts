import { waitFor } from '@testing-library/react-native';

import { buildMember } from '@test/builders';
import { createApiError, createFakeApi } from '@test/fake-api';
import { createFakeDevice } from '@test/fake-device';
import { setOnline } from '@test/network';

import { createSession } from './session';
import { saveSession, type SessionResponse } from './session-storage';

async function createPhone({ signedIn = true } = {}) {
  const api = createFakeApi({ role: 'driver' });
  const { secureStorage } = createFakeDevice();
  const onMemberLeft = jest.fn(async () => undefined);
  if (signedIn) await saveSession(secureStorage, api.getSession());

  async function launchSession() {
    const server = { baseUrl: 'https://api.example.com', adapter: api.adapter };
    const session = createSession({ server, secureStorage, onMemberLeft, onAccountDeleted: jest.fn() });
    await session.resume();
    return session;
  }
  return { api, secureStorage, onMemberLeft, launchSession };
}

it('opens the stored session without a connection', async () => {
  const { api, launchSession } = await createPhone();
  setOnline(false);

  const session = await launchSession();

  expect(session.store.getState()).toMatchObject({ status: 'active', member: api.member });
});

it('renews the token at launch', async () => {
  const { api, launchSession } = await createPhone();
  api.on('post', '/auth/refresh', () => ({ ...api.getSession(), token: 'renewed' }));

  const session = await launchSession();

  expect(session.getToken(api.member.id)).toBe('renewed');
});

it('keeps the code step across a restart', async () => {
  const { launchSession } = await createPhone({ signedIn: false });
  await (await launchSession()).actions.requestCode('ravi@example.com');

  const session = await launchSession();

  expect(session.store.getState()).toMatchObject({ pendingSignIn: { email: 'ravi@example.com' } });
});

it('opens the session on a later resume when the keychain could not be read', async () => {
  const { secureStorage, launchSession } = await createPhone();
  secureStorage.getItem.mockRejectedValueOnce(new Error('User interaction is not allowed'));
  const session = await launchSession();

  await session.resume();

  expect(session.store.getState().status).toBe('active');
});

it('signs out when the API refuses the token', async () => {
  const { api, onMemberLeft, launchSession } = await createPhone();
  api.on('post', '/auth/refresh', () => Promise.reject(createApiError(401, 'unauthenticated')));

  const session = await launchSession();

  expect(session.store.getState().status).toBe('signed_out');
  await waitFor(() => expect(onMemberLeft).toHaveBeenCalledTimes(1));
});

it('removes a deactivated member’s data when the refresh returns no organization', async () => {
  const { api, onMemberLeft, launchSession } = await createPhone();
  api.on('post', '/auth/refresh', () => ({ ...api.getSession(), member: undefined, organization: undefined }));

  const session = await launchSession();

  expect(session.store.getState().status).toBe('no_organization');
  expect(onMemberLeft).toHaveBeenCalledTimes(1);
});

it('signs out without a connection, and stays signed out after a restart', async () => {
  const { launchSession } = await createPhone();
  setOnline(false);

  await (await launchSession()).actions.signOut();

  expect((await launchSession()).store.getState().status).toBe('signed_out');
});

it('ignores a refresh that answers after sign-out', async () => {
  const { api, launchSession } = await createPhone();
  const session = await launchSession();
  let respond: ((response: SessionResponse) => void) | undefined;
  api.on('post', '/auth/refresh', () => new Promise((resolve) => (respond = resolve)));
  const refresh = session.actions.refresh();
  await waitFor(() => expect(respond).toBeDefined());

  await session.actions.signOut();
  respond?.(api.getSession());
  await refresh;

  expect(session.store.getState().status).toBe('signed_out');
});

it('sends no token from a client of the previous member', async () => {
  const { api, launchSession } = await createPhone();
  const session = await launchSession();
  const previousClient = session.createMemberApi(api.member.id);
  api.member = buildMember();
  await session.actions.switchOrganization('other-organization');

  await previousClient.get('/trips');

  expect(api.getRequests('get', '/trips')[0]?.token).toBeNull();
});

it('stays signed in when a repeated verification is refused after the first succeeded', async () => {
  const { api, launchSession } = await createPhone({ signedIn: false });
  const { actions, store } = await launchSession();
  await actions.requestCode('ravi@example.com');
  api.on('post', '/auth/verify', () =>
    api.getRequests('post', '/auth/verify').length === 1
      ? api.getSession()
      : Promise.reject(createApiError(401, 'code_expired')),
  );

  await Promise.allSettled([actions.verifyCode('123456'), actions.verifyCode('123456')]);

  expect(store.getState().status).toBe('active');
});
