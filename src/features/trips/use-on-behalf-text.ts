import type { Trip } from '@/api/types';
import { useText } from '@/locales/use-text';
import { useMember } from '@/session/use-session';

/** Returns "On behalf of …" when the member acts for the trip's driver, and undefined for the driver. */
export function useOnBehalfText({ driver }: Trip): string | undefined {
  const { trips } = useText();
  const member = useMember();
  return driver && driver.id !== member.id ? trips.onBehalfOf(driver.name) : undefined;
}
