import type { Member } from '@/api/types';

import { createApiError, createPage, type FakeApi } from '.';
import { buildMember } from '../builders';

export function buildInvitedMember(overrides: Partial<Member> = {}): Member {
  return buildMember({ status: 'invited', user_id: null, name: '', phone: '', email: 'new@example.com', ...overrides });
}

/** Serves the signed-in member and `otherMembers`, and changes them in place. */
export function installMembers(api: FakeApi, otherMembers: Member[] = []) {
  const members = [api.member, ...otherMembers];

  function getMember(id: string) {
    const member = members.find((candidate) => candidate.id === id);
    if (!member) throw createApiError(404, 'not_found');
    return member;
  }

  api.on('get', '/members', ({ query: { q = '', status, can_drive } }) =>
    createPage(
      members.filter(
        (member) =>
          member.name.includes(q) && (!status || member.status === status) && (!can_drive || member.can_drive),
      ),
    ),
  );
  api.on('get', '/members/{id}', ({ path }) => getMember(path.id));
  api.on('patch', '/members/{id}', ({ path, body }) => Object.assign(getMember(path.id), body));

  api.on('post', '/members', ({ body: { client_id, email = null, ...fields } }) => {
    if (email && members.some((member) => member.email === email)) {
      throw createApiError(409, 'duplicate_member_email', { errors: [{ field: 'email', message: 'is in use' }] });
    }
    const member = buildInvitedMember({ ...fields, email, status: email ? 'invited' : 'active' });
    members.push(member);
    return member;
  });

  api.on('post', '/members/{id}/invitation', () => undefined);
  api.on(
    'delete',
    '/members/{id}/invitation',
    ({ path }) => void members.splice(members.indexOf(getMember(path.id)), 1),
  );
}
