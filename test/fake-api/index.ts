import type { Member, Organization } from '@/api/types';
import type { SessionResponse } from '@/session/session-storage';

import { buildMember, buildOrganization } from '../builders';
import { createEventEmitter } from '../event-emitter';
import { createPage, createRouter } from './router';

export { createApiError, createNetworkError, createPage, RawResponse } from './router';

export type FakeApi = ReturnType<typeof createFakeApi>;

interface FakeApiOptions {
  role?: Member['role'];
  member?: Partial<Member>;
  organization?: Partial<Organization>;
}

export function getToken(member: Member) {
  return `token-${member.id}`;
}

/** An in-memory server with one signed-in member and no data. Each area's installer adds its routes. */
export function createFakeApi({ role = 'owner', member, organization }: FakeApiOptions = {}) {
  const api = {
    ...createRouter(),
    emitter: createEventEmitter(),
    member: buildMember({ role, ...member }),
    organization: buildOrganization(organization),
    /** The session of the current `member` and `organization`, which a test may replace. */
    getSession: (): SessionResponse => ({
      token: getToken(api.member),
      user: { id: api.member.user_id ?? '', email: api.member.email ?? '' },
      member: api.member,
      organization: api.organization,
      memberships: [
        {
          org_id: api.organization.id,
          org_name: api.organization.name,
          member_id: api.member.id,
          role: api.member.role,
        },
      ],
    }),
  };

  api.on('post', '/auth/request-code', () => undefined);
  api.on('post', '/auth/verify', () => api.getSession());
  api.on('post', '/auth/refresh', () => api.getSession());
  api.on('post', '/auth/sign-out', () => undefined);
  api.on('patch', '/me', ({ body }) => Object.assign(api.member, body));
  api.on('get', '/trips', () => createPage([]));
  return api;
}
