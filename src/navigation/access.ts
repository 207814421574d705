import type { Schemas } from '@/api/types';

/** Who may open a screen. The server checks the same roles for the data behind it. */
export type Access = 'member' | 'driving' | 'office' | 'owner';

export function hasAccess({ role, can_drive }: Pick<Schemas['Member'], 'role' | 'can_drive'>, access: Access): boolean {
  switch (access) {
    case 'member':
      return true;
    case 'driving':
      return role === 'driver' || can_drive;
    case 'office':
      return role !== 'driver';
    case 'owner':
      return role === 'owner';
  }
}
