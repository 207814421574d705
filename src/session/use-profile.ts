import type { Profile } from './session-storage';
import { useSession } from './use-session';

/** Returns the signed-in user and their memberships, whether or not an organization is open. */
export function useProfile(): Profile {
  const session = useSession();
  if (!('profile' in session)) throw new Error(`Expected a signed-in session, but its status is ${session.status}`);
  return session.profile;
}
