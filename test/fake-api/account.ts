import { randomUUID } from 'node:crypto';

import type { FakeApi } from '.';

/** Serves the organization's settings, and changes `api.organization` in place. */
export function installOrganization(api: FakeApi) {
  api.on('get', '/organization', () => api.organization);
  api.on('patch', '/organization', ({ body }) => Object.assign(api.organization, body));
}

/** Gives the user a second membership, which a refresh with its `org_id` opens. */
export function addMembership(api: FakeApi, organizationName: string) {
  const session = api.getSession();
  const member = { ...api.member, id: randomUUID(), org_id: randomUUID() };
  const organization = { ...api.organization, id: member.org_id, name: organizationName };
  const memberships = [
    ...session.memberships,
    { org_id: organization.id, org_name: organizationName, member_id: member.id, role: member.role },
  ];
  api.getSession = () => ({ ...session, memberships });
  api.on('post', '/auth/refresh', ({ body }) => {
    if (body.org_id === organization.id) api.getSession = () => ({ ...session, member, organization, memberships });
    return api.getSession();
  });
}

/** Makes the session one without an open organization. Returns the session that it replaced. */
export function closeOrganization(api: FakeApi, { keepsMemberships = false } = {}) {
  const session = api.getSession();
  const { token, user, memberships } = session;
  api.getSession = () => ({ token, user, memberships: keepsMemberships ? memberships : [] });
  return session;
}
