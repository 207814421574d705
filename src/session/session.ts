import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, type ApiClient, type ApiClientOptions } from '@/api/client';
import type { Member, Organization, RequestBody } from '@/api/types';
import type { SecureStorage } from '@/device/types';
import { createSerialQueue } from '@/lib/serial-queue';

import {
  loadCredentials,
  loadPendingSignIn,
  loadProfile,
  removeSession,
  savePendingSignIn,
  saveSession,
  type PendingSignIn,
  type Profile,
  type SessionResponse,
} from './session-storage';

export type SessionState =
  | { status: 'loading' }
  | { status: 'signed_out'; pendingSignIn: PendingSignIn | null }
  | { status: 'no_organization'; profile: Profile }
  | { status: 'active'; profile: Profile; member: Member; organization: Organization };

export interface SessionActions {
  requestCode: (email: string) => Promise<void>;
  /** Signs in with the address of the last `requestCode`. */
  verifyCode: (code: string) => Promise<void>;
  cancelSignIn: () => Promise<void>;
  /** Renews the token and reloads the member, the organization and any invitations. */
  refresh: () => Promise<void>;
  switchOrganization: (orgId: string) => Promise<void>;
  createOrganization: (body: RequestBody<'post', '/organizations'>) => Promise<void>;
  /** Works without a connection. Outbox items stay on the phone for their member. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

export interface Session {
  store: StoreApi<SessionState>;
  actions: SessionActions;
  /** Restores the stored session if none is open, then refreshes it. Never rejects. */
  resume: () => Promise<void>;
  /** Returns the token only while `memberId` is the signed-in member. */
  getToken: (memberId: string | null) => string | null;
  /** Returns a client that sends no token once another member has signed in. */
  createMemberApi: (memberId: string | null) => ApiClient;
}

interface SessionOptions {
  server: Pick<ApiClientOptions, 'baseUrl' | 'adapter'>;
  secureStorage: SecureStorage;
  /** Runs after a sign-out, a refused token, a switch or a deactivation, to remove what was that member's alone. */
  onMemberLeft: () => Promise<void>;
  /** Runs after `onMemberLeft`, with the user's member id in each organization. */
  onAccountDeleted: (memberIds: string[]) => Promise<void>;
}

export function createSession({ server, secureStorage, onMemberLeft, onAccountDeleted }: SessionOptions): Session {
  const store = createStore<SessionState>(() => ({ status: 'loading' }));
  // Session requests run one at a time, so that a slow refresh cannot undo a later switch.
  const runSerially = createSerialQueue();
  let token: string | null = null;
  let signOutCount = 0;
  const api = createApiClient({ ...server, getToken: () => token, onUnauthorized });
  // A wrong code is also a 401, which must not end a session.
  const publicApi = createApiClient({ ...server, getToken: () => null });

  function getMemberId(): string | null {
    const state = store.getState();
    return state.status === 'active' ? state.member.id : null;
  }

  function setProfile(profile: Profile): void {
    const { member, organization } = profile;
    store.setState(
      member && organization
        ? { status: 'active', profile, member, organization }
        : { status: 'no_organization', profile },
      true,
    );
  }

  function setSignedOut(pendingSignIn: PendingSignIn | null): void {
    store.setState({ status: 'signed_out', pendingSignIn }, true);
  }

  function openSession(request: () => Promise<SessionResponse>): Promise<void> {
    const initialSignOutCount = signOutCount;
    return runSerially(async () => {
      const response = await request();
      if (signOutCount !== initialSignOutCount) return;
      await saveSession(secureStorage, response);
      if (signOutCount !== initialSignOutCount) return removeSession(secureStorage);
      const { token: newToken, ...profile } = response;
      const previousMemberId = getMemberId();
      token = newToken;
      setProfile(profile);
      if (previousMemberId !== null && previousMemberId !== getMemberId()) await onMemberLeft();
    });
  }

  async function closeSession(): Promise<void> {
    signOutCount += 1;
    token = null;
    setSignedOut(null);
    await removeSession(secureStorage);
    await onMemberLeft();
  }

  function onUnauthorized(refusedToken: string): void {
    if (refusedToken === token) void closeSession();
  }

  async function setPendingSignIn(pendingSignIn: PendingSignIn | null): Promise<void> {
    await savePendingSignIn(pendingSignIn);
    setSignedOut(pendingSignIn);
  }

  async function restore(): Promise<void> {
    const credentials = await loadCredentials(secureStorage);
    if (!credentials) return;
    const profile = await loadProfile(credentials);
    token = credentials.token;
    if (profile) setProfile(profile);
  }

  async function resume(): Promise<void> {
    try {
      if (!token) await runSerially(restore);
      if (token) await actions.refresh();
    } catch {
      // A locked keychain or a missing connection erases nothing. The next resume tries again.
    }
    if (store.getState().status === 'loading') setSignedOut(await loadPendingSignIn());
  }

  function getToken(memberId: string | null): string | null {
    return getMemberId() === memberId ? token : null;
  }

  const actions: SessionActions = {
    requestCode: async (email) => {
      await publicApi.post('/auth/request-code', { body: { email } });
      await setPendingSignIn({ email, requestedAtMs: Date.now() });
    },
    verifyCode: async (code) => {
      const state = store.getState();
      const email = state.status === 'signed_out' ? state.pendingSignIn?.email : undefined;
      if (!email) throw new Error('verifyCode requires a preceding requestCode');
      // A retry must not wait for a slow first attempt, so only the result joins the queue.
      const response = await publicApi.post('/auth/verify', { body: { email, code } });
      await openSession(async () => response);
    },
    cancelSignIn: () => setPendingSignIn(null),
    refresh: () => openSession(() => api.post('/auth/refresh', { body: {} })),
    switchOrganization: (orgId) => openSession(() => api.post('/auth/refresh', { body: { org_id: orgId } })),
    createOrganization: (body) => openSession(() => api.post('/organizations', { body })),
    signOut: async () => {
      // The phone forgets the token whether or not the revocation reaches the server.
      api.post('/auth/sign-out').catch(() => undefined);
      await closeSession();
    },
    deleteAccount: async () => {
      const state = store.getState();
      const memberships = 'profile' in state ? state.profile.memberships : [];
      await api.delete('/me');
      await closeSession();
      await onAccountDeleted(memberships.map((membership) => membership.member_id));
    },
  };

  return {
    store,
    actions,
    resume,
    getToken,
    createMemberApi: (memberId) => createApiClient({ ...server, getToken: () => getToken(memberId), onUnauthorized }),
  };
}
