import type { z } from 'zod';

import { createTextSchema } from '@/lib/field-schemas';
import type { Catalog } from '@/locales/catalogs';

export const ROLES = ['driver', 'admin', 'owner'] as const;

export const ROLE_ICONS = { driver: 'directions-car', admin: 'support-agent', owner: 'verified-user' } as const;

export function createMemberNameSchema(
  text: Catalog,
  { isRequired }: { isRequired: boolean },
): z.ZodType<string, string> {
  return createTextSchema(text, { required: isRequired ? text.members.nameRequired : undefined, maxLength: 120 });
}
