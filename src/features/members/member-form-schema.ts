import { z } from 'zod';

import type { Member, RequestBody } from '@/api/types';
import { allowEmpty, createEmailSchema, createPhoneSchema } from '@/lib/field-schemas';
import type { Catalog } from '@/locales/catalogs';

import { createMemberNameSchema, ROLES } from './member-fields';

export interface MemberFormValues {
  role: Member['role'];
  uses_app: boolean;
  email: string;
  name: string;
  phone: string;
  can_drive: boolean;
}

export type NewMember = RequestBody<'post', '/members'>;

/** Only a driver can be added by name, without an invitation. */
export function needsInvitation({ role, uses_app }: Pick<MemberFormValues, 'role' | 'uses_app'>): boolean {
  return role !== 'driver' || uses_app;
}

export function createNewMemberSchema(
  text: Catalog,
  { isInvitation }: { isInvitation: boolean },
): z.ZodType<NewMember, MemberFormValues> {
  return z
    .object({
      role: z.enum(ROLES),
      uses_app: z.boolean(),
      email: isInvitation ? createEmailSchema(text) : z.string(),
      name: createMemberNameSchema(text, { isRequired: !isInvitation }),
      phone: allowEmpty(createPhoneSchema(text)),
      can_drive: z.boolean(),
    })
    .transform(({ role, email, name, phone, can_drive }) => ({
      role,
      email: isInvitation ? email : undefined,
      name,
      phone,
      can_drive,
    }));
}
